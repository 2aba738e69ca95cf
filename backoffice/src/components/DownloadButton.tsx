import {Button} from '@mantine/core';
import {useMutation} from '@tanstack/react-query';
import type {ApiClient} from '../../../src/api/client';
import {useSession} from '../context/SessionContext';
import {useToast} from '../context/ToastContext';
import {getErrorMessage} from '../lib/errors';
import {Icon} from './Icon';

const DOWNLOAD_OPTIONS = {responseType: 'blob', timeout: 60_000} as const;

interface DownloadButtonProps {
  label: string;
  fileName: string;
  fetchFile: (
    api: ApiClient,
    options: typeof DOWNLOAD_OPTIONS,
  ) => Promise<unknown>;
}

function saveFile(file: Blob, fileName: string) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** A plain link cannot download these files, because it would not send the bearer token. */
export function DownloadButton({
  label,
  fileName,
  fetchFile,
}: DownloadButtonProps) {
  const {api} = useSession();
  const showToast = useToast();
  const download = useMutation({
    mutationFn: () => fetchFile(api, DOWNLOAD_OPTIONS),
    onSuccess: file => saveFile(file as Blob, fileName),
    onError: error =>
      showToast({message: getErrorMessage(error), isError: true}),
  });
  return (
    <Button
      variant="default"
      px="sm"
      leftSection={<Icon name="download-outline" size={16} />}
      loading={download.isPending}
      onClick={() => download.mutate()}>
      {label}
    </Button>
  );
}

import {useQueryClient} from '@tanstack/react-query';
import {useServices} from '../context/ServicesContext';
import type {PickedFile} from '../services/types';
import type {ApiClient} from './client';
import {COMPANY_KEY, useCompanyPath} from './companies';
import {useWrite} from './useWrite';

const FILE_TIMEOUT_MS = 120_000;
const DOWNLOAD_OPTIONS = {
  responseType: 'blob',
  timeout: FILE_TIMEOUT_MS,
} as const;

const LICENSE_EXTENSIONS: Record<string, string> = {
  'image/jpeg': 'jpg',
  'image/png': 'png',
};

export function useUploadLicense() {
  const queryClient = useQueryClient();
  const path = useCompanyPath();
  return useWrite(
    (api, file: PickedFile) => {
      const body = new FormData();
      // React Native's FormData also accepts {uri, name, type}.
      body.append('file', file.formValue as Blob);
      return api.post('/companies/{company_id}/license', {
        path,
        body,
        timeout: FILE_TIMEOUT_MS,
      });
    },
    {onSuccess: company => queryClient.setQueryData(COMPANY_KEY, company)},
  );
}

/** Downloads a file and opens the system's share sheet with it. */
function useFileShare(
  downloadFile: (api: ApiClient) => Promise<unknown>,
  buildFileName: (content: Blob) => string,
) {
  const {files} = useServices();
  return useWrite(async api => {
    const content = (await downloadFile(api)) as Blob;
    await files.shareFile({fileName: buildFileName(content), content});
  });
}

export function useSharePersonalData() {
  return useFileShare(
    api => api.get('/me/export', DOWNLOAD_OPTIONS),
    () => 'kyytitori-data.json',
  );
}

export function useShareLicense() {
  const path = useCompanyPath();
  return useFileShare(
    api =>
      api.get('/companies/{company_id}/license', {path, ...DOWNLOAD_OPTIONS}),
    content => `taxi-licence.${LICENSE_EXTENSIONS[content.type] ?? 'pdf'}`,
  );
}

export function useShareStatement(month: string, format: 'pdf' | 'csv') {
  const path = {...useCompanyPath(), month};
  return useFileShare(
    api =>
      api.get(`/companies/{company_id}/statements/{month}/${format}`, {
        path,
        ...DOWNLOAD_OPTIONS,
      }),
    () => `kyytitori-${month}.${format}`,
  );
}

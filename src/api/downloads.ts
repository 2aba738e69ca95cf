import {useServices} from '../context/ServicesContext';
import type {ApiClient} from './client';
import {DOWNLOAD_OPTIONS, useCompanyPath} from './companies';
import {useWrite} from './useWrite';

const LICENSE_EXTENSIONS: Record<string, string> = {
  'image/jpeg': 'jpg',
  'image/png': 'png',
};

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

import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {ApiError} from '../../../api/ApiError';
import {useCompany, type Company} from '../../../api/companies';
import {useShareLicense, useUploadLicense} from '../../../api/files';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {Header} from '../../../components/Header';
import {ErrorNotice} from '../../../components/Notice';
import {QueryScreen} from '../../../components/QueryScreen';
import {Screen} from '../../../components/Screen';
import {ValueRow} from '../../../components/ValueRow';
import {useServices} from '../../../context/ServicesContext';
import {useToast} from '../../../context/ToastContext';

const MAX_FILE_BYTES = 10 * 1024 * 1024;

function LicenseUpload({company}: {company: Company}) {
  const {t} = useTranslation();
  const {files} = useServices();
  const showToast = useToast();
  const upload = useUploadLicense();
  const share = useShareLicense();
  const pickAndUpload = useMutation({
    mutationFn: async () => {
      const file = await files.pickDocument();
      if (!file) {
        return;
      }
      // Refused here, so that the user does not wait for an upload that must fail.
      if (file.size !== null && file.size > MAX_FILE_BYTES) {
        throw new ApiError('payload_too_large', 413);
      }
      await upload.mutateAsync(file);
      showToast(t('company.license.saved'), 'success');
    },
  });
  const {hasLicenseFile} = company;
  const state = hasLicenseFile ? 'uploaded' : 'missing';

  return (
    <Screen
      header={<Header title={t('company.license.title')} />}
      footer={
        <>
          <ErrorNotice error={pickAndUpload.error ?? share.error} />
          {hasLicenseFile && (
            <Button
              variant="secondary"
              icon="open-outline"
              label={t('company.license.open')}
              isLoading={share.isPending}
              onPress={() => share.mutate()}
            />
          )}
          <Button
            icon="cloud-upload-outline"
            label={t(`company.license.${state}.action`)}
            isLoading={pickAndUpload.isPending}
            onPress={() => pickAndUpload.mutate()}
          />
        </>
      }>
      <Card variant="inset">
        <ValueRow
          label={t('company.field.licenseNumber')}
          value={company.licenseNumber}
        />
      </Card>
      <EmptyState
        icon={hasLicenseFile ? 'checkmark-circle' : 'document-attach-outline'}
        tone={hasLicenseFile ? 'success' : 'accent'}
        title={t(`company.license.${state}.title`)}
        body={t(`company.license.${state}.body`)}
      />
    </Screen>
  );
}

export function LicenseScreen() {
  const {t} = useTranslation();
  return (
    <QueryScreen query={useCompany()} title={t('company.license.title')}>
      {company => <LicenseUpload company={company} />}
    </QueryScreen>
  );
}

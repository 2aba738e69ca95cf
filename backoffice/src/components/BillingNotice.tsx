import {useApiQuery} from '../hooks/useApiQuery';
import {t} from '../i18n';
import {Notice} from './Notice';

export function BillingNotice() {
  const missingSettings =
    useApiQuery('/operator/workload').data?.missingBillingSettings;
  if (!missingSettings?.length) {
    return null;
  }
  return (
    <Notice tone="warning">
      <strong>{t('statements.noBilling')}</strong>{' '}
      {t('statements.noBillingHint', {settings: missingSettings.join(', ')})}
    </Notice>
  );
}

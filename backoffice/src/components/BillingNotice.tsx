import {useApiQuery} from '../hooks/useApiQuery';
import {Notice} from './Notice';

export function BillingNotice() {
  const missingSettings =
    useApiQuery('/operator/workload').data?.missingBillingSettings;
  if (!missingSettings?.length) {
    return null;
  }
  return (
    <Notice tone="warning">
      <strong>Statements go out without payment details.</strong> Set{' '}
      {missingSettings.join(', ')} on the server and restart it.
    </Notice>
  );
}

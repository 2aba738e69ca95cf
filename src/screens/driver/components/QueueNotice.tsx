import {useTranslation} from 'react-i18next';
import {Notice} from '../../../components/Notice';
import {useStatusQueue} from '../../../context/StatusQueueContext';
import {useErrorMessage} from '../../../hooks/useErrorMessage';

/** Lists the status taps that wait to be sent, or explains the refusal of a tap on `tripId`. */
export function QueueNotice({tripId}: {tripId?: string}) {
  const {t} = useTranslation();
  const getErrorMessage = useErrorMessage();
  const {taps, isDelayed, rejection} = useStatusQueue();

  if (isDelayed) {
    const statuses = taps.map(({body}) =>
      t(`common.tripStatus.${body.status}`),
    );
    const hasCancellation = taps.some(
      ({body}) => body.status === 'cancelledByDriver',
    );
    return (
      <Notice
        tone="warning"
        icon="cloud-upload-outline"
        title={t('driver.queue.pending', {statuses: statuses.join(', ')})}
        message={t(
          hasCancellation
            ? 'driver.queue.pendingCancellation'
            : 'driver.queue.pendingBody',
        )}
      />
    );
  }
  if (rejection && rejection.tripId === tripId) {
    return (
      <Notice
        tone="error"
        icon="alert-circle-outline"
        title={t('driver.queue.rejected')}
        message={getErrorMessage(rejection.error)}
      />
    );
  }
  return null;
}

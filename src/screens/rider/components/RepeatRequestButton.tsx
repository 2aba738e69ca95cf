import {useTranslation} from 'react-i18next';
import {useRepeatRequest} from '../../../api/requests';
import {Button} from '../../../components/Button';
import {ErrorNotice} from '../../../components/Notice';
import {useIsOnline} from '../../../socket/SocketProvider';
import {useOpenOffers} from '../hooks/useOpenOffers';

/** Sends the request of a trip that its driver cancelled to the other drivers. */
export function RepeatRequestButton({tripId}: {tripId: string}) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const openOffers = useOpenOffers();
  const repetition = useRepeatRequest();
  const repeatRequest = () =>
    repetition.mutate(tripId, {onSuccess: openOffers});
  return (
    <>
      <ErrorNotice error={repetition.error} onRetry={repeatRequest} />
      <Button
        icon="refresh"
        label={t('rider.trip.repeat')}
        disabled={!isOnline}
        isLoading={repetition.isPending}
        onPress={repeatRequest}
      />
    </>
  );
}

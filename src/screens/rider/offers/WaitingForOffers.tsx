import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {RiderRequest} from '../../../api/requests';
import {Button} from '../../../components/Button';
import {Column} from '../../../components/Layout';
import {ErrorNotice} from '../../../components/Notice';
import {NotificationPrompt} from '../../../components/NotificationPrompt';
import {Text} from '../../../components/Text';
import {useFormatter} from '../../../hooks/useFormatter';
import {findLeadTimeError, suggestPickupTime} from '../../../lib/pickupTime';
import {getServerTime} from '../../../lib/serverClock';
import {spacing} from '../../../theme/tokens';
import {Radar} from './Radar';
import {useReviseRequest} from './useReviseRequest';

function LaterTimeProposal({request}: {request: RiderRequest}) {
  const {t} = useTranslation();
  const {formatTime} = useFormatter();
  const {reviseRequest, isPending, error} = useReviseRequest(request);
  const now = getServerTime();
  const pickupTime = suggestPickupTime(
    request.pickupTime ? Date.parse(request.pickupTime) : now,
  );
  if (findLeadTimeError(pickupTime, now)) {
    return null;
  }
  return (
    <>
      <Button
        variant="secondary"
        icon="time-outline"
        label={t('rider.offers.bookLater', {time: formatTime(pickupTime)})}
        isLoading={isPending}
        onPress={() => reviseRequest({pickupTime})}
      />
      <ErrorNotice error={error} />
    </>
  );
}

export function WaitingForOffers({request}: {request: RiderRequest}) {
  const {t} = useTranslation();
  const count = request.reachedDriverCount;
  return (
    <Column gap="lg" justify="center" style={styles.container}>
      <Column gap="md" align="center">
        <Radar driverCount={count} />
        <Column gap="xs">
          <Text variant="title" align="center" role="heading">
            {t('rider.offers.waiting')}
          </Text>
          <Text color="secondary" align="center">
            {count > 0
              ? t('rider.offers.reached', {count})
              : t('rider.offers.nobodyNear')}
          </Text>
        </Column>
      </Column>
      {count === 0 && <LaterTimeProposal request={request} />}
      <NotificationPrompt />
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {flexGrow: 1, paddingVertical: spacing.md},
});

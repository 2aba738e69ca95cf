import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {RiderRequest} from '../../../api/requests';
import {Button} from '../../../components/Button';
import {Column} from '../../../components/Layout';
import {ErrorNotice, Notice} from '../../../components/Notice';
import {NotificationPrompt} from '../../../components/NotificationPrompt';
import {Text} from '../../../components/Text';
import {useFormatter} from '../../../hooks/useFormatter';
import {findLeadTimeError, suggestPickupTime} from '../../../lib/pickupTime';
import {getServerTime} from '../../../lib/serverClock';
import {useIsOnline} from '../../../socket/SocketProvider';
import {spacing} from '../../../theme/tokens';
import {Radar} from './Radar';
import type {Postponement} from './usePostponeRequest';

interface WaitingForOffersProps {
  request: RiderRequest;
  postponement: Postponement;
}

function LaterTimeProposal({request, postponement}: WaitingForOffersProps) {
  const {t} = useTranslation();
  const {formatTime} = useFormatter();
  const isOnline = useIsOnline();
  const pickupTime = suggestPickupTime(
    request.pickupTime ? Date.parse(request.pickupTime) : getServerTime(),
  );
  if (findLeadTimeError(pickupTime, getServerTime())) {
    return null;
  }
  return (
    <Column gap="sm">
      <Button
        variant="secondary"
        icon="time-outline"
        label={t('rider.offers.postpone', {time: formatTime(pickupTime)})}
        disabled={!isOnline}
        isLoading={postponement.isPending}
        onPress={() => postponement.mutate(pickupTime)}
      />
      <ErrorNotice error={postponement.error} />
      <Text variant="caption" color="secondary" align="center">
        {t('rider.offers.postponeHint')}
      </Text>
    </Column>
  );
}

export function WaitingForOffers({
  request,
  postponement,
}: WaitingForOffersProps) {
  const {t} = useTranslation();
  const count = request.reachedDriverCount;
  return (
    <Column gap="lg" justify="center" style={styles.container}>
      <Column gap="md" align="center">
        <Radar driverCount={count} />
        <Column gap="xs">
          <Text
            variant="title"
            align="center"
            role="heading"
            maxFontSizeMultiplier={1.4}>
            {t('rider.offers.waiting')}
          </Text>
          <Text color="secondary" align="center">
            {count > 0
              ? t('rider.offers.reached', {count})
              : t('rider.offers.nobodyNear')}
          </Text>
        </Column>
      </Column>
      {count === 0 && (
        <LaterTimeProposal request={request} postponement={postponement} />
      )}
      {request.pickupTime && (
        <Notice
          tone="neutral"
          icon="mail-outline"
          message={t('rider.offers.canLeave')}
        />
      )}
      <NotificationPrompt />
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {flexGrow: 1, paddingVertical: spacing.md},
});

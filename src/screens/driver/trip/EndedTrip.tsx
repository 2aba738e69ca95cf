import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Animated, {FadeInDown} from 'react-native-reanimated';
import {useMe} from '../../../api/me';
import {Button} from '../../../components/Button';
import {Header} from '../../../components/Header';
import {IconBadge} from '../../../components/IconBadge';
import {Column} from '../../../components/Layout';
import {ReportSheet} from '../../../components/ReportSheet';
import {Screen} from '../../../components/Screen';
import {Text} from '../../../components/Text';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {useFormatter} from '../../../hooks/useFormatter';
import {translateReason} from '../../../lib/cancellations';
import {getServerTime} from '../../../lib/serverClock';
import type {DriverTrip} from '../../../lib/trips';
import {QueueNotice} from '../components/QueueNotice';
import {ReturnSuggestion} from './ReturnSuggestion';
import {TripReceipt} from './TripReceipt';

const RETURN_SUGGESTION_LIFETIME_MS = 3 * 60 * 60 * 1000;

const OUTCOME_BADGES = {
  completed: {name: 'checkmark-circle', tone: 'success'},
  cancelledByRider: {name: 'close-circle', tone: 'error'},
  cancelledByDriver: {name: 'close-circle', tone: 'neutral'},
  noShow: {name: 'person-remove', tone: 'warning'},
} as const;

function Outcome({trip}: {trip: DriverTrip}) {
  const {t} = useTranslation();
  const {formatPrice} = useFormatter();
  const status = trip.status as keyof typeof OUTCOME_BADGES;
  const title = t(`driver.ended.title.${status}`);
  useAnnouncement(title);
  return (
    <Animated.View entering={FadeInDown}>
      <Column gap="sm" align="center">
        <IconBadge size={80} {...OUTCOME_BADGES[status]} />
        <Text
          variant="title"
          align="center"
          role="heading"
          maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
        {!!trip.cancellationReason && (
          <Text align="center">
            {t('driver.request.notes', {
              notes: translateReason(trip.cancellationReason, t),
            })}
          </Text>
        )}
        <Text color="secondary" align="center">
          {trip.finalPriceCents === null
            ? t('driver.ended.noFee')
            : t('driver.ended.paidInCar', {
                price: formatPrice(trip.finalPriceCents),
              })}
        </Text>
      </Column>
    </Animated.View>
  );
}

/** The result of a trip, right after it ends and later from the lists. */
export function EndedTrip({
  trip,
  onDone,
}: {
  trip: DriverTrip;
  onDone: () => void;
}) {
  const {t} = useTranslation();
  const {isDriver} = useMe();
  const [isReportVisible, setIsReportVisible] = useState(false);
  const isRecent =
    trip.endedAt !== null &&
    getServerTime() - Date.parse(trip.endedAt) < RETURN_SUGGESTION_LIFETIME_MS;

  return (
    <Screen
      header={<Header title={t('driver.ended.header')} onBack={onDone} />}
      footer={<Button label={t('common.done')} onPress={onDone} />}>
      <QueueNotice tripId={trip.id} />
      <Outcome trip={trip} />
      {isDriver && isRecent && trip.returnSuggestion && (
        <ReturnSuggestion place={trip.returnSuggestion} />
      )}
      <TripReceipt trip={trip} />
      <Button
        variant="link"
        icon="flag-outline"
        label={t('driver.trip.report')}
        onPress={() => setIsReportVisible(true)}
      />
      <ReportSheet
        isVisible={isReportVisible}
        target={{tripId: trip.id}}
        onClose={() => setIsReportVisible(false)}
      />
    </Screen>
  );
}

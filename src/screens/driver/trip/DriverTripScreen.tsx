import {useTranslation} from 'react-i18next';
import {useTrip} from '../../../api/trips';
import {QueryScreen} from '../../../components/QueryScreen';
import {useStatusQueue} from '../../../context/StatusQueueContext';
import {applyPendingTaps} from '../../../lib/statusTaps';
import {isUnfinished, type DriverTrip} from '../../../lib/trips';
import type {ScreenProps} from '../../../navigation/types';
import {EndedTrip} from './EndedTrip';
import {UnfinishedTrip} from './UnfinishedTrip';

export function DriverTripView({
  tripId,
  onDone,
}: {
  tripId: string;
  onDone: () => void;
}) {
  const {t} = useTranslation();
  const query = useTrip<DriverTrip>(tripId);
  const {taps} = useStatusQueue();

  return (
    <QueryScreen title={t('driver.ended.header')} query={query} onBack={onDone}>
      {storedTrip => {
        const trip = applyPendingTaps(storedTrip, taps);
        return isUnfinished(trip) ? (
          <UnfinishedTrip trip={trip} />
        ) : (
          <EndedTrip trip={trip} onDone={onDone} />
        );
      }}
    </QueryScreen>
  );
}

export function DriverTripScreen({
  navigation,
  route,
}: ScreenProps<'DriverTrip'>) {
  return (
    <DriverTripView
      tripId={route.params.tripId}
      onDone={() => navigation.goBack()}
    />
  );
}

import {useTranslation} from 'react-i18next';
import {useTrip} from '../../../api/trips';
import {Header} from '../../../components/Header';
import {QueryView} from '../../../components/QueryView';
import {Screen} from '../../../components/Screen';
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

  if (!query.data) {
    return (
      <Screen
        header={<Header title={t('driver.ended.header')} onBack={onDone} />}>
        <QueryView query={query}>{() => null}</QueryView>
      </Screen>
    );
  }
  const trip = applyPendingTaps(query.data, taps);
  return isUnfinished(trip) ? (
    <UnfinishedTrip trip={trip} />
  ) : (
    <EndedTrip trip={trip} onDone={onDone} />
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

import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../../components/Button';
import {CancellationSheet} from '../../../components/CancellationSheet';
import {Row} from '../../../components/Layout';
import {ReportSheet} from '../../../components/ReportSheet';
import {useRelayCall} from '../../../hooks/useRelayCall';
import type {RiderTrip} from '../../../lib/trips';

export function TripActions({trip}: {trip: RiderTrip}) {
  const {t} = useTranslation();
  const {startCall, isPending} = useRelayCall(trip.id);
  const [openSheet, setOpenSheet] = useState<'cancel' | 'report'>();
  const closeSheet = () => setOpenSheet(undefined);
  const secondAction = trip.status === 'onboard' ? 'report' : 'cancel';

  return (
    <Row gap="md" align="stretch" wrap>
      <Button
        fill
        icon="call"
        label={t('common.call')}
        accessibilityHint={t('rider.trip.callHint')}
        isLoading={isPending}
        style={styles.button}
        onPress={startCall}
      />
      <Button
        fill
        variant="secondary"
        label={t(`rider.trip.${secondAction}`)}
        style={styles.button}
        onPress={() => setOpenSheet(secondAction)}
      />
      <CancellationSheet
        isVisible={openSheet === 'cancel' && secondAction === 'cancel'}
        trip={trip}
        onClose={closeSheet}
      />
      <ReportSheet
        isVisible={openSheet === 'report'}
        target={{tripId: trip.id}}
        onClose={closeSheet}
      />
    </Row>
  );
}

const styles = StyleSheet.create({button: {minWidth: '46%'}});

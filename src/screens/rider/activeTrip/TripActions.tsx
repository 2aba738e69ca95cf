import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../../components/Button';
import {CancellationSheet} from '../../../components/CancellationSheet';
import {Row} from '../../../components/Layout';
import {useRelayCall} from '../../../hooks/useRelayCall';
import type {RiderTrip} from '../../../lib/trips';

export function TripActions({trip}: {trip: RiderTrip}) {
  const {t} = useTranslation();
  const {startCall, isPending} = useRelayCall(trip.id);
  const [isCancelling, setIsCancelling] = useState(false);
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
      {trip.status !== 'onboard' && (
        <>
          <Button
            fill
            variant="secondary"
            label={t('rider.trip.cancel')}
            style={styles.button}
            onPress={() => setIsCancelling(true)}
          />
          <CancellationSheet
            isVisible={isCancelling}
            trip={trip}
            onClose={() => setIsCancelling(false)}
          />
        </>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({button: {minWidth: '46%'}});

import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../../components/Button';
import {CancellationSheet} from '../../../components/CancellationSheet';
import {IconButton} from '../../../components/IconButton';
import {Column, Row} from '../../../components/Layout';
import {ListRow} from '../../../components/ListRow';
import {ReportSheet} from '../../../components/ReportSheet';
import {useServices} from '../../../context/ServicesContext';
import {useStatusQueue} from '../../../context/StatusQueueContext';
import {useToast} from '../../../context/ToastContext';
import {useRelayCall} from '../../../hooks/useRelayCall';
import {buildDirectionsUrl} from '../../../lib/directions';
import {getStopPoint} from '../../../lib/stops';
import type {DriverTrip} from '../../../lib/trips';
import {radii, sizes} from '../../../theme/tokens';

export function TripActions({trip}: {trip: DriverTrip}) {
  const {t} = useTranslation();
  const {system} = useServices();
  const showToast = useToast();
  const {enqueueTap} = useStatusQueue();
  const call = useRelayCall(trip.id);
  // The options expand in place, because iOS cannot open a modal while another one closes.
  // They precede their button, because below it they would be out of view on a small screen.
  const [isExpanded, setIsExpanded] = useState(false);
  const [sheet, setSheet] = useState<'cancellation' | 'report'>();
  const closeSheet = () => setSheet(undefined);
  const isOnboard = trip.status === 'onboard';
  const nextStop = getStopPoint(isOnboard ? trip.drop : trip.pickup);

  return (
    <>
      {isExpanded && (
        <Column>
          <ListRow
            icon="flag-outline"
            title={t('driver.trip.report')}
            onPress={() => setSheet('report')}
          />
          {!isOnboard && (
            <ListRow
              icon="close-circle-outline"
              tone="error"
              title={t('driver.trip.cancel')}
              onPress={() => setSheet('cancellation')}
            />
          )}
        </Column>
      )}
      <Row wrap>
        {nextStop && (
          <Button
            fill
            variant="secondary"
            icon="navigate"
            label={t('driver.trip.navigate')}
            onPress={() =>
              system
                .openUrl(buildDirectionsUrl(nextStop))
                .catch(() => showToast(t('driver.trip.noMapsApp'), 'error'))
            }
          />
        )}
        <Row style={styles.callAndOptions}>
          <Button
            fill
            variant="secondary"
            icon="call"
            label={t('common.call')}
            isLoading={call.isPending}
            onPress={call.startCall}
          />
          <IconButton
            icon={isExpanded ? 'chevron-down' : 'ellipsis-horizontal'}
            label={t('driver.trip.options')}
            size={sizes.control}
            style={styles.optionsButton}
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </Row>
      </Row>
      <CancellationSheet
        isVisible={sheet === 'cancellation'}
        trip={trip}
        onEnqueue={body => enqueueTap(trip.id, body)}
        onClose={closeSheet}
      />
      <ReportSheet
        isVisible={sheet === 'report'}
        target={{tripId: trip.id}}
        onClose={closeSheet}
      />
    </>
  );
}

const styles = StyleSheet.create({
  callAndOptions: {flexGrow: 1},
  optionsButton: {borderRadius: radii.control},
});

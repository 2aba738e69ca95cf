import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useMe} from '../../../api/me';
import {useEmailTripSummary} from '../../../api/trips';
import {Column} from '../../../components/Layout';
import {ListRow} from '../../../components/ListRow';
import {ErrorNotice} from '../../../components/Notice';
import {ReportSheet} from '../../../components/ReportSheet';
import {useToast} from '../../../context/ToastContext';
import {canRate} from '../../../lib/riderActivity';
import {getServerTime} from '../../../lib/serverClock';
import type {RiderTrip} from '../../../lib/trips';
import {BlockDriverRow} from './BlockDriverRow';

function EmailSummaryRow({tripId}: {tripId: string}) {
  const {t} = useTranslation();
  const showToast = useToast();
  const {email} = useMe();
  const summary = useEmailTripSummary(tripId);
  const sendSummary = () =>
    summary.mutate(undefined, {
      onSuccess: () => showToast(t('rider.receipt.emailSent'), 'success'),
    });
  return (
    <>
      <ListRow
        icon="mail-outline"
        title={t('rider.receipt.email')}
        subtitle={email}
        disabled={summary.isPending}
        onPress={sendSummary}
      />
      <ErrorNotice error={summary.error} onRetry={sendSummary} />
    </>
  );
}

export function PastTripActions({trip}: {trip: RiderTrip}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [isReporting, setIsReporting] = useState(false);
  return (
    <Column>
      {canRate(trip, getServerTime()) && (
        <ListRow
          icon="star-outline"
          title={t('rider.trips.rate')}
          onPress={() => navigation.navigate('Rate', {tripId: trip.id})}
        />
      )}
      {trip.status === 'completed' && <EmailSummaryRow tripId={trip.id} />}
      <ListRow
        icon="flag-outline"
        title={t('rider.trip.report')}
        onPress={() => setIsReporting(true)}
      />
      <BlockDriverRow driver={trip.driver} />
      <ReportSheet
        isVisible={isReporting}
        target={{tripId: trip.id}}
        onClose={() => setIsReporting(false)}
      />
    </Column>
  );
}

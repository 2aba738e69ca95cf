import {useTranslation} from 'react-i18next';
import {useCompanyTrips} from '../../api/companies';
import type {Schemas} from '../../api/types';
import {EmptyState} from '../../components/EmptyState';
import {Column} from '../../components/Layout';
import {ListRow} from '../../components/ListRow';
import {PagedList} from '../../components/PagedList';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {useFormatter} from '../../hooks/useFormatter';
import {formatRoute} from '../../lib/stops';
import {CompanyHeader} from './components/CompanyHeader';
import {useCompanyRefresh} from './useCompanyRefresh';

function TripRow({trip}: {trip: Schemas['CompanyTrip']}) {
  const {t} = useTranslation();
  const {formatAmount, formatTime} = useFormatter();
  const deletedPlace = t('common.deletedPlace');
  const details = [formatTime(trip.completedAt), trip.driverName, trip.plate];
  return (
    <ListRow
      icon="checkmark"
      tone="success"
      title={formatRoute(
        trip.pickupArea || deletedPlace,
        trip.dropArea || deletedPlace,
      )}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={
        <Column align="flex-end">
          <Text variant="heading" maxFontSizeMultiplier={1.2}>
            {formatAmount(trip.finalPriceCents)}
          </Text>
          <Text variant="caption" color="secondary" maxFontSizeMultiplier={1.2}>
            {t('company.trips.fee', {amount: formatAmount(trip.feeCents)})}
          </Text>
        </Column>
      }
    />
  );
}

export function CompanyTripsScreen() {
  const {t} = useTranslation();
  const {formatDay} = useFormatter();
  return (
    <Screen
      header={<CompanyHeader title={t('company.trips.title')} />}
      isScrollable={false}>
      <PagedList
        query={useCompanyTrips()}
        onRefresh={useCompanyRefresh()}
        shape="row"
        getKey={trip => trip.tripId}
        getSectionTitle={trip => formatDay(trip.completedAt)}
        renderItem={trip => <TripRow trip={trip} />}
        empty={
          <EmptyState
            icon="receipt-outline"
            title={t('company.trips.emptyTitle')}
            body={t('company.trips.emptyBody')}
          />
        }
      />
    </Screen>
  );
}

import {useTranslation} from 'react-i18next';
import {useCompanyTrips} from '../../../api/companies';
import {CompletedTripRow} from '../../../components/CompletedTripRow';
import {EmptyState} from '../../../components/EmptyState';
import {PagedList} from '../../../components/PagedList';
import {Screen} from '../../../components/Screen';
import {useFormatter} from '../../../hooks/useFormatter';
import {CompanyHeader} from '../components/CompanyHeader';
import {useCompanyRefresh} from '../hooks/useCompanyRefresh';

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
        renderItem={trip => (
          <CompletedTripRow
            trip={trip}
            details={[trip.plate, trip.driverName]}
          />
        )}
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

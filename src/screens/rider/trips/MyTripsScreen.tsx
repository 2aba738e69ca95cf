import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useTripHistory} from '../../../api/trips';
import {ChipGroup} from '../../../components/Chip';
import {EmptyState} from '../../../components/EmptyState';
import {TabHeader} from '../../../components/Header';
import {PagedList} from '../../../components/PagedList';
import {Screen} from '../../../components/Screen';
import {useFormatter} from '../../../hooks/useFormatter';
import type {RiderTrip} from '../../../lib/trips';
import {ChipStrip} from '../components/ChipStrip';
import {TripCard} from './TripCard';

const FILTERS = ['all', 'unfinished', 'completed', 'cancelled'] as const;

export function MyTripsScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDay} = useFormatter();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const query = useTripHistory<RiderTrip>(
    filter === 'all' ? undefined : filter,
  );

  return (
    <Screen
      isScrollable={false}
      header={<TabHeader title={t('common.tabs.RiderTrips')} />}>
      <PagedList
        query={query}
        getKey={trip => trip.id}
        getSectionTitle={trip => formatDay(trip.promisedPickupAt)}
        renderItem={trip => <TripCard trip={trip} />}
        header={
          <ChipStrip>
            <ChipGroup
              options={FILTERS.map(value => ({
                value,
                label: t(`rider.trips.filter.${value}`),
              }))}
              value={filter}
              onChange={setFilter}
            />
          </ChipStrip>
        }
        empty={
          <EmptyState
            icon="receipt-outline"
            title={t(`rider.trips.empty.${filter}`)}
            body={t('rider.trips.empty.body')}
            action={{
              label: t('rider.trips.empty.action'),
              onPress: () => navigation.navigate('Tabs', {screen: 'RiderHome'}),
            }}
          />
        }
      />
    </Screen>
  );
}

import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {useDriverOffers} from '../../../api/driverOffers';
import {useCurrentTrips, useTripHistory} from '../../../api/trips';
import type {PagedQuery} from '../../../api/usePagedQuery';
import {ChipGroup} from '../../../components/Chip';
import {EmptyState} from '../../../components/EmptyState';
import {TabHeader} from '../../../components/Header';
import type {IconName} from '../../../components/Icon';
import {Column} from '../../../components/Layout';
import {PagedList} from '../../../components/PagedList';
import {QueryView} from '../../../components/QueryView';
import {Screen} from '../../../components/Screen';
import {useDriverSchedule} from '../../../hooks/useDriverSchedule';
import {usePullToRefresh} from '../../../hooks/usePullToRefresh';
import {isUnfinished, type Trip} from '../../../lib/trips';
import {spacing} from '../../../theme/tokens';
import {BookingConfirmation} from '../components/BookingConfirmation';
import {OfferCard} from './OfferCard';
import {TripCard} from './TripCard';

const FILTERS = ['upcoming', 'offers', 'history'] as const;
type Filter = (typeof FILTERS)[number];

const EMPTY_ICONS: Record<Filter, IconName> = {
  upcoming: 'calendar-outline',
  offers: 'pricetag-outline',
  history: 'time-outline',
};

function EmptyList({filter}: {filter: Filter}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={EMPTY_ICONS[filter]}
      title={t(`driver.trips.${filter}.emptyTitle`)}
      body={t(`driver.trips.${filter}.emptyBody`)}
      action={{
        label: t('driver.trips.seeRequests'),
        onPress: () => navigation.navigate('Tabs', {screen: 'DriverHome'}),
      }}
    />
  );
}

function UpcomingList() {
  const query = useCurrentTrips();
  const {trips} = useDriverSchedule();
  const refreshProps = usePullToRefresh(query.refetch);
  return (
    <FlatList
      data={trips}
      keyExtractor={trip => trip.id}
      renderItem={({item}) => (
        <Column gap="sm">
          <TripCard trip={item} />
          <BookingConfirmation trip={item} />
        </Column>
      )}
      contentContainerStyle={styles.list}
      ListEmptyComponent={
        <QueryView query={query}>
          {() => <EmptyList filter="upcoming" />}
        </QueryView>
      }
      {...refreshProps}
    />
  );
}

function OfferList() {
  return (
    <PagedList
      query={useDriverOffers()}
      getKey={offer => offer.id}
      renderItem={offer => <OfferCard offer={offer} />}
      empty={<EmptyList filter="offers" />}
    />
  );
}

function HistoryList() {
  const query = useTripHistory();
  const endedTrips = query.data?.filter(trip => !isUnfinished(trip));
  return (
    <PagedList
      query={{...query, data: endedTrips} as PagedQuery<Trip>}
      getKey={trip => trip.id}
      renderItem={trip => <TripCard trip={trip} />}
      empty={<EmptyList filter="history" />}
    />
  );
}

export function DriverTripsScreen() {
  const {t} = useTranslation();
  const hasUpcoming = useDriverSchedule().trips.length > 0;
  const [chosenFilter, setChosenFilter] = useState<Filter>();
  const filter = chosenFilter ?? (hasUpcoming ? 'upcoming' : 'history');

  return (
    <Screen
      isScrollable={false}
      header={<TabHeader title={t('common.tabs.DriverTrips')} />}>
      <Column style={styles.filters}>
        <ChipGroup
          options={FILTERS.map(value => ({
            value,
            label: t(`driver.trips.${value}.label`),
          }))}
          value={filter}
          onChange={setChosenFilter}
        />
      </Column>
      {filter === 'upcoming' && <UpcomingList />}
      {filter === 'offers' && <OfferList />}
      {filter === 'history' && <HistoryList />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: {paddingHorizontal: spacing.lg, paddingBottom: spacing.sm},
  list: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingBottom: 2 * spacing.lg,
  },
});

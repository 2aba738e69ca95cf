import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Animated, {FadeInDown, LinearTransition} from 'react-native-reanimated';
import {useSentOffers} from '../../../api/driverOffers';
import {
  useDriverRequests,
  type DriverRequest,
} from '../../../api/driverRequests';
import {
  useDriverSettings,
  type DriverSettings,
} from '../../../api/driverSettings';
import {EmptyState} from '../../../components/EmptyState';
import {QueryView} from '../../../components/QueryView';
import {Screen} from '../../../components/Screen';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {usePullToRefresh} from '../../../hooks/usePullToRefresh';
import {LIMITS} from '../../../lib/limits';
import {spacing} from '../../../theme/tokens';
import {HomeHeader} from './HomeHeader';
import {RequestCard} from './RequestCard';
import {UnavailableState} from './UnavailableState';

interface RequestListProps {
  settings: DriverSettings;
  refetchSettings: () => Promise<unknown>;
}

function RequestList({settings, refetchSettings}: RequestListProps) {
  const {t} = useTranslation();
  const {available, radiusKm} = settings;
  const query = useDriverRequests(available);

  const refreshProps = usePullToRefresh(() =>
    Promise.all([refetchSettings(), available && query.refetch()]),
  );
  const requests = (available && query.data) || [];
  const sentOffers = useSentOffers(requests);
  const count = requests.length;
  useAnnouncement(
    count > 0 ? t('driver.home.requestCount', {count}) : undefined,
  );

  function renderRequest({item}: {item: DriverRequest}) {
    const sentOffer = sentOffers.find(offer => offer.requestId === item.id);
    return (
      <Animated.View entering={FadeInDown} style={styles.row}>
        <RequestCard request={item} offeredCents={sentOffer?.priceCents} />
      </Animated.View>
    );
  }

  const emptyList = (
    <QueryView query={query}>
      {() => (
        <EmptyState
          icon="radio-outline"
          title={t('driver.home.emptyTitle')}
          body={t(
            radiusKm < LIMITS.radiusKm.max
              ? 'driver.home.emptyBody'
              : 'driver.home.emptyBodyAtMaxRadius',
            {km: radiusKm},
          )}
        />
      )}
    </QueryView>
  );

  return (
    <Animated.FlatList
      data={requests}
      keyExtractor={request => request.id}
      renderItem={renderRequest}
      itemLayoutAnimation={LinearTransition}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <HomeHeader settings={settings} requestCount={count} />
      }
      ListHeaderComponentStyle={styles.row}
      ListEmptyComponent={
        available ? emptyList : <UnavailableState settings={settings} />
      }
      {...refreshProps}
    />
  );
}

export function DriverHomeScreen() {
  const query = useDriverSettings();
  const {refetch} = query;

  // An admin may return from adding a vehicle.
  useFocusEffect(
    useCallback(() => {
      void refetch({cancelRefetch: false});
    }, [refetch]),
  );

  return (
    <Screen isScrollable={query.data === undefined}>
      <QueryView query={query}>
        {settings => (
          <RequestList settings={settings} refetchSettings={refetch} />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl,
  },
  row: {marginBottom: spacing.md},
});

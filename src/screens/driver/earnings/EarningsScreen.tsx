import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  useEarningsEntries,
  useEarningsSummary,
  type EarningsPeriod,
} from '../../../api/earnings';
import {Chip, ChipGroup} from '../../../components/Chip';
import {CompletedTripRow} from '../../../components/CompletedTripRow';
import {EmptyState} from '../../../components/EmptyState';
import {TabHeader} from '../../../components/Header';
import {IconButton} from '../../../components/IconButton';
import {Column} from '../../../components/Layout';
import {ErrorNotice} from '../../../components/Notice';
import {PagedList} from '../../../components/PagedList';
import {Screen} from '../../../components/Screen';
import {Skeleton} from '../../../components/Skeleton';
import {useFormatter} from '../../../hooks/useFormatter';
import {useIsNarrowScreen} from '../../../hooks/useScreenSize';
import {EarningsCard} from './EarningsCard';

const PERIODS: EarningsPeriod[] = ['day', 'week', 'month'];

function ReviewsButton() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const Control = useIsNarrowScreen() ? IconButton : Chip;
  return (
    <Control
      icon="star-outline"
      label={t('driver.reviews.open')}
      onPress={() => navigation.navigate('DriverReviews')}
    />
  );
}

export function EarningsScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatPattern} = useFormatter();
  const [period, setPeriod] = useState<EarningsPeriod>('week');
  const summary = useEarningsSummary(period);
  const entries = useEarningsEntries(period);

  const listHeader = (
    <Column gap="sm">
      <ChipGroup
        options={PERIODS.map(value => ({
          value,
          label: t(`driver.earnings.period.${value}`),
        }))}
        value={period}
        onChange={setPeriod}
      />
      {summary.isPending && <Skeleton count={1} />}
      {summary.data && <EarningsCard period={period} summary={summary.data} />}
      {/* Without entries, the list shows the same failure. */}
      {!summary.data && entries.data && (
        <ErrorNotice error={summary.error} onRetry={summary.refetch} />
      )}
    </Column>
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <TabHeader
          title={t('common.tabs.Earnings')}
          trailing={<ReviewsButton />}
        />
      }>
      <PagedList
        query={entries}
        shape="row"
        getKey={entry => entry.tripId}
        getSectionTitle={entry =>
          formatPattern(entry.completedAt, t('driver.earnings.sectionPattern'))
        }
        renderItem={entry => (
          <CompletedTripRow
            trip={entry}
            onPress={() =>
              navigation.navigate('DriverTrip', {tripId: entry.tripId})
            }
          />
        )}
        header={listHeader}
        empty={
          <EmptyState
            icon="wallet-outline"
            title={t('driver.earnings.emptyTitle')}
            body={t('driver.earnings.emptyBody')}
          />
        }
        onRefresh={() => Promise.all([summary.refetch(), entries.refetch()])}
      />
    </Screen>
  );
}

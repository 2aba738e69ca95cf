import {Group, Paper, SimpleGrid, Skeleton, Text, Title} from '@mantine/core';
import {lazy, Suspense} from 'react';
import type {Schemas} from '../../../../src/api/types';
import {BillingNotice} from '../../components/BillingNotice';
import {ChipFilter} from '../../components/Filters';
import {Page} from '../../components/Page';
import {QueryView} from '../../components/QueryView';
import {useApiQuery} from '../../hooks/useApiQuery';
import {useFilters} from '../../hooks/useFilters';
import {t} from '../../i18n';
import {formatDateTime} from '../../lib/format';
import {WorkloadCards} from './WorkloadCards';
import {METRICS} from './metrics';

// The chart library is as large as the rest of the application.
const MetricCharts = lazy(() => import('./MetricCharts'));

const DEFAULT_DAY_COUNT = 30;
const OTHER_PERIODS = {
  '60': {label: t('overview.days', {dayCount: 60})},
  '90': {label: t('overview.days', {dayCount: 90})},
};

export function OverviewPage() {
  const days = Number(
    useFilters().getOption('days', OTHER_PERIODS) ?? DEFAULT_DAY_COUNT,
  );
  const query = useApiQuery('/operator/overview', {query: {days}});
  return (
    <Page
      title={t('navigation.overview')}
      description={t('overview.description')}>
      <BillingNotice />
      <WorkloadCards />
      <Group justify="space-between" mt="sm">
        <Title order={2} fz={22} fw={800}>
          {t('overview.marketplace')}
        </Title>
        <div>
          <ChipFilter
            name="days"
            label={t('overview.period')}
            options={OTHER_PERIODS}
            defaultLabel={t('overview.days', {dayCount: DEFAULT_DAY_COUNT})}
          />
        </div>
      </Group>
      <QueryView query={query} skeletonHeights={[96, 280]}>
        {overview => (
          <>
            <Totals total={overview.total} />
            <Suspense fallback={<Skeleton height={280} radius="lg" />}>
              <MetricCharts days={overview.days} />
            </Suspense>
            {overview.refreshedAt && (
              <Text size="xs" c="dimmed">
                {t('overview.updated', {
                  time: formatDateTime(overview.refreshedAt),
                })}
              </Text>
            )}
          </>
        )}
      </QueryView>
    </Page>
  );
}

function Totals({total}: {total: Schemas['Metrics']}) {
  return (
    <Paper className="gradient" radius="lg" p={{base: 'md', sm: 'xl'}}>
      <SimpleGrid component="dl" cols={{base: 2, xs: 3, lg: 5}} m={0}>
        {METRICS.map(({key, label, formatValue}) => (
          <div key={key}>
            <Text component="dt">{label}</Text>
            <Text component="dd" fz={{base: 22, sm: 30}} fw={800} lts="-0.02em">
              {total[key] === null ? '–' : formatValue(total[key])}
            </Text>
          </div>
        ))}
      </SimpleGrid>
    </Paper>
  );
}

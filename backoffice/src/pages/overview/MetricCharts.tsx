import '@mantine/charts/styles.css';
import {AreaChart, BarChart} from '@mantine/charts';
import {Grid, Paper, Text} from '@mantine/core';
import type {Schemas} from '../../../../src/api/types';
import {EmptyState} from '../../components/EmptyState';
import {Panel} from '../../components/Panel';
import {t} from '../../i18n';
import {formatDay} from '../../lib/format';
import {getColor} from '../../theme';
import {METRICS, type Metric} from './metrics';

type Days = Schemas['DayMetrics'][];

export default function MetricCharts({days}: {days: Days}) {
  if (
    days.every(day => day.requestCount === 0 && day.completedTripCount === 0)
  ) {
    return (
      <Paper withBorder radius="lg">
        <EmptyState
          icon="bar-chart-outline"
          title={t('overview.empty')}
          description={t('overview.emptyHint')}
        />
      </Paper>
    );
  }
  return (
    <Grid>
      {METRICS.map((metric, index) => (
        <Grid.Col key={metric.key} span={{base: 12, lg: index === 0 ? 12 : 6}}>
          <Panel
            title={metric.label}
            aside={
              <Text size="xs" c="dimmed">
                {metric.caption}
              </Text>
            }>
            <MetricChart metric={metric} days={days} />
          </Panel>
        </Grid.Col>
      ))}
    </Grid>
  );
}

function MetricChart({metric, days}: {metric: Metric; days: Days}) {
  const props = {
    h: 190,
    data: days.map(day => ({day: formatDay(day.day), value: day[metric.key]})),
    dataKey: 'day',
    series: [{name: 'value', label: metric.label, color: getColor('accent')}],
    valueFormatter: metric.formatValue,
    tickLine: 'none' as const,
    gridColor: getColor('border'),
    textColor: getColor('secondary'),
    xAxisProps: {minTickGap: 32},
    yAxisProps: {
      width: 'auto' as const,
      allowDecimals: false,
      interval: 0,
    },
  };
  return metric.chart === 'bar' ? (
    <BarChart {...props} barProps={{radius: [5, 5, 0, 0]}} maxBarWidth={40} />
  ) : (
    <AreaChart {...props} withDots={false} curveType="monotone" />
  );
}

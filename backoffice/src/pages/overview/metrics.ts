import type {Schemas} from '../../../../src/api/types';
import {formatAmount, formatCount} from '../../lib/format';

export interface Metric {
  key: keyof Schemas['Metrics'];
  label: string;
  caption: string;
  chart: 'bar' | 'line';
  formatValue: (value: number) => string;
}

export const METRICS: Metric[] = [
  {
    key: 'requestCount',
    label: 'Requests',
    caption: 'Per day',
    chart: 'bar',
    formatValue: formatCount,
  },
  {
    key: 'answeredPercent',
    label: 'Share with an offer',
    caption: 'Of the day’s requests',
    chart: 'line',
    formatValue: percent => `${Math.round(percent)}%`,
  },
  {
    key: 'firstOfferSeconds',
    label: 'Time to first offer',
    caption: 'Average for rides now',
    chart: 'line',
    formatValue: seconds => `${Math.round(seconds)} s`,
  },
  {
    key: 'completedTripCount',
    label: 'Completed trips',
    caption: 'Per day',
    chart: 'bar',
    formatValue: formatCount,
  },
  {
    key: 'feeCents',
    label: 'Fees',
    caption: 'Per day, without VAT',
    chart: 'bar',
    formatValue: cents => formatAmount(cents, cents % 100 === 0 ? 0 : 2),
  },
];

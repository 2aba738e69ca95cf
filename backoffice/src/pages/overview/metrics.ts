import type {Schemas} from '../../../../src/api/types';
import {t} from '../../i18n';
import {formatAmount, formatCount, formatPercent} from '../../lib/format';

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
    label: t('overview.requests'),
    caption: t('overview.perDay'),
    chart: 'bar',
    formatValue: formatCount,
  },
  {
    key: 'answeredPercent',
    label: t('overview.answered'),
    caption: t('overview.answeredCaption'),
    chart: 'line',
    formatValue: formatPercent,
  },
  {
    key: 'firstOfferSeconds',
    label: t('overview.firstOffer'),
    caption: t('overview.firstOfferCaption'),
    chart: 'line',
    formatValue: seconds => `${Math.round(seconds)} s`,
  },
  {
    key: 'completedTripCount',
    label: t('overview.trips'),
    caption: t('overview.perDay'),
    chart: 'bar',
    formatValue: formatCount,
  },
  {
    key: 'feeCents',
    label: t('overview.fees'),
    caption: t('overview.feesCaption'),
    chart: 'bar',
    formatValue: cents => formatAmount(cents, cents % 100 === 0 ? 0 : 2),
  },
];

import type {Schemas} from '../../../../src/api/types';
import {Tag} from '../../components/Tag';
import {t} from '../../i18n';
import {formatUserName} from '../../lib/format';

type Report = Schemas['OperatorReport'];

export const REPORT_KINDS: Record<Report['kind'], {label: string}> = {
  trip: {label: t('reports.tripKind')},
  review: {label: t('reports.reviewKind')},
  stuckTrip: {label: t('reports.stuckTripKind')},
};

export function describeReport({kind, description}: Report): string {
  return kind === 'stuckTrip'
    ? t('reports.stuckTripText')
    : description || t('reports.erasedText');
}

export function formatReporter({reporterName}: Report): string {
  return reporterName === null
    ? t('reports.automaticCheck')
    : formatUserName(reporterName);
}

export function ReportStatusTag({report}: {report: Report}) {
  return report.resolvedAt ? (
    <Tag label={t('reports.resolved')} tone="success" />
  ) : (
    <Tag label={t('reports.open')} tone="warning" />
  );
}

import type {Schemas} from '../../../../src/api/types';
import {Tag} from '../../components/Tag';
import {formatUserName} from '../../lib/format';

type Report = Schemas['OperatorReport'];

export const REPORT_KINDS: Record<Report['kind'], {label: string}> = {
  trip: {label: 'Reported trip'},
  review: {label: 'Reported review'},
  stuckTrip: {label: 'Stuck trip'},
};

export function describeReport({kind, description}: Report): string {
  return kind === 'stuckTrip'
    ? 'The trip was still unfinished 24 hours after its pickup time.'
    : description || 'The text was removed with its author’s data.';
}

export function formatReporter({reporterName}: Report): string {
  return reporterName === null
    ? 'Automatic check'
    : formatUserName(reporterName);
}

export function ReportStatusTag({report}: {report: Report}) {
  return report.resolvedAt ? (
    <Tag label="Resolved" tone="success" />
  ) : (
    <Tag label="Open" tone="warning" />
  );
}

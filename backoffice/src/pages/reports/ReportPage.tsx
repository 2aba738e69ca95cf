import {Grid, Stack, Text} from '@mantine/core';
import {useParams} from 'react-router';
import type {Schemas} from '../../../../src/api/types';
import {ActionButton} from '../../components/ActionButton';
import {History} from '../../components/History';
import {Notice} from '../../components/Notice';
import {Page} from '../../components/Page';
import {Panel} from '../../components/Panel';
import {QueryView} from '../../components/QueryView';
import {useApiQuery} from '../../hooks/useApiQuery';
import {t} from '../../i18n';
import {createNoteField} from '../../lib/actionFields';
import {formatDateTime} from '../../lib/format';
import {AuditTrail} from '../audit/AuditTrail';
import {ReviewPanel} from './ReviewPanel';
import {isStuck, StuckTripActions} from './StuckTripActions';
import {TRIP_EVENT_LABELS, TripPanel} from './TripPanel';
import {
  describeReport,
  formatReporter,
  REPORT_KINDS,
  ReportStatusTag,
} from './reportLabels';

export function ReportPage() {
  const {id = ''} = useParams();
  const query = useApiQuery('/operator/reports/{report_id}', {
    path: {report_id: id},
  });
  return (
    <QueryView query={query} skeletonHeights={[96, 120, 280]}>
      {report => (
        <Page
          title={REPORT_KINDS[report.kind].label}
          tag={<ReportStatusTag report={report} />}
          description={`${formatReporter(report)} · ${formatDateTime(report.createdAt)}`}
          parent={{label: t('navigation.reports'), to: '/reports'}}
          actions={<ReportActions report={report} />}>
          {report.resolutionNote && (
            <Notice tone="success">
              <strong>{t('reports.resolved')}:</strong> {report.resolutionNote}
            </Notice>
          )}
          <Grid>
            <Grid.Col span={{base: 12, lg: 8}}>
              <Stack>
                <Panel title={t('reports.report')}>
                  <Text className="typed-text">{describeReport(report)}</Text>
                </Panel>
                {report.review && (
                  <ReviewPanel reportId={report.id} review={report.review} />
                )}
                <TripPanel report={report} />
              </Stack>
            </Grid.Col>
            <Grid.Col span={{base: 12, lg: 4}}>
              <Stack>
                <Panel title={t('trip.history')}>
                  <History
                    events={report.trip.history.map(event => ({
                      title: TRIP_EVENT_LABELS[event.type],
                      time: event.occurredAt,
                    }))}
                  />
                </Panel>
                <AuditTrail targetId={report.id} />
              </Stack>
            </Grid.Col>
          </Grid>
        </Page>
      )}
    </QueryView>
  );
}

function ReportActions({report}: {report: Schemas['OperatorReportDetail']}) {
  if (isStuck(report)) {
    return <StuckTripActions report={report} />;
  }
  if (report.resolvedAt) {
    return null;
  }
  return (
    <ActionButton
      label={t('reports.resolve')}
      icon="checkmark-done-outline"
      title={t('reports.resolveTitle')}
      description={t('reports.resolveDescription')}
      field={createNoteField(t('reports.note'))}
      successMessage={t('actions.reportResolved')}
      send={(api, note) =>
        api.post('/operator/reports/{report_id}/resolve', {
          path: {report_id: report.id},
          body: {note},
        })
      }
    />
  );
}

import {Anchor, Group} from '@mantine/core';
import {Link} from 'react-router';
import type {Schemas} from '../../../../src/api/types';
import {DataTable, TwoLines, type Column} from '../../components/DataTable';
import {ChipFilter, SelectFilter} from '../../components/Filters';
import {Page} from '../../components/Page';
import {useApiQuery} from '../../hooks/useApiQuery';
import {useFilters} from '../../hooks/useFilters';
import {formatDateTime} from '../../lib/format';
import {
  describeReport,
  formatReporter,
  REPORT_KINDS,
  ReportStatusTag,
} from './reportLabels';

const OTHER_STATUSES = {resolved: {label: 'Resolved'}};

const COLUMNS: Column<Schemas['OperatorReport']>[] = [
  {
    title: 'Report',
    render: report => (
      <TwoLines caption={describeReport(report)}>
        <Anchor component={Link} to={report.id}>
          {REPORT_KINDS[report.kind].label}
        </Anchor>
      </TwoLines>
    ),
  },
  {title: 'From', render: formatReporter},
  {title: 'Company', render: report => report.companyName},
  {title: 'Received', render: report => formatDateTime(report.createdAt)},
  {title: 'Status', render: report => <ReportStatusTag report={report} />},
];

export function ReportsPage() {
  const {cursor, getOption} = useFilters();
  const query = useApiQuery('/operator/reports', {
    query: {
      cursor,
      status: getOption('status', OTHER_STATUSES) ?? 'open',
      kind: getOption('kind', REPORT_KINDS),
    },
  });
  return (
    <Page
      title="Reports"
      description="What riders and drivers have reported, and trips that never ended.">
      <Group gap="xs">
        <ChipFilter
          name="status"
          label="Status"
          options={OTHER_STATUSES}
          defaultLabel="Open"
        />
        <SelectFilter
          name="kind"
          label="Kind"
          options={REPORT_KINDS}
          defaultLabel="All kinds"
        />
      </Group>
      <DataTable
        query={query}
        columns={COLUMNS}
        empty={{
          icon: 'checkmark-done-outline',
          tone: 'success',
          title: 'No open reports',
          description: 'New reports appear here as they arrive.',
        }}
      />
    </Page>
  );
}

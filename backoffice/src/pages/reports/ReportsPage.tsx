import {Anchor, Group} from '@mantine/core';
import {Link} from 'react-router';
import type {Schemas} from '../../../../src/api/types';
import {DataTable, TwoLines, type Column} from '../../components/DataTable';
import {ChipFilter, SelectFilter} from '../../components/Filters';
import {Page} from '../../components/Page';
import {useApiQuery} from '../../hooks/useApiQuery';
import {useFilters} from '../../hooks/useFilters';
import {t} from '../../i18n';
import {formatDateTime} from '../../lib/format';
import {
  describeReport,
  formatReporter,
  REPORT_KINDS,
  ReportStatusTag,
} from './reportLabels';

const OTHER_STATUSES = {resolved: {label: t('reports.resolved')}};

const COLUMNS: Column<Schemas['OperatorReport']>[] = [
  {
    title: t('reports.report'),
    render: report => (
      <TwoLines caption={describeReport(report)}>
        <Anchor component={Link} to={report.id}>
          {REPORT_KINDS[report.kind].label}
        </Anchor>
      </TwoLines>
    ),
  },
  {title: t('reports.from'), render: formatReporter},
  {title: t('common.company'), render: report => report.companyName},
  {
    title: t('reports.received'),
    render: report => formatDateTime(report.createdAt),
  },
  {
    title: t('common.status'),
    render: report => <ReportStatusTag report={report} />,
  },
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
      title={t('navigation.reports')}
      description={t('reports.description')}>
      <Group gap="xs">
        <ChipFilter
          name="status"
          label={t('common.status')}
          options={OTHER_STATUSES}
          defaultLabel={t('reports.open')}
        />
        <SelectFilter
          name="kind"
          label={t('reports.kind')}
          options={REPORT_KINDS}
          defaultLabel={t('reports.allKinds')}
        />
      </Group>
      <DataTable
        query={query}
        columns={COLUMNS}
        empty={{
          icon: 'checkmark-done-outline',
          tone: 'success',
          title: t('reports.empty'),
          description: t('reports.emptyHint'),
        }}
      />
    </Page>
  );
}

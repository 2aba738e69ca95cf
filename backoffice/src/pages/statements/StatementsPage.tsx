import {Anchor, Group} from '@mantine/core';
import {Link} from 'react-router';
import type {Schemas} from '../../../../src/api/types';
import {getServerTime} from '../../../../src/lib/serverClock';
import {BillingNotice} from '../../components/BillingNotice';
import {DataTable, TwoLines, type Column} from '../../components/DataTable';
import {ChipFilter, SearchFilter, SelectFilter} from '../../components/Filters';
import {Page} from '../../components/Page';
import {Tag, type TagProps} from '../../components/Tag';
import {useApiQuery} from '../../hooks/useApiQuery';
import {useFilters} from '../../hooks/useFilters';
import {
  formatAmount,
  formatCount,
  formatDate,
  formatMonth,
} from '../../lib/format';
import {StatementActions} from './StatementActions';

type Statement = Schemas['OperatorStatement'];

const SELECTABLE_MONTH_COUNT = 24;
const STATUSES: Record<Statement['status'], TagProps> = {
  unpaid: {label: 'Unpaid', tone: 'warning'},
  overdue: {label: 'Overdue', tone: 'error'},
  paid: {label: 'Paid', tone: 'success'},
};

const COLUMNS: Column<Statement>[] = [
  {
    title: 'Company',
    render: ({companyId, companyName, number, reference}) => (
      <TwoLines
        caption={
          reference ? `No. ${number} · reference ${reference}` : `No. ${number}`
        }>
        <Anchor component={Link} to={`/companies/${companyId}`}>
          {companyName}
        </Anchor>
      </TwoLines>
    ),
  },
  {
    title: 'Month',
    render: ({month, tripCount}) => (
      <TwoLines
        caption={
          tripCount === 1 ? '1 trip' : `${formatCount(tripCount)} trips`
        }>
        {formatMonth(month)}
      </TwoLines>
    ),
  },
  {
    title: 'Total with VAT',
    align: 'right',
    render: statement => <strong>{formatAmount(statement.totalCents)}</strong>,
  },
  {title: 'Due', render: statement => formatDate(statement.dueDate)},
  {
    title: 'Status',
    render: statement => <Tag {...STATUSES[statement.status]} />,
  },
  {
    title: 'Actions',
    align: 'right',
    render: statement => <StatementActions statement={statement} />,
  },
];

function listRecentMonths(): Record<string, {label: string}> {
  const now = new Date(getServerTime());
  return Object.fromEntries(
    Array.from({length: SELECTABLE_MONTH_COUNT}, (_, offset) => {
      const firstDay = new Date(
        Date.UTC(now.getFullYear(), now.getMonth() - offset - 1),
      );
      const month = firstDay.toISOString().slice(0, 7);
      return [month, {label: formatMonth(month)}];
    }),
  );
}

export function StatementsPage() {
  const {cursor, getText, getOption} = useFilters();
  const months = listRecentMonths();
  const query = useApiQuery('/operator/statements', {
    query: {
      cursor,
      q: getText('q'),
      status: getOption('status', STATUSES),
      month: getOption('month', months),
    },
  });
  return (
    <Page
      title="Statements"
      description="Issued and emailed on the 1st. Mark a statement as paid when its money arrives.">
      <BillingNotice />
      <Group gap="xs">
        <ChipFilter name="status" label="Status" options={STATUSES} />
        <SelectFilter
          name="month"
          label="Month"
          options={months}
          defaultLabel="All months"
        />
        <SearchFilter placeholder="Company, number or reference" />
      </Group>
      <DataTable
        query={query}
        columns={COLUMNS}
        empty={{
          icon: 'receipt-outline',
          title: 'No statements yet',
          description:
            'The first ones are issued on the 1st of the month after a completed trip.',
        }}
      />
    </Page>
  );
}

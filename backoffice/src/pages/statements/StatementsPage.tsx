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
import {t} from '../../i18n';
import {formatAmount, formatDate, formatMonth} from '../../lib/format';
import {StatementActions} from './StatementActions';

type Statement = Schemas['OperatorStatement'];

const SELECTABLE_MONTH_COUNT = 24;
const STATUSES: Record<Statement['status'], TagProps> = {
  unpaid: {label: t('statements.unpaid'), tone: 'warning'},
  overdue: {label: t('statements.overdue'), tone: 'error'},
  paid: {label: t('statements.paid'), tone: 'success'},
};

const COLUMNS: Column<Statement>[] = [
  {
    title: t('common.company'),
    render: ({companyId, companyName, number, reference}) => (
      <TwoLines
        caption={
          reference
            ? t('statements.numberAndReference', {number, reference})
            : t('statements.number', {number})
        }>
        <Anchor component={Link} to={`/companies/${companyId}`}>
          {companyName}
        </Anchor>
      </TwoLines>
    ),
  },
  {
    title: t('statements.month'),
    render: ({month, tripCount}) => (
      <TwoLines caption={t('statements.tripCount', {count: tripCount})}>
        {formatMonth(month)}
      </TwoLines>
    ),
  },
  {
    title: t('statements.total'),
    align: 'right',
    render: statement => <strong>{formatAmount(statement.totalCents)}</strong>,
  },
  {
    title: t('statements.due'),
    render: statement => formatDate(statement.dueDate),
  },
  {
    title: t('common.status'),
    render: statement => <Tag {...STATUSES[statement.status]} />,
  },
  {
    title: t('common.actions'),
    kind: 'actions',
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
      title={t('navigation.statements')}
      description={t('statements.description')}>
      <BillingNotice />
      <Group gap="xs">
        <ChipFilter
          name="status"
          label={t('common.status')}
          options={STATUSES}
        />
        <SelectFilter
          name="month"
          label={t('statements.month')}
          options={months}
          defaultLabel={t('statements.allMonths')}
        />
        <SearchFilter placeholder={t('statements.searchHint')} />
      </Group>
      <DataTable
        query={query}
        columns={COLUMNS}
        empty={{
          icon: 'receipt-outline',
          title: t('statements.empty'),
          description: t('statements.emptyHint'),
        }}
      />
    </Page>
  );
}

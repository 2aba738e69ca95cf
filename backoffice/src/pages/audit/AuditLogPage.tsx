import {Anchor, Group} from '@mantine/core';
import {Link} from 'react-router';
import type {Schemas} from '../../../../src/api/types';
import {DataTable, TwoLines, type Column} from '../../components/DataTable';
import {SelectFilter} from '../../components/Filters';
import {Page} from '../../components/Page';
import {useApiQuery} from '../../hooks/useApiQuery';
import {useFilters} from '../../hooks/useFilters';
import {t} from '../../i18n';
import {formatDateTime} from '../../lib/format';
import {AUDIT_ACTIONS} from './auditActions';

type AuditRecord = Schemas['AuditRecord'];

function TargetLink({entry}: {entry: AuditRecord}) {
  const {targetId, companyName, statementNumber} = entry;
  const shortId = targetId.slice(0, 8);
  const {label, to} = {
    company: {label: companyName, to: `/companies/${targetId}`},
    report: {label: t('audit.report', {shortId}), to: `/reports/${targetId}`},
    deletion: {
      label: t('audit.deletion', {shortId}),
      to: '/deletions?status=done',
    },
    statement: {
      label: t('audit.statement', {statementNumber, companyName}),
      to: `/statements?q=${statementNumber}`,
    },
  }[AUDIT_ACTIONS[entry.action].target];
  return (
    <Anchor component={Link} to={to}>
      {label}
    </Anchor>
  );
}

const COLUMNS: Column<AuditRecord>[] = [
  {
    title: t('audit.action'),
    render: entry => (
      <TwoLines caption={entry.reason}>
        <strong>{AUDIT_ACTIONS[entry.action].label}</strong>
      </TwoLines>
    ),
  },
  {
    title: t('audit.record'),
    kind: 'wide',
    render: entry => <TargetLink entry={entry} />,
  },
  {
    title: t('audit.operator'),
    kind: 'wide',
    render: entry => entry.operatorEmail,
  },
  {
    title: t('audit.time'),
    kind: 'wide',
    render: entry => formatDateTime(entry.createdAt),
  },
];

export function AuditLogPage() {
  const {cursor, getOption} = useFilters();
  const query = useApiQuery('/operator/audit-entries', {
    query: {cursor, action: getOption('action', AUDIT_ACTIONS)},
  });
  return (
    <Page title={t('navigation.auditLog')} description={t('audit.description')}>
      <Group>
        <SelectFilter
          name="action"
          label={t('audit.action')}
          options={AUDIT_ACTIONS}
          defaultLabel={t('audit.allActions')}
        />
      </Group>
      <DataTable
        query={query}
        columns={COLUMNS}
        empty={{
          icon: 'time-outline',
          title: t('audit.empty'),
          description: t('audit.emptyHint'),
        }}
      />
    </Page>
  );
}

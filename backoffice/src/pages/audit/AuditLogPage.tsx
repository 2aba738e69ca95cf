import {Anchor} from '@mantine/core';
import {Link} from 'react-router';
import type {Schemas} from '../../../../src/api/types';
import {DataTable, TwoLines, type Column} from '../../components/DataTable';
import {SelectFilter} from '../../components/Filters';
import {Page} from '../../components/Page';
import {useApiQuery} from '../../hooks/useApiQuery';
import {useFilters} from '../../hooks/useFilters';
import {formatDateTime} from '../../lib/format';
import {AUDIT_ACTIONS} from './auditActions';

type AuditRecord = Schemas['AuditRecord'];

function TargetLink({entry}: {entry: AuditRecord}) {
  const {targetId, companyName, statementNumber} = entry;
  const shortId = targetId.slice(0, 8);
  const {label, to} = {
    company: {label: companyName, to: `/companies/${targetId}`},
    report: {label: `Report ${shortId}`, to: `/reports/${targetId}`},
    deletion: {
      label: `Deletion request ${shortId}`,
      to: '/deletions?status=done',
    },
    statement: {
      label: `Statement ${statementNumber}, ${companyName}`,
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
    title: 'Action',
    render: entry => (
      <TwoLines caption={entry.reason}>
        <strong>{AUDIT_ACTIONS[entry.action].label}</strong>
      </TwoLines>
    ),
  },
  {title: 'Record', render: entry => <TargetLink entry={entry} />},
  {title: 'Operator', render: entry => entry.operatorEmail},
  {title: 'Time', render: entry => formatDateTime(entry.createdAt)},
];

export function AuditLogPage() {
  const {cursor, getOption} = useFilters();
  const query = useApiQuery('/operator/audit-entries', {
    query: {cursor, action: getOption('action', AUDIT_ACTIONS)},
  });
  return (
    <Page
      title="Audit log"
      description="Every change that an operator has made."
      actions={
        <SelectFilter
          name="action"
          label="Action"
          options={AUDIT_ACTIONS}
          defaultLabel="All actions"
        />
      }>
      <DataTable
        query={query}
        columns={COLUMNS}
        empty={{
          icon: 'time-outline',
          title: 'Nothing has been changed yet',
          description:
            'Approvals, suspensions and other actions are recorded here.',
        }}
      />
    </Page>
  );
}

import type {Schemas} from '../../../../src/api/types';
import {getServerTime} from '../../../../src/lib/serverClock';
import {ActionButton} from '../../components/ActionButton';
import {DataTable, TwoLines, type Column} from '../../components/DataTable';
import {ChipFilter} from '../../components/Filters';
import {Page} from '../../components/Page';
import {Tag} from '../../components/Tag';
import {useApiQuery} from '../../hooks/useApiQuery';
import {useFilters} from '../../hooks/useFilters';
import {formatDate} from '../../lib/format';

type DeletionRequest = Schemas['OperatorDeletionRequest'];

const DAY_MS = 86_400_000;
const OTHER_STATUSES = {done: {label: 'Done'}};
const ROLE_LABELS = {
  rider: 'Rider',
  driver: 'Driver',
  companyAdmin: 'Company admin',
};

function describeDeadline({deadlineAt, processedAt}: DeletionRequest): string {
  if (processedAt) {
    return `Processed ${formatDate(processedAt)}`;
  }
  const dayCount = Math.ceil(
    (Date.parse(deadlineAt) - getServerTime()) / DAY_MS,
  );
  return dayCount > 1 ? `${dayCount} days left` : 'Less than a day left';
}

function StatusTag({request}: {request: DeletionRequest}) {
  if (request.status === 'done') {
    return <Tag label="Done" tone="success" />;
  }
  return request.hasUnfinishedTrip ? (
    <Tag label="Trip unfinished" tone="neutral" />
  ) : (
    <Tag label="Pending" tone="warning" />
  );
}

function ProcessButton({request}: {request: DeletionRequest}) {
  const companyWarning =
    request.role === 'companyAdmin'
      ? ' A company left without an admin is suspended.'
      : '';
  return (
    <ActionButton
      label="Delete data"
      variant="default"
      icon="trash-outline"
      isDestructive
      disabled={request.hasUnfinishedTrip}
      title={`Delete the data of ${request.name || request.email}?`}
      description={`Their contact details, addresses and texts are erased for good. Amounts and stars stay without a name.${companyWarning}`}
      successMessage="Personal data deleted"
      send={api =>
        api.post('/operator/deletion-requests/{deletion_request_id}/process', {
          path: {deletion_request_id: request.id},
        })
      }
    />
  );
}

const COLUMNS: Column<DeletionRequest>[] = [
  {
    title: 'User',
    render: request => (
      <TwoLines caption={request.email ?? `Request ${request.id.slice(0, 8)}`}>
        <strong>
          {request.status === 'done'
            ? 'Deleted user'
            : request.name || 'No name given'}
        </strong>
      </TwoLines>
    ),
  },
  {
    title: 'Role',
    render: request => (request.role ? ROLE_LABELS[request.role] : '–'),
  },
  {title: 'Requested', render: request => formatDate(request.createdAt)},
  {
    title: 'Deadline',
    render: request => (
      <TwoLines caption={describeDeadline(request)}>
        {formatDate(request.deadlineAt)}
      </TwoLines>
    ),
  },
  {title: 'Status', render: request => <StatusTag request={request} />},
];
const ACTION_COLUMN: Column<DeletionRequest> = {
  title: 'Actions',
  align: 'right',
  render: request =>
    request.status === 'pending' && <ProcessButton request={request} />,
};

export function DeletionsPage() {
  const {cursor, getOption} = useFilters();
  const status = getOption('status', OTHER_STATUSES) ?? 'pending';
  const query = useApiQuery('/operator/deletion-requests', {
    query: {cursor, status},
  });
  return (
    <Page
      title="Deletion requests"
      description="A request that is still pending at its deadline is processed automatically.">
      <ChipFilter
        name="status"
        label="Status"
        options={OTHER_STATUSES}
        defaultLabel="Pending"
      />
      <DataTable
        query={query}
        columns={status === 'pending' ? [...COLUMNS, ACTION_COLUMN] : COLUMNS}
        empty={{
          icon: 'checkmark-done-outline',
          tone: 'success',
          title: 'No pending requests',
          description:
            'Requests from the app and the public deletion page appear here.',
        }}
      />
    </Page>
  );
}

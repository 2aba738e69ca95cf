import type {Schemas} from '../../../../src/api/types';
import {getServerTime} from '../../../../src/lib/serverClock';
import {ActionButton} from '../../components/ActionButton';
import {DataTable, TwoLines, type Column} from '../../components/DataTable';
import {ChipFilter} from '../../components/Filters';
import {Page} from '../../components/Page';
import {Tag} from '../../components/Tag';
import {useApiQuery} from '../../hooks/useApiQuery';
import {useFilters} from '../../hooks/useFilters';
import {t} from '../../i18n';
import {formatDate} from '../../lib/format';

type DeletionRequest = Schemas['OperatorDeletionRequest'];

const DAY_MS = 86_400_000;
const OTHER_STATUSES = {done: {label: t('deletions.done')}};
const ROLE_LABELS = {
  rider: t('common.rider'),
  driver: t('common.driver'),
  companyAdmin: t('deletions.companyAdmin'),
};

function describeDeadline({deadlineAt, processedAt}: DeletionRequest): string {
  if (processedAt) {
    return t('deletions.processed', {date: formatDate(processedAt)});
  }
  const dayCount = Math.ceil(
    (Date.parse(deadlineAt) - getServerTime()) / DAY_MS,
  );
  return dayCount > 1
    ? t('deletions.daysLeft', {dayCount})
    : t('deletions.lastDay');
}

function StatusTag({request}: {request: DeletionRequest}) {
  if (request.status === 'done') {
    return <Tag label={t('deletions.done')} tone="success" />;
  }
  return request.hasUnfinishedTrip ? (
    <Tag label={t('deletions.tripUnfinished')} tone="neutral" />
  ) : (
    <Tag label={t('common.pending')} tone="warning" />
  );
}

function ProcessButton({request}: {request: DeletionRequest}) {
  const companyWarning =
    request.role === 'companyAdmin' ? ` ${t('deletions.adminWarning')}` : '';
  return (
    <ActionButton
      label={t('deletions.delete')}
      variant="default"
      icon="trash-outline"
      isDestructive
      disabled={request.hasUnfinishedTrip}
      title={t('deletions.deleteTitle', {name: request.name || request.email})}
      description={t('deletions.deleteDescription') + companyWarning}
      successMessage={t('actions.deletionProcessed')}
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
    title: t('deletions.user'),
    render: request => (
      <TwoLines
        caption={
          request.email ??
          t('deletions.request', {shortId: request.id.slice(0, 8)})
        }>
        <strong>
          {request.status === 'done'
            ? t('common.deletedUser')
            : request.name || t('deletions.noName')}
        </strong>
      </TwoLines>
    ),
  },
  {
    title: t('deletions.role'),
    render: request => (request.role ? ROLE_LABELS[request.role] : '–'),
  },
  {
    title: t('deletions.requested'),
    render: request => formatDate(request.createdAt),
  },
  {
    title: t('deletions.deadline'),
    render: request => (
      <TwoLines caption={describeDeadline(request)}>
        {formatDate(request.deadlineAt)}
      </TwoLines>
    ),
  },
  {
    title: t('common.status'),
    render: request => <StatusTag request={request} />,
  },
];
const ACTION_COLUMN: Column<DeletionRequest> = {
  title: t('common.actions'),
  align: 'right',
  kind: 'actions',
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
    <Page title={t('deletions.title')} description={t('deletions.description')}>
      <ChipFilter
        name="status"
        label={t('common.status')}
        options={OTHER_STATUSES}
        defaultLabel={t('common.pending')}
      />
      <DataTable
        query={query}
        columns={status === 'pending' ? [...COLUMNS, ACTION_COLUMN] : COLUMNS}
        empty={{
          icon: 'checkmark-done-outline',
          tone: 'success',
          title: t('deletions.empty'),
          description: t('deletions.emptyHint'),
        }}
      />
    </Page>
  );
}

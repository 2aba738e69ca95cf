import {Group} from '@mantine/core';
import type {Schemas} from '../../../../src/api/types';
import {ActionButton} from '../../components/ActionButton';
import {DownloadButton} from '../../components/DownloadButton';
import {formatAmount} from '../../lib/format';

export function StatementActions({
  statement,
}: {
  statement: Schemas['OperatorStatement'];
}) {
  const path = {statement_id: statement.id};
  const nextStatus = statement.status === 'paid' ? 'unpaid' : 'paid';
  return (
    <Group gap={6} display="inline-flex" w={{md: 'max-content'}}>
      <ActionButton
        // A refetch that changes the status must close the dialog, not reverse its action.
        key={nextStatus}
        label={`Mark ${nextStatus}`}
        variant="default"
        icon="wallet-outline"
        title={`Mark statement ${statement.number} as ${nextStatus}?`}
        description={`${statement.companyName}, ${formatAmount(statement.totalCents)}. The company sees the change in the app.`}
        successMessage={`Statement marked as ${nextStatus}`}
        send={api =>
          api.post(`/operator/statements/{statement_id}/mark-${nextStatus}`, {
            path,
          })
        }
      />
      {(['pdf', 'csv'] as const).map(format => (
        <DownloadButton
          key={format}
          label={format.toUpperCase()}
          fileName={`kyytitori-${statement.number}.${format}`}
          fetchFile={(api, options) =>
            api.get('/operator/statements/{statement_id}/files/{file_format}', {
              path: {...path, file_format: format},
              ...options,
            })
          }
        />
      ))}
    </Group>
  );
}

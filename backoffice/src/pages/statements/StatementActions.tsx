import {Group} from '@mantine/core';
import type {Schemas} from '../../../../src/api/types';
import {ActionButton} from '../../components/ActionButton';
import {DownloadButton} from '../../components/DownloadButton';
import {t} from '../../i18n';
import {formatAmount} from '../../lib/format';

const TEXT_KEYS = {
  paid: {
    label: 'statements.markPaid.label',
    title: 'statements.markPaid.title',
    success: 'actions.statementMarkedPaid',
  },
  unpaid: {
    label: 'statements.markUnpaid.label',
    title: 'statements.markUnpaid.title',
    success: 'actions.statementMarkedUnpaid',
  },
} as const;

export function StatementActions({
  statement,
}: {
  statement: Schemas['OperatorStatement'];
}) {
  const path = {statement_id: statement.id};
  const nextStatus = statement.status === 'paid' ? 'unpaid' : 'paid';
  const texts = TEXT_KEYS[nextStatus];
  return (
    <Group gap={6} display="inline-flex" w={{md: 'max-content'}}>
      <ActionButton
        // A refetch that changes the status must close the dialog, not reverse its action.
        key={nextStatus}
        label={t(texts.label)}
        variant="default"
        icon="wallet-outline"
        title={t(texts.title, {number: statement.number})}
        description={t('statements.markDescription', {
          company: statement.companyName,
          total: formatAmount(statement.totalCents),
        })}
        successMessage={t(texts.success)}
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

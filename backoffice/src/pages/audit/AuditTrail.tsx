import {Text} from '@mantine/core';
import {History} from '../../components/History';
import {Panel} from '../../components/Panel';
import {QueryView} from '../../components/QueryView';
import {useApiQuery} from '../../hooks/useApiQuery';
import {t} from '../../i18n';
import {AUDIT_ACTIONS} from './auditActions';

/** The latest operator actions on one record. */
export function AuditTrail({targetId}: {targetId: string}) {
  const query = useApiQuery('/operator/audit-entries', {query: {targetId}});
  return (
    <Panel title={t('audit.trail')}>
      <QueryView query={query} skeletonHeights={[40]}>
        {({items}) =>
          items.length === 0 ? (
            <Text c="dimmed">{t('audit.emptyTrail')}</Text>
          ) : (
            <History
              events={items.map(entry => ({
                title: AUDIT_ACTIONS[entry.action].label,
                time: entry.createdAt,
                author: entry.operatorEmail,
                note: entry.reason,
              }))}
            />
          )
        }
      </QueryView>
    </Panel>
  );
}

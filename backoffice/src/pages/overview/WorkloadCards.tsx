import {Group, Paper, SimpleGrid, Text} from '@mantine/core';
import {Link} from 'react-router';
import {IconBadge} from '../../components/Icon';
import {QueryView} from '../../components/QueryView';
import {useApiQuery} from '../../hooks/useApiQuery';
import {t} from '../../i18n';

const CARDS = [
  {
    key: 'pendingCompanyCount',
    label: t('overview.pendingCompanies'),
    icon: 'business-outline',
    to: '/companies?status=pending',
  },
  {
    key: 'openReportCount',
    label: t('overview.openReports'),
    icon: 'flag-outline',
    to: '/reports',
  },
  {
    key: 'pendingDeletionCount',
    label: t('overview.pendingDeletions'),
    icon: 'trash-outline',
    to: '/deletions',
  },
  {
    key: 'overdueStatementCount',
    label: t('overview.overdueStatements'),
    icon: 'receipt-outline',
    to: '/statements?status=overdue',
  },
] as const;

export function WorkloadCards() {
  return (
    <QueryView query={useApiQuery('/operator/workload')} skeletonHeights={[84]}>
      {workload => (
        <SimpleGrid cols={{base: 1, xs: 2, lg: 4}}>
          {CARDS.map(({key, label, icon, to}) => (
            <Paper
              key={key}
              component={Link}
              to={to}
              className="link-card mantine-focus-auto"
              withBorder
              radius="lg"
              p="md">
              <Group wrap="nowrap" gap="sm">
                <IconBadge
                  name={icon}
                  tone={workload[key] > 0 ? 'warning' : 'neutral'}
                />
                <div>
                  <Text fz={22} fw={800} lh={1.2}>
                    {workload[key]}
                  </Text>
                  <Text c="dimmed">{label}</Text>
                </div>
              </Group>
            </Paper>
          ))}
        </SimpleGrid>
      )}
    </QueryView>
  );
}

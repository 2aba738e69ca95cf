import {useTranslation} from 'react-i18next';
import {
  useCurrentStatement,
  useIssuedStatements,
  type Statement,
} from '../../../api/statements';
import {EmptyState} from '../../../components/EmptyState';
import {ListSection} from '../../../components/ListSection';
import {QueryView} from '../../../components/QueryView';
import {Screen} from '../../../components/Screen';
import {Skeleton} from '../../../components/Skeleton';
import {SummaryCard} from '../../../components/SummaryCard';
import {Text} from '../../../components/Text';
import {useFormatter} from '../../../hooks/useFormatter';
import {CompanyHeader} from '../components/CompanyHeader';
import {useCompanyRefresh} from '../hooks/useCompanyRefresh';
import {StatementRow} from './StatementRow';
import {useMonthName} from './useMonthName';

function CurrentMonthCard({statement}: {statement: Statement}) {
  const {t} = useTranslation();
  const {formatAmount} = useFormatter();
  const getMonthName = useMonthName();
  return (
    <SummaryCard>
      <Text color="onFill">
        {t('company.fees.soFar', {month: getMonthName(statement.month)})}
      </Text>
      <Text variant="hero" color="onFill">
        {formatAmount(statement.feeTotalCents)}
      </Text>
      <Text color="onFill">
        {t('company.fees.tripsAndFares', {
          count: statement.tripCount,
          fares: formatAmount(statement.fareTotalCents),
        })}
      </Text>
    </SummaryCard>
  );
}

function StatementList({statements}: {statements: Statement[]}) {
  const {t} = useTranslation();
  if (statements.length === 0) {
    return (
      <EmptyState
        icon="document-text-outline"
        title={t('company.fees.emptyTitle')}
        body={t('company.fees.emptyBody')}
      />
    );
  }
  return (
    <ListSection title={t('company.fees.statements')}>
      {statements.map(statement => (
        <StatementRow key={statement.month} statement={statement} />
      ))}
    </ListSection>
  );
}

export function FeesScreen() {
  const {t} = useTranslation();
  const statementsQuery = useIssuedStatements();
  return (
    <Screen
      header={<CompanyHeader title={t('company.fees.title')} />}
      onRefresh={useCompanyRefresh()}>
      <QueryView query={useCurrentStatement()}>
        {current => (
          <>
            <CurrentMonthCard statement={current} />
            <Text variant="caption" color="secondary">
              {t('company.fees.rule')}
            </Text>
            <QueryView
              query={statementsQuery}
              skeleton={<Skeleton shape="row" />}>
              {statements => <StatementList statements={statements} />}
            </QueryView>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

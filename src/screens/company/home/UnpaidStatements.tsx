import {useTranslation} from 'react-i18next';
import {useIssuedStatements} from '../../../api/statements';
import {ListSection} from '../../../components/ListSection';
import {StatementRow} from '../fees/StatementRow';

/** Renders nothing while every statement is paid. */
export function UnpaidStatements() {
  const {t} = useTranslation();
  const {data: statements = []} = useIssuedStatements();
  const unpaidStatements = statements.filter(({status}) => status === 'issued');
  if (unpaidStatements.length === 0) {
    return null;
  }
  return (
    <ListSection title={t('company.fees.unpaid')}>
      {unpaidStatements.map(statement => (
        <StatementRow key={statement.month} statement={statement} />
      ))}
    </ListSection>
  );
}

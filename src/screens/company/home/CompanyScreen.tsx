import {useTranslation} from 'react-i18next';
import {useCompany} from '../../../api/companies';
import {QueryView} from '../../../components/QueryView';
import {Screen} from '../../../components/Screen';
import {CompanyHeader} from '../components/CompanyHeader';
import {useCompanyRefresh} from '../hooks/useCompanyRefresh';
import {ApprovalNotice} from './ApprovalNotice';
import {CompanyCard} from './CompanyCard';
import {CompanyMenu} from './CompanyMenu';
import {SetupChecklist} from './SetupChecklist';
import {UnpaidStatements} from './UnpaidStatements';

export function CompanyScreen() {
  const {t} = useTranslation();
  return (
    <Screen
      header={<CompanyHeader title={t('company.title')} />}
      onRefresh={useCompanyRefresh()}>
      <QueryView query={useCompany()}>
        {company => (
          <>
            <CompanyCard company={company} />
            <ApprovalNotice company={company} />
            <UnpaidStatements />
            <SetupChecklist company={company} />
            <CompanyMenu company={company} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

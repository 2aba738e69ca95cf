import {useTranslation} from 'react-i18next';
import {useCompany} from '../../api/companies';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {ApprovalNotice} from './components/ApprovalNotice';
import {CompanyCard} from './components/CompanyCard';
import {CompanyHeader} from './components/CompanyHeader';
import {CompanyMenu} from './components/CompanyMenu';
import {SetupChecklist} from './components/SetupChecklist';
import {useCompanyRefresh} from './useCompanyRefresh';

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
            <SetupChecklist company={company} />
            <CompanyMenu company={company} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

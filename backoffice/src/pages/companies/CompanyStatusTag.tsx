import type {Schemas} from '../../../../src/api/types';
import {Tag, type TagProps} from '../../components/Tag';
import {t} from '../../i18n';

export const COMPANY_STATUSES: Record<Schemas['CompanyStatus'], TagProps> = {
  pending: {label: t('common.pending'), tone: 'warning'},
  approved: {label: t('companies.approved'), tone: 'success'},
  suspended: {label: t('companies.suspended'), tone: 'error'},
};

export function CompanyStatusTag({
  company,
}: {
  company: Schemas['CompanyDetail'];
}) {
  return company.status === 'pending' && company.statusReason ? (
    <Tag label={t('actions.companyChangesRequested')} tone="neutral" />
  ) : (
    <Tag {...COMPANY_STATUSES[company.status]} />
  );
}

import type {Schemas} from '../../../../src/api/types';
import {Tag, type TagProps} from '../../components/Tag';

export const COMPANY_STATUSES: Record<Schemas['CompanyStatus'], TagProps> = {
  pending: {label: 'Pending', tone: 'warning'},
  approved: {label: 'Approved', tone: 'success'},
  suspended: {label: 'Suspended', tone: 'error'},
};

export function CompanyStatusTag({
  company,
}: {
  company: Schemas['CompanyDetail'];
}) {
  return company.status === 'pending' && company.statusReason ? (
    <Tag label="Changes requested" tone="neutral" />
  ) : (
    <Tag {...COMPANY_STATUSES[company.status]} />
  );
}

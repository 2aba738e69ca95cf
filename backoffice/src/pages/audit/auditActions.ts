import type {Schemas} from '../../../../src/api/types';

interface AuditAction {
  label: string;
  target: 'company' | 'report' | 'deletion' | 'statement';
}

export const AUDIT_ACTIONS: Record<Schemas['AuditAction'], AuditAction> = {
  companyApproved: {label: 'Company approved', target: 'company'},
  companyChangesRequested: {label: 'Changes requested', target: 'company'},
  companySuspended: {label: 'Company suspended', target: 'company'},
  companyReinstated: {label: 'Company reinstated', target: 'company'},
  reviewHidden: {label: 'Review hidden', target: 'report'},
  tripCompleted: {label: 'Stuck trip completed', target: 'report'},
  tripCancelled: {label: 'Stuck trip cancelled', target: 'report'},
  reportResolved: {label: 'Report resolved', target: 'report'},
  deletionProcessed: {label: 'Personal data deleted', target: 'deletion'},
  statementMarkedPaid: {label: 'Statement marked as paid', target: 'statement'},
  statementMarkedUnpaid: {
    label: 'Statement marked as unpaid',
    target: 'statement',
  },
};

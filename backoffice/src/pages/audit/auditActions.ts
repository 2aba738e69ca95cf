import type {Schemas} from '../../../../src/api/types';
import {t} from '../../i18n';

interface AuditAction {
  label: string;
  target: 'company' | 'report' | 'deletion' | 'statement';
}

export const AUDIT_ACTIONS: Record<Schemas['AuditAction'], AuditAction> = {
  companyApproved: {label: t('actions.companyApproved'), target: 'company'},
  companyChangesRequested: {
    label: t('actions.companyChangesRequested'),
    target: 'company',
  },
  companySuspended: {label: t('actions.companySuspended'), target: 'company'},
  companyReinstated: {label: t('actions.companyReinstated'), target: 'company'},
  reviewHidden: {label: t('actions.reviewHidden'), target: 'report'},
  tripCompleted: {label: t('actions.tripCompleted'), target: 'report'},
  tripCancelled: {label: t('actions.tripCancelled'), target: 'report'},
  reportResolved: {label: t('actions.reportResolved'), target: 'report'},
  deletionProcessed: {
    label: t('actions.deletionProcessed'),
    target: 'deletion',
  },
  statementMarkedPaid: {
    label: t('actions.statementMarkedPaid'),
    target: 'statement',
  },
  statementMarkedUnpaid: {
    label: t('actions.statementMarkedUnpaid'),
    target: 'statement',
  },
};

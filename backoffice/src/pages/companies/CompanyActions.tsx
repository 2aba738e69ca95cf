import type {Schemas} from '../../../../src/api/types';
import {ActionButton} from '../../components/ActionButton';
import {t} from '../../i18n';
import {createNoteField} from '../../lib/actionFields';

export function CompanyActions({
  company,
}: {
  company: Schemas['OperatorCompanyDetail'];
}) {
  const {name} = company;
  const path = {company_id: company.id};

  if (company.status === 'approved') {
    return (
      <ActionButton
        label={t('companies.suspend')}
        variant="default"
        icon="pause-circle-outline"
        isDestructive
        title={t('companies.suspendTitle', {name})}
        description={t('companies.suspendDescription')}
        field={createNoteField(t('companies.reason'))}
        successMessage={t('actions.companySuspended')}
        send={(api, reason) =>
          api.post('/operator/companies/{company_id}/suspend', {
            path,
            body: {reason},
          })
        }
      />
    );
  }

  const isPending = company.status === 'pending';
  const label = isPending ? t('companies.approve') : t('companies.reinstate');
  return (
    <>
      {isPending && (
        <ActionButton
          label={t('companies.requestChanges')}
          variant="default"
          icon="mail-outline"
          title={t('companies.requestChangesTitle', {name})}
          description={t('companies.requestChangesDescription')}
          field={createNoteField(t('companies.requestChangesField'))}
          successMessage={t('actions.companyChangesRequested')}
          send={(api, reason) =>
            api.post('/operator/companies/{company_id}/request-changes', {
              path,
              body: {reason},
            })
          }
        />
      )}
      <ActionButton
        label={label}
        icon="checkmark-circle-outline"
        disabled={company.isBusinessIdTaken || company.billingEmail === null}
        title={t(
          isPending ? 'companies.approveTitle' : 'companies.reinstateTitle',
          {name},
        )}
        description={t('companies.approveDescription')}
        field={createNoteField(
          isPending ? t('companies.message') : t('companies.reason'),
          {
            isOptional: isPending,
          },
        )}
        successMessage={
          isPending
            ? t('actions.companyApproved')
            : t('actions.companyReinstated')
        }
        send={(api, reason) =>
          api.post('/operator/companies/{company_id}/approve', {
            path,
            body: {reason: reason || null},
          })
        }
      />
    </>
  );
}

import type {Schemas} from '../../../../src/api/types';
import {ActionButton} from '../../components/ActionButton';
import {createNoteField} from '../../lib/actionFields';

export function CompanyActions({
  company,
}: {
  company: Schemas['OperatorCompanyDetail'];
}) {
  const path = {company_id: company.id};

  if (company.status === 'approved') {
    return (
      <ActionButton
        label="Suspend"
        variant="default"
        icon="pause-circle-outline"
        isDestructive
        title={`Suspend ${company.name}?`}
        description="Its drivers go unavailable, its offers are withdrawn and its assigned trips are cancelled. The reason is emailed to its admin."
        field={createNoteField('Reason')}
        successMessage="Company suspended"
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
  const label = isPending ? 'Approve' : 'Reinstate';
  return (
    <>
      {isPending && (
        <ActionButton
          label="Request changes"
          variant="default"
          icon="mail-outline"
          title={`Ask ${company.name} for changes?`}
          description="Your message is emailed to its admin. The company returns to your queue when it updates its details."
          field={createNoteField('What is missing or wrong')}
          successMessage="Changes requested"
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
        title={`${label} ${company.name}?`}
        description="Its drivers can go available and send offers at once. Its admin is told by email."
        field={createNoteField(isPending ? 'Message' : 'Reason', {
          isOptional: isPending,
        })}
        successMessage={isPending ? 'Company approved' : 'Company reinstated'}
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

import {useTranslation} from 'react-i18next';
import type {Company} from '../../../api/companies';
import {Notice} from '../../../components/Notice';

export function ApprovalNotice({company}: {company: Company}) {
  const {t} = useTranslation();
  const {status, statusReason} = company;
  if (status === 'approved') {
    return null;
  }
  const state =
    status === 'pending' && statusReason ? 'changesRequested' : status;
  const explanation = t(`company.approval.${state}.body`);
  return (
    <Notice
      tone={status === 'suspended' ? 'error' : 'warning'}
      icon={state === 'pending' ? 'time-outline' : 'alert-circle-outline'}
      title={t(`company.approval.${state}.title`)}
      message={statusReason ? `${statusReason}\n${explanation}` : explanation}
    />
  );
}

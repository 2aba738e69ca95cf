import {useTranslation} from 'react-i18next';
import type {OpenedRequest} from '../../../api/requests';
import {useToast} from '../../../context/ToastContext';
import {useOpenAboveTabs} from './useOpenAboveTabs';

/** Returns a function that shows a request's offers, and says so when an earlier one was still open. */
export function useOpenOffers(): (result: OpenedRequest) => void {
  const {t} = useTranslation();
  const showToast = useToast();
  const openAboveTabs = useOpenAboveTabs();
  return ({request, isNew}) => {
    if (!isNew) {
      showToast(t('errors.open_request_exists'));
    }
    openAboveTabs('Offers', {requestId: request.id});
  };
}

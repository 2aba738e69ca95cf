import {useTranslation} from 'react-i18next';
import {useStartCall} from '../api/trips';
import {useServices} from '../context/ServicesContext';
import {useToast} from '../context/ToastContext';
import {useErrorMessage} from './useErrorMessage';

/** Calls the other party of a trip through the masked relay number. */
export function useRelayCall(tripId: string): {
  startCall: () => void;
  isPending: boolean;
} {
  const {t} = useTranslation();
  const {system} = useServices();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const call = useStartCall(tripId);

  function startCall(): void {
    call.mutate(undefined, {
      // Each comma is a dialling pause before the access code.
      onSuccess: ({phoneNumber, accessCode}) =>
        system
          .openUrl(`tel:${phoneNumber},,${accessCode}`)
          .catch(() => showToast(t('errors.calling_unavailable'), 'error')),
      onError: error => showToast(getErrorMessage(error), 'error'),
    });
  }

  return {startCall, isPending: call.isPending};
}

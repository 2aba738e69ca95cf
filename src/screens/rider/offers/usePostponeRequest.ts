import {useMutation} from '@tanstack/react-query';
import {
  useCancelRequest,
  useCreateRequest,
  type RiderRequest,
} from '../../../api/requests';
import {useToast} from '../../../context/ToastContext';
import {useErrorMessage} from '../../../hooks/useErrorMessage';
import {
  buildDraftFromRequest,
  buildRequestBody,
} from '../../../lib/requestDraft';
import {getServerTime} from '../../../lib/serverClock';
import {useOpenDraft} from '../RequestDraftContext';
import {useOpenOffers} from '../hooks/useOpenOffers';

/**
 * Replaces `request` with a copy at a later pickup time. A failed cancellation is the mutation's
 * error. A failed creation opens the copy in the request form, because `request` is then closed.
 */
export function usePostponeRequest(request: RiderRequest) {
  const cancellation = useCancelRequest(request.id);
  const creation = useCreateRequest();
  const openOffers = useOpenOffers();
  const openDraft = useOpenDraft();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();

  return useMutation({
    mutationFn: async (pickupTime: string) => {
      const draft = {
        ...buildDraftFromRequest(request, getServerTime()),
        pickupTime,
      };
      await cancellation.mutateAsync();
      try {
        openOffers(await creation.mutateAsync(buildRequestBody(draft)));
      } catch (error) {
        showToast(getErrorMessage(error), 'error');
        openDraft(draft);
      }
    },
  });
}

export type Postponement = ReturnType<typeof usePostponeRequest>;

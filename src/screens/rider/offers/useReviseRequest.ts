import {useCancelRequest, type RiderRequest} from '../../../api/requests';
import {
  buildDraftFromRequest,
  type RequestDraft,
} from '../../../lib/requestDraft';
import {getServerTime} from '../../../lib/serverClock';
import {useOpenDraft} from '../RequestDraftContext';

/** Cancels `request` and returns to Home with it in the form, so that nothing is typed twice. */
export function useReviseRequest(request: RiderRequest) {
  const cancellation = useCancelRequest(request.id);
  const openDraft = useOpenDraft();

  function reviseRequest(changes?: Partial<RequestDraft>): void {
    // The caller unmounts when the request closes, and `mutate` would then skip its callback.
    cancellation.mutateAsync().then(
      () =>
        openDraft({
          ...buildDraftFromRequest(request, getServerTime()),
          ...changes,
        }),
      // The caller shows `error`.
      () => {},
    );
  }

  return {
    reviseRequest,
    isPending: cancellation.isPending,
    error: cancellation.error,
  };
}

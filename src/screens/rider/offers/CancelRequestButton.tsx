import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useCancelRequest, type RiderRequest} from '../../../api/requests';
import {Button} from '../../../components/Button';
import {Dialog} from '../../../components/Dialog';
import {ErrorNotice} from '../../../components/Notice';
import {buildDraftFromRequest} from '../../../lib/requestDraft';
import {getServerTime} from '../../../lib/serverClock';
import {useOpenDraft} from '../RequestDraftContext';

/** Cancels `request` and returns to Home with it in the form, so that nothing is typed twice. */
export function CancelRequestButton({request}: {request: RiderRequest}) {
  const {t} = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const cancellation = useCancelRequest(request.id);
  const openDraft = useOpenDraft();

  function cancelRequest(): void {
    // This component unmounts when the request closes, and `mutate` would then skip its callback.
    cancellation.mutateAsync().then(
      () => openDraft(buildDraftFromRequest(request, getServerTime())),
      // The dialog shows `cancellation.error`.
      () => {},
    );
  }

  return (
    <>
      <Button
        variant="dangerLink"
        label={t('rider.offers.cancel.button')}
        onPress={() => {
          cancellation.reset();
          setIsConfirming(true);
        }}
      />
      <Dialog
        isVisible={isConfirming}
        icon="close-circle-outline"
        tone="error"
        title={t('rider.offers.cancel.title')}
        body={t('rider.offers.cancel.body')}
        action={{
          label: t('rider.offers.cancel.confirm'),
          isLoading: cancellation.isPending,
          onPress: cancelRequest,
        }}
        closeLabel={t('rider.offers.cancel.keep')}
        onClose={() => setIsConfirming(false)}>
        <ErrorNotice error={cancellation.error} />
      </Dialog>
    </>
  );
}

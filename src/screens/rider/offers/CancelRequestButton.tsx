import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {RiderRequest} from '../../../api/requests';
import {Button} from '../../../components/Button';
import {Dialog} from '../../../components/Dialog';
import {ErrorNotice} from '../../../components/Notice';
import {useReviseRequest} from './useReviseRequest';

export function CancelRequestButton({request}: {request: RiderRequest}) {
  const {t} = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const {reviseRequest, isPending, error} = useReviseRequest(request);
  return (
    <>
      <Button
        variant="dangerLink"
        label={t('rider.offers.cancel.button')}
        onPress={() => setIsConfirming(true)}
      />
      <Dialog
        isVisible={isConfirming}
        icon="close-circle-outline"
        tone="error"
        title={t('rider.offers.cancel.title')}
        body={t('rider.offers.cancel.body')}
        action={{
          label: t('rider.offers.cancel.confirm'),
          isLoading: isPending,
          onPress: () => reviseRequest(),
        }}
        closeLabel={t('rider.offers.cancel.keep')}
        onClose={() => setIsConfirming(false)}>
        <ErrorNotice error={error} />
      </Dialog>
    </>
  );
}

import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import type {Place} from '../../../api/places';
import {useCreateRequest} from '../../../api/requests';
import {Button} from '../../../components/Button';
import {ErrorNotice} from '../../../components/Notice';
import {buildRequestBody, EMPTY_DRAFT} from '../../../lib/requestDraft';
import {useIsOnline} from '../../../socket/SocketProvider';
import {useDraftForm} from '../RequestDraftContext';
import {useOpenOffers} from '../hooks/useOpenOffers';

interface RequestButtonProps {
  pickup: Place | null;
  drop: Place | null;
}

/** Sends the request form, or opens the search for the stop that it lacks. */
export function RequestButton({pickup, drop}: RequestButtonProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const form = useDraftForm();
  const openOffers = useOpenOffers();
  const {mutate, reset, error, isPending} = useCreateRequest();

  // A refusal describes the form as it was sent.
  useEffect(() => {
    if (error) {
      return form.subscribe({formState: {values: true}, callback: reset});
    }
  }, [form, error, reset]);

  function sendRequest(): void {
    if (!pickup || !drop) {
      navigation.navigate('StopSearch', {stop: pickup ? 'drop' : 'pickup'});
      return;
    }
    mutate(buildRequestBody({...form.getValues(), pickup, drop}), {
      onSuccess: result => {
        openOffers(result);
        if (result.isNew) {
          form.reset(EMPTY_DRAFT);
        }
      },
    });
  }

  return (
    <>
      <ErrorNotice error={error} onRetry={sendRequest} />
      <Button
        label={t('rider.home.requestOffers')}
        trailingIcon="arrow-forward"
        disabled={!isOnline}
        isLoading={isPending}
        onPress={sendRequest}
      />
    </>
  );
}

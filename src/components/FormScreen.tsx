import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {
  useEffect,
  useEffectEvent,
  useState,
  type PropsWithChildren,
} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../context/ServicesContext';
import {useToast} from '../context/ToastContext';
import type {FormSubmission} from '../hooks/useFormSubmit';
import {Button} from './Button';
import {Dialog} from './Dialog';
import {Header} from './Header';
import {ErrorNotice} from './Notice';
import {Screen} from './Screen';

interface FormScreenProps extends PropsWithChildren {
  title: string;
  submission: FormSubmission;
  submitLabel?: string;
  successMessage?: string;
  /** The write changes the user's role, which replaces the whole navigator. */
  isReplacedOnSuccess?: boolean;
}

/** A stack screen that closes after a save, and asks before it discards typed input. */
export function FormScreen({
  title,
  submission,
  submitLabel,
  successMessage,
  isReplacedOnSuccess,
  children,
}: FormScreenProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {haptics} = useServices();
  const showToast = useToast();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const {submit, error, isDirty, isPending, isSuccess} = submission;

  usePreventRemove(isDirty && !isSuccess, ({data}) =>
    setBlockedAction(data.action),
  );

  const closeAfterSave = useEffectEvent(() => {
    haptics.trigger('success');
    showToast(successMessage ?? t('account.form.saved'), 'success');
    navigation.goBack();
  });
  useEffect(() => {
    if (isSuccess && !isReplacedOnSuccess) {
      closeAfterSave();
    }
  }, [isSuccess, isReplacedOnSuccess]);

  function discardInput(): void {
    setBlockedAction(undefined);
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  }

  return (
    <Screen
      header={<Header title={title} />}
      footer={
        <>
          <ErrorNotice error={error} onRetry={submit} />
          <Button
            label={submitLabel ?? t('common.save')}
            isLoading={isPending}
            onPress={submit}
          />
        </>
      }>
      {children}
      <Dialog
        isVisible={blockedAction !== undefined}
        icon="create-outline"
        tone="error"
        title={t('account.form.discardTitle')}
        body={t('account.form.discardBody')}
        action={{label: t('account.form.discard'), onPress: discardInput}}
        closeLabel={t('account.form.keepEditing')}
        onClose={() => setBlockedAction(undefined)}
      />
    </Screen>
  );
}

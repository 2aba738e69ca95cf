import {useTranslation} from 'react-i18next';
import type {LocationAccessDialogProps} from '../hooks/useLocationAccess';
import {Dialog} from './Dialog';
import {Text} from './Text';

/** Explains why location is needed before the system prompt, and how to grant it afterwards. */
export function LocationAccessDialog({
  isVisible,
  purpose,
  state,
  onConfirm,
  onClose,
}: LocationAccessDialogProps) {
  const {t} = useTranslation();
  const canPrompt = state === 'requestable' || state === 'denied';
  return (
    <Dialog
      isVisible={isVisible}
      icon="location-outline"
      tone={state === 'requestable' ? 'accent' : 'warning'}
      title={t(`permissions.location.title.${state}`)}
      body={t(`permissions.location.purpose.${purpose}`)}
      action={{
        label: t(canPrompt ? 'permissions.continue' : 'permissions.settings'),
        onPress: onConfirm,
      }}
      closeLabel={t('permissions.notNow')}
      onClose={onClose}>
      {state !== 'requestable' && (
        <Text variant="label" align="center">
          {t(`permissions.location.remedy.${state}`)}
        </Text>
      )}
    </Dialog>
  );
}

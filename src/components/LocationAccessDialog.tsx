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
      action={{
        label: t(canPrompt ? 'permissions.continue' : 'permissions.settings'),
        onPress: onConfirm,
      }}
      closeLabel={t('permissions.notNow')}
      onClose={onClose}>
      {state !== 'requestable' && (
        <Text variant="label" align="center" maxFontSizeMultiplier={1.5}>
          {t(`permissions.location.remedy.${state}`)}
        </Text>
      )}
      <Text color="secondary" align="center" maxFontSizeMultiplier={1.5}>
        {t(`permissions.location.purpose.${purpose}`)}
      </Text>
    </Dialog>
  );
}

import {useTranslation} from 'react-i18next';
import {useMe} from '../api/me';
import {useNotificationPermission} from '../hooks/useNotificationPermission';
import {Notice} from './Notice';

/** Explains notifications before the system prompt. Renders nothing once the user has answered. */
export function NotificationPrompt() {
  const {t} = useTranslation();
  const {isDriver} = useMe();
  const {permission, requestPermission} = useNotificationPermission();
  if (permission !== 'requestable') {
    return null;
  }
  return (
    <Notice
      icon="notifications-outline"
      message={t(
        isDriver ? 'notifications.prompt.driver' : 'notifications.prompt.rider',
      )}
      action={{
        label: t('notifications.prompt.action'),
        onPress: requestPermission,
      }}
    />
  );
}

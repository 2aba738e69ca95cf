import {useIsFocused} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {useIsOnline} from '../socket/SocketProvider';
import {StatusPill} from './StatusPill';

export function ConnectionBanner() {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const message = isFocused && !isOnline ? t('common.offline') : undefined;
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <StatusPill
      message={message}
      icon="cloud-offline-outline"
      fill="errorFill"
    />
  );
}

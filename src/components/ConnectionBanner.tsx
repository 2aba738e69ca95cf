import {useIsFocused} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useIsOnline} from '../socket/SocketProvider';
import {StatusPill} from './StatusPill';

export function ConnectionBanner() {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  if (isOnline || !isFocused) {
    return null;
  }
  return (
    <StatusPill
      message={t('common.offline')}
      icon="cloud-offline-outline"
      fill="errorFill"
    />
  );
}

import {useTranslation} from 'react-i18next';
import {TabHeader} from '../../components/Header';
import {Screen} from '../../components/Screen';

export function ProfileScreen() {
  const {t} = useTranslation();
  return <Screen header={<TabHeader title={t('common.tabs.Profile')} />} />;
}

import {useTranslation} from 'react-i18next';
import {Header} from '../../../components/Header';
import {Screen} from '../../../components/Screen';
import {DataSection} from './DataSection';

/** The data rights of a user who has no role, and therefore no Profile tab. */
export function PersonalDataScreen() {
  const {t} = useTranslation();
  return (
    <Screen header={<Header title={t('account.data.title')} />}>
      <DataSection />
    </Screen>
  );
}

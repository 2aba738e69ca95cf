import {useTranslation} from 'react-i18next';
import {useMe} from '../../../api/me';
import {Notice} from '../../../components/Notice';

/** Warns a rider that an account has one role. */
export function RoleChangeNotice() {
  const {t} = useTranslation();
  if (useMe().role !== 'rider') {
    return null;
  }
  return <Notice tone="warning" message={t('account.role.changeWarning')} />;
}

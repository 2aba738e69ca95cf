import {useEffect} from 'react';
import {useTokenRenewal} from '../../api/auth';
import {useMeQuery} from '../../api/me';
import {useLanguage} from '../../context/LanguageContext';
import {useServices} from '../../context/ServicesContext';
import {useSession} from '../../context/SessionContext';

/** Keeps the phone's token, language and notifications in step with the account. */
export function useAccountSync(): void {
  const {notifications, crashReports} = useServices();
  const {isSignedIn} = useSession();
  const {setLanguage} = useLanguage();
  const accountLanguage = useMeQuery().data?.language;
  useTokenRenewal();

  useEffect(() => {
    if (isSignedIn && accountLanguage) {
      setLanguage(accountLanguage);
    }
  }, [isSignedIn, accountLanguage, setLanguage]);

  useEffect(() => {
    if (!isSignedIn) {
      notifications.cancelAll().catch(crashReports.recordError);
    }
  }, [isSignedIn, notifications, crashReports]);
}

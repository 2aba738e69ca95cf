import type {i18n as I18n} from 'i18next';
import {useCallback, useEffect, useState, type PropsWithChildren} from 'react';
import {I18nextProvider, useTranslation} from 'react-i18next';
import {createI18n, type Language} from '../i18n';
import {useServices} from './ServicesContext';

const LANGUAGE_KEY = 'language';

/** Starts in the language last used on this phone, or else in the phone's own. */
export function LanguageProvider({children}: PropsWithChildren) {
  const {storage, system} = useServices();
  const [i18n, setI18n] = useState<I18n>();

  useEffect(() => {
    void storage
      .getItem(LANGUAGE_KEY)
      .catch(() => null)
      .then(stored =>
        setI18n(createI18n(stored ? [stored] : system.getLanguageCodes())),
      );
  }, [storage, system]);

  return i18n && <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}

export function useLanguage(): {
  language: Language;
  setLanguage: (language: Language) => void;
} {
  const {storage} = useServices();
  const {i18n} = useTranslation();
  const {changeLanguage} = i18n;
  const setLanguage = useCallback(
    (language: Language) => {
      void changeLanguage(language);
      void storage.setItem(LANGUAGE_KEY, language);
    },
    [changeLanguage, storage],
  );
  return {language: i18n.language as Language, setLanguage};
}

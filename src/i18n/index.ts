import 'intl-pluralrules';
import {createInstance, type i18n} from 'i18next';
import type {Schemas} from '../api/types';
import {en} from './en';
import {fi} from './fi';
import {sv} from './sv';

export type Language = Schemas['Language'];

export const LANGUAGE_NAMES: Record<Language, string> = {
  fi: 'Suomi',
  sv: 'Svenska',
  en: 'English',
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

/** Starts in the first supported language of `languageCodes`, or in English. */
export function createI18n(languageCodes: string[]): i18n {
  const instance = createInstance({
    lng: languageCodes.find(code => code in LANGUAGE_NAMES) ?? 'en',
    fallbackLng: 'en',
    resources: {
      en: {translation: en},
      fi: {translation: fi},
      sv: {translation: sv},
    },
    initAsync: false,
    // React renders strings as text, so escaping would show entities.
    interpolation: {escapeValue: false},
  });
  void instance.init();
  return instance;
}

/** The language is fixed while the page is loaded, so module constants can hold translations. */
import {createInstance} from 'i18next';
import type {Schemas} from '../../../src/api/types';
import en from './en.json';
import fi from './fi.json';
import sv from './sv.json';

type Language = Schemas['Language'];

const STORAGE_KEY = 'language';

// The type makes a missing key a compile error.
const RESOURCES: Record<Language, {translation: typeof en}> = {
  fi: {translation: fi},
  sv: {translation: sv},
  en: {translation: en},
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

function isLanguage(code: string | null): code is Language {
  return code !== null && Object.hasOwn(RESOURCES, code);
}

/** The operator's choice, then the browser's first supported language, then English. */
export const language =
  [
    localStorage.getItem(STORAGE_KEY),
    ...navigator.languages.map(tag => new Intl.Locale(tag).language),
  ].find(isLanguage) ?? 'en';

export function switchLanguage(code: string): void {
  localStorage.setItem(STORAGE_KEY, code);
  window.location.reload();
}

const i18n = createInstance({
  lng: language,
  resources: RESOURCES,
  initAsync: false,
  // React renders strings as text, so escaping would show entities.
  interpolation: {escapeValue: false},
});
void i18n.init();

export const {t} = i18n;

import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import {createFormatter, type Formatter} from '../lib/format';

// Intl.NumberFormat is slow to construct on Hermes, so components share one per language.
const formatters = new Map<string, Formatter>();

function getFormatter(language: string, t: TFunction): Formatter {
  const formatter = formatters.get(language) ?? createFormatter(language, t);
  formatters.set(language, formatter);
  return formatter;
}

export function useFormatter(): Formatter {
  const {i18n} = useTranslation();
  return getFormatter(i18n.language, i18n.getFixedT(i18n.language));
}

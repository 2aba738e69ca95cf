import {language, t} from '../i18n';

const LOCALE = {fi: 'fi-FI', sv: 'sv-FI', en: 'en-GB'}[language];
const TIME_ZONE = 'Europe/Helsinki';

function createDateFormatter(options: Intl.DateTimeFormatOptions) {
  const formatter = new Intl.DateTimeFormat(LOCALE, {
    ...options,
    timeZone: TIME_ZONE,
  });
  return (instant: string) => formatter.format(new Date(instant));
}

export const formatDate = createDateFormatter({dateStyle: 'medium'});
const formatTime = createDateFormatter({timeStyle: 'short'});
export const formatDay = createDateFormatter({day: 'numeric', month: 'short'});
export const formatMonth = createDateFormatter({
  month: 'long',
  year: 'numeric',
});
export const formatCount = new Intl.NumberFormat(LOCALE).format;

export function formatDateTime(instant: string): string {
  return t('common.dateTime', {
    date: formatDate(instant),
    time: formatTime(instant),
  });
}

export function formatPercent(percent: number): string {
  return (percent / 100).toLocaleString(LOCALE, {style: 'percent'});
}

export function formatAmount(cents: number, fractionDigits = 2): string {
  return (cents / 100).toLocaleString(LOCALE, {
    style: 'currency',
    currency: 'EUR',
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  });
}

/** A data deletion leaves the name empty. */
export function formatUserName(name: string): string {
  return name || t('common.deletedUser');
}

const LOCALE = 'en-GB';
const TIME_ZONE = 'Europe/Helsinki';

function createDateFormatter(options: Intl.DateTimeFormatOptions) {
  const formatter = new Intl.DateTimeFormat(LOCALE, {
    ...options,
    timeZone: TIME_ZONE,
  });
  return (instant: string) => formatter.format(new Date(instant));
}

export const formatDate = createDateFormatter({dateStyle: 'medium'});
export const formatDateTime = createDateFormatter({
  dateStyle: 'medium',
  timeStyle: 'short',
});
export const formatDay = createDateFormatter({day: 'numeric', month: 'short'});
export const formatMonth = createDateFormatter({
  month: 'long',
  year: 'numeric',
});
export const formatCount = new Intl.NumberFormat(LOCALE).format;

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
  return name || 'Deleted user';
}

import type {TFunction} from 'i18next';
import type {MomentInput} from 'moment';
import 'moment/locale/fi';
import 'moment/locale/sv';
import {convertToHelsinki, isPhoneInHelsinkiTime} from './helsinkiTime';
import {getServerTime} from './serverClock';

const NUMBER_LOCALES: Record<string, string> = {
  fi: 'fi-FI',
  sv: 'sv-FI',
  en: 'en-IE',
};

export type Formatter = ReturnType<typeof createFormatter>;

/** Formats by language. Dates and times are in Europe/Helsinki. */
export function createFormatter(language: string, t: TFunction) {
  const locale = NUMBER_LOCALES[language];
  const currency = {style: 'currency', currency: 'EUR'} as const;
  const wholeEuros = new Intl.NumberFormat(locale, {
    ...currency,
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  });
  const eurosAndCents = new Intl.NumberFormat(locale, currency);
  const oneDecimal = new Intl.NumberFormat(locale, {
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  });

  function formatPattern(instant: MomentInput, pattern: string): string {
    return convertToHelsinki(instant).locale(language).format(pattern);
  }

  function formatTime(instant: MomentInput): string {
    return formatPattern(instant, 'HH:mm');
  }

  /** "Today", "Tomorrow" or "Fri 15 Jan". */
  function formatDay(instant: MomentInput): string {
    const today = convertToHelsinki(getServerTime()).startOf('day');
    const dayOffset = convertToHelsinki(instant)
      .startOf('day')
      .diff(today, 'days');
    const relativeDays: Record<number, string> = {
      [-1]: t('common.time.yesterday'),
      0: t('common.time.today'),
      1: t('common.time.tomorrow'),
    };
    return (
      relativeDays[dayOffset] ??
      formatPattern(instant, t('common.time.dayPattern'))
    );
  }

  /** "Tomorrow 04:30", labelled when the phone is in another time zone. */
  function formatDayAndTime(instant: MomentInput): string {
    const time = t('common.time.dayAndTime', {
      day: formatDay(instant),
      time: formatTime(instant),
    });
    return isPhoneInHelsinkiTime(instant)
      ? time
      : t('common.time.inFinland', {time});
  }

  /** "45 min", "1 h" or "1 h 5 min". */
  function formatDuration(totalMinutes: number): string {
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    if (hours === 0) {
      return t('common.time.minutes', {minutes});
    }
    return minutes === 0
      ? t('common.time.hours', {hours})
      : t('common.time.hoursAndMinutes', {hours, minutes});
  }

  /** "€40" or "€48.50". */
  function formatPrice(cents: number): string {
    return (cents % 100 === 0 ? wholeEuros : eurosAndCents).format(cents / 100);
  }

  return {
    formatPattern,
    formatTime,
    formatDay,
    formatDayAndTime,
    formatDate: (instant: MomentInput) =>
      formatPattern(instant, t('common.time.datePattern')),
    formatPickupTime: (pickupTime: string | null) =>
      pickupTime ? formatDayAndTime(pickupTime) : t('common.time.now'),
    formatDuration,
    formatPrice,
    /** "€30–€35" or "30–35 €". */
    formatPriceRange: (lowCents: number, highCents: number) =>
      lowCents === highCents
        ? formatPrice(lowCents)
        : `${formatPrice(lowCents).replace(/\s€$/, '')}–${formatPrice(highCents)}`,
    /** Always with cents, for sums and fees. */
    formatAmount: (cents: number) => eurosAndCents.format(cents / 100),
    /** The text of a price input: "40" or "48,50". */
    formatPriceInput: (cents: number) =>
      cents % 100 === 0
        ? String(cents / 100)
        : (cents / 100).toFixed(2).replace('.', language === 'en' ? '.' : ','),
    formatDecimal: (value: number) => oneDecimal.format(value),
    /** "4.8", or "New" for a driver with no ratings. */
    formatRating: (ratingAvg: number | null) =>
      ratingAvg === null
        ? t('common.rating.new')
        : oneDecimal.format(ratingAvg),
  };
}

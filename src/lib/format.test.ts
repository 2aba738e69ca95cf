import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';
import {createI18n} from '../i18n';
import {createFormatter} from './format';
import {parsePrice} from './price';

function getFormatter(language = 'en') {
  return createFormatter(language, createI18n([language]).t);
}

afterEach(() => moment.tz.setDefault());

test.each([
  ['en', '€45.50'],
  ['fi', '45,50\u00a0€'],
  ['sv', '45,50\u00a0€'],
])('formats a price in %s as %s', (language, expected) => {
  expect(getFormatter(language).formatPrice(4550)).toBe(expected);
});

test('omits the cents of a whole price', () => {
  expect(getFormatter().formatPrice(4000)).toBe('€40');
});

test('keeps the cents of a whole amount', () => {
  expect(getFormatter().formatAmount(128_400)).toBe('€1,284.00');
});

test.each(['en', 'fi', 'sv'])(
  'writes input in %s that parses back',
  language => {
    const text = getFormatter(language).formatPriceInput(99_905);

    expect(parsePrice(text)).toEqual({cents: 99_905});
  },
);

test.each([
  ['winter', '2027-01-15T21:30:00Z', '23:30'],
  ['summer', '2027-03-28T01:30:00Z', '04:30'],
])('formats a %s time in Helsinki, in 24 hours', (_, instant, expected) => {
  expect(getFormatter().formatTime(instant)).toBe(expected);
});

test.each([
  ['2027-01-14T21:59:00Z', 'Yesterday'],
  ['2027-01-15T21:59:00Z', 'Today'],
  ['2027-01-15T22:00:00Z', 'Tomorrow'],
  ['2027-01-18T10:00:00Z', 'Mon 18 Jan'],
])('names the Helsinki day of %s as %s', (instant, expected) => {
  expect(getFormatter().formatDay(instant)).toBe(expected);
});

test.each([
  ['Europe/Helsinki', 'Tomorrow 04:30'],
  ['Europe/Stockholm', 'Tomorrow 04:30 Finnish time'],
])('shows a pickup on a phone in %s as %s', (zone, expected) => {
  moment.tz.setDefault(zone);

  expect(getFormatter().formatPickupTime('2027-01-16T02:30:00Z')).toBe(
    expected,
  );
});

test.each([
  ['fi', 'ma 18.1. klo\u00a006:58'],
  ['sv', 'mån 18.1 kl.\u00a006:58'],
])('separates the date from the time in %s', (language, expected) => {
  moment.tz.setDefault('Europe/Helsinki');

  expect(getFormatter(language).formatDayAndTime('2027-01-18T04:58:00Z')).toBe(
    expected,
  );
});

test.each([
  [59, '59 min'],
  [60, '1 h'],
  [125, '2 h 5 min'],
])('formats %d minutes as %s', (minutes, expected) => {
  expect(getFormatter().formatDuration(minutes)).toBe(expected);
});

test.each([
  ['en', '€30–€35'],
  ['fi', '30–35\u00a0€'],
  ['sv', '30–35\u00a0€'],
])('formats a price range in %s as %s', (language, expected) => {
  expect(getFormatter(language).formatPriceRange(3000, 3500)).toBe(expected);
});

test('keeps a date without a time on a phone east of Helsinki', () => {
  moment.tz.setDefault('Asia/Tokyo');

  expect(getFormatter().formatPattern('2027-01-03', 'D.M.')).toBe('3.1.');
});

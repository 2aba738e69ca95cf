import {
  convertToWallTime,
  findInstants,
  findLeadTimeError,
  listBookableDays,
  suggestPickupTime,
} from './pickupTime';

const NOW = Date.parse('2027-01-15T10:00:00Z');

function listDays(now: string) {
  return listBookableDays(Date.parse(now)).map(
    day => convertToWallTime(day).day,
  );
}

test.each([
  ['in winter', '2027-01-20', '04:30', ['2027-01-20T02:30:00.000Z']],
  [
    'after the clocks move forward',
    '2027-03-28',
    '04:30',
    ['2027-03-28T01:30:00.000Z'],
  ],
  ['in the skipped hour', '2027-03-28', '03:30', []],
  [
    'in the repeated hour',
    '2027-10-31',
    '03:30',
    ['2027-10-31T00:30:00.000Z', '2027-10-31T01:30:00.000Z'],
  ],
  ['that is empty', '2027-01-20', '', []],
])('finds the instants of a Helsinki time %s', (_, day, time, expected) => {
  expect(findInstants({day, time})).toEqual(expected);
});

test.each([
  [39, 'pickup_too_soon'],
  [40, undefined],
  [168 * 60, undefined],
  [168 * 60 + 1, 'pickup_too_late'],
])('a pickup %i minutes ahead has the error %s', (minutes, expected) => {
  const pickupTime = new Date(NOW + minutes * 60_000).toISOString();

  expect(findLeadTimeError(pickupTime, NOW)).toBe(expected);
});

test('lists today and the seven days after it', () => {
  const days = listDays('2027-03-24T10:00:00Z');

  expect([days[0], days.at(-1), days.length]).toEqual([
    '2027-03-24',
    '2027-03-31',
    8,
  ]);
});

test('omits today when its last bookable time has passed', () => {
  expect(listDays('2027-01-15T21:30:00Z')[0]).toBe('2027-01-16');
});

test('suggests the first quarter hour that is an hour away', () => {
  expect(suggestPickupTime(NOW + 60_000)).toBe('2027-01-15T11:15:00.000Z');
});

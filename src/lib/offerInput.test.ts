import {getEtaOptions, parseEta, stepPrice} from './offerInput';

test.each([
  ['1', 1],
  ['180', 180],
  [' 8 min', 8],
  ['0', undefined],
  ['181', undefined],
  ['7,5', undefined],
  ['', undefined],
])('parses the ETA %j as %s', (text, expected) => {
  expect(parseEta(text)).toBe(expected);
});

test.each([
  [5, [5, 8, 12]],
  [26, [26, 30, 45]],
  [180, [180]],
])('a suggestion of %i minutes gives the options %j', (minutes, expected) => {
  expect(getEtaOptions(minutes)).toEqual(expected);
});

test.each([
  [4000, 1, 4100],
  [4050, 1, 4100],
  [4050, -1, 4000],
  [0, 1, 500],
  [4500, 1, 4550],
])('steps %i cents by %i euro to %i cents', (cents, direction, expected) => {
  expect(stepPrice(cents, direction, {min: 500, max: 4550})).toBe(expected);
});

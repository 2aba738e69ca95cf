import {parsePrice} from './price';

test.each([
  ['45', 4500],
  ['45,5', 4550],
  ['45, 50', 4550],
  ['45.50', 4550],
  ['45,50 €', 4550],
  ['€45', 4500],
  ['45 EUR', 4500],
  ['45e', 4500],
  ['45 euroa', 4500],
  ['45,-', 4500],
  ['45,', 4500],
  ['19,99', 1999],
  ['1 000', 100_000],
  ['1\u00a0000,00\u00a0€', 100_000],
])('reads %s as %d cents', (text, cents) => {
  expect(parsePrice(text)).toEqual({cents});
});

test.each([
  [' ', 'empty'],
  ['abc', 'notANumber'],
  ['-5', 'notANumber'],
  ['5 50', 'notANumber'],
  ['1e3', 'notANumber'],
  ['1.000,50', 'notANumber'],
  ['45,505', 'tooManyDecimals'],
  ['1,000', 'tooManyDecimals'],
])('refuses "%s" as %s', (text, error) => {
  expect(parsePrice(text)).toEqual({error});
});

import {splitByMatch} from './highlight';

function getMatches(text: string, query: string) {
  return splitByMatch(text, query)
    .filter(segment => segment.isMatch)
    .map(segment => segment.text);
}

test('marks a prefix whatever its case and diacritics', () => {
  expect(getMatches('Hämeenkatu 1', 'HAMEEN')).toEqual(['Hämeen']);
});

test('marks words in any order', () => {
  expect(getMatches('Helsinki Airport', 'air, hel')).toEqual(['Hel', 'Air']);
});

test('reads regular expression characters as text', () => {
  expect(getMatches('Kamppi (M)', '.* [')).toEqual([]);
});

test('keeps the whole text', () => {
  const segments = splitByMatch('Etelä-Haaga, Helsinki', 'haag');

  expect(segments.map(segment => segment.text).join('')).toBe(
    'Etelä-Haaga, Helsinki',
  );
});

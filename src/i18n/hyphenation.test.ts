import {hyphenateLongWords} from './hyphenation';

function markHyphens(text, language) {
  return hyphenateLongWords(text, language, 10).replaceAll('\u00AD', '|');
}

test.each([
  ['fi', 'Kirjautumiskoodi', 'Kir|jau|tu|mis|koodi'],
  ['sv', 'Användarvillkor', 'Använ|dar|villkor'],
  ['en', 'Cancellation', 'Can|cel|la|tion'],
])(
  'a long word is hyphenated by the rules of %s',
  (language, word, expected) => {
    expect(markHyphens(word, language)).toBe(expected);
  },
);

test('a Finnish compound breaks at its joint', () => {
  expect(markHyphens('lentoasema', 'fi')).toBe('len|to|asema');
});

test('a long email breaks before its "@", with no hyphen', () => {
  expect(markHyphens('kirjautumiskoodi@example.com', 'fi')).toBe(
    'kirjautumiskoodi\u200B@example.com',
  );
});

test.each([
  ['a short word', 'Tarjous hyväksyt'],
  ['a code', 'KIRJAUTUMIS7'],
])('%s is not hyphenated', (_, text) => {
  expect(markHyphens(text, 'fi')).toBe(text);
});

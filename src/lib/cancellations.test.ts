import {createI18n} from '../i18n';
import {translateReason} from './cancellations';

const t = createI18n(['en']).getFixedT('en');

test("shows a listed reason in the reader's language", () => {
  expect(translateReason('Vika autossa', t)).toBe('Vehicle problem');
});

test('shows a typed reason as it was typed', () => {
  expect(translateReason('Tie on poikki', t)).toBe('Tie on poikki');
});

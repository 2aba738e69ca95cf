import {parsePrice} from '../../../src/lib/price';
import {countCharacters} from '../../../src/lib/text';
import {t} from '../i18n';
import {formatAmount} from './format';

const MAX_NOTE_LENGTH = 1000;

export interface ActionField {
  label: string;
  kind: 'note' | 'price';
  /** Returns a message when `text` cannot be sent. */
  validate: (text: string) => string | undefined;
}

export function createNoteField(
  label: string,
  {isOptional = false} = {},
): ActionField {
  return {
    label: isOptional ? t('fields.optional', {label}) : label,
    kind: 'note',
    validate: text => {
      const length = countCharacters(text);
      if (length > MAX_NOTE_LENGTH) {
        return t('fields.tooLong', {maximum: MAX_NOTE_LENGTH, length});
      }
      return length === 0 && !isOptional ? t('fields.required') : undefined;
    },
  };
}

/** Returns NaN for text that is not a price. */
export function readCents(text: string): number {
  const price = parsePrice(text);
  return 'cents' in price ? price.cents : NaN;
}

export function createPriceField(maxCents: number): ActionField {
  return {
    label: t('fields.finalPrice'),
    kind: 'price',
    validate: text => {
      const cents = readCents(text);
      return cents >= 1 && cents <= maxCents
        ? undefined
        : t('fields.priceRange', {
            minimum: formatAmount(1),
            maximum: formatAmount(maxCents),
          });
    },
  };
}

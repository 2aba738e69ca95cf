import {parsePrice} from '../../../src/lib/price';
import {countCharacters} from '../../../src/lib/text';
import {formatAmount} from './format';

const MAX_NOTE_LENGTH = 1000;

export interface ActionField {
  label: string;
  rowCount: number;
  /** Returns a message when `text` cannot be sent. */
  validate: (text: string) => string | undefined;
}

export function createNoteField(
  label: string,
  {isOptional = false} = {},
): ActionField {
  return {
    label: isOptional ? `${label} (optional)` : label,
    rowCount: 4,
    validate: text => {
      const length = countCharacters(text);
      if (length > MAX_NOTE_LENGTH) {
        return `Use at most ${MAX_NOTE_LENGTH} characters. This has ${length}.`;
      }
      return length === 0 && !isOptional
        ? 'Write a few words first.'
        : undefined;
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
    label: 'Final price in euros',
    rowCount: 1,
    validate: text => {
      const cents = readCents(text);
      return cents >= 1 && cents <= maxCents
        ? undefined
        : `Enter a price from €0.01 to ${formatAmount(maxCents)}, with at most two decimals.`;
    },
  };
}

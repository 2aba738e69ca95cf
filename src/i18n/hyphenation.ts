import {hyphenateSync as hyphenateEnglish} from 'hyphen/en-us';
import {hyphenateSync as hyphenateFinnish} from 'hyphen/fi';
import {hyphenateSync as hyphenateSwedish} from 'hyphen/sv';
import type {Language} from '.';

/** The patterns split syllables, and miss the joint of a compound whose second part starts with a vowel. */
const FINNISH_COMPOUND_JOINT = /(?=asema|asetu|osoit|yhte)/;
const SOFT_HYPHEN = '\u00AD';
const ZERO_WIDTH_SPACE = '\u200B';

/** A break that would leave under three letters on its line, or under four on the next. */
const HYPHEN_NEAR_EDGE = /^(.{0,2})\u00AD|\u00AD(.{0,3})$/g;
/** An email is usually alone on its line, so it has more room than a word. */
const EMAIL_LENGTH_RATIO = 1.5;

const HYPHENATORS: Record<Language, (word: string) => string> = {
  fi: word =>
    word
      .split(FINNISH_COMPOUND_JOINT)
      .map(part => hyphenateFinnish(part))
      .join(SOFT_HYPHEN),
  sv: word => hyphenateSwedish(word),
  en: word => hyphenateEnglish(word),
};

/**
 * Inserts soft hyphens into each word of at least `minWordLength` letters.
 * A hyphen would read as part of an email or a code, so a long email may only break before its "@".
 */
export function hyphenateLongWords(
  text: string,
  language: Language,
  minWordLength: number,
): string {
  return text.replace(/\S+/g, token => {
    if (/[@\d]/.test(token)) {
      return token.length < minWordLength * EMAIL_LENGTH_RATIO
        ? token
        : token.replace('@', `${ZERO_WIDTH_SPACE}@`);
    }
    return token.replace(/[a-zà-öø-ž]+/gi, word =>
      word.length < minWordLength
        ? word
        : HYPHENATORS[language](word).replace(HYPHEN_NEAR_EDGE, '$1$2'),
    );
  });
}

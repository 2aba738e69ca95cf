import {Children, useContext, type ReactNode} from 'react';
import {I18nContext} from 'react-i18next';
import {useWindowDimensions, type TextProps} from 'react-native';
import type {Language} from '../i18n';
import {hyphenateLongWords} from '../i18n/hyphenation';

const AVERAGE_LETTER_WIDTH_EM = 0.55;
const MIN_HEADING_FONT_SIZE = 18;
/** The share of the window's width that a text can count on. A wider word is hyphenated. */
const COLUMN_WIDTH_RATIOS = {heading: 0.75, body: 0.5};
/** Android ignores soft hyphens unless the outermost text has this prop. */
const ANDROID_HYPHENATION = {android_hyphenationFrequency: 'normal'} as const;

/**
 * Returns the props of a text whose long words have soft hyphens at an enlarged text size.
 * Without them, a phone breaks a word that does not fit at any letter, with no hyphen.
 * `children` that contain elements are returned unchanged: a nested text hyphenates itself.
 */
export function useHyphenation(
  children: ReactNode,
  fontSize: number,
  maxFontScale: number,
): TextProps {
  const {i18n} = useContext(I18nContext);
  const {width, fontScale} = useWindowDimensions();
  const parts = Children.toArray(children);
  if (fontScale <= 1) {
    return {children};
  }
  if (parts.some(part => typeof part === 'object')) {
    return {children, ...ANDROID_HYPHENATION};
  }

  const letterWidth =
    fontSize * Math.min(fontScale, maxFontScale) * AVERAGE_LETTER_WIDTH_EM;
  const columnWidth =
    width *
    COLUMN_WIDTH_RATIOS[fontSize >= MIN_HEADING_FONT_SIZE ? 'heading' : 'body'];
  const text = parts.join('');
  const hyphenatedText = hyphenateLongWords(
    text,
    i18n.language as Language,
    Math.floor(columnWidth / letterWidth),
  );
  return hyphenatedText === text
    ? {children}
    : {
        children: hyphenatedText,
        ...ANDROID_HYPHENATION,
        // A screen reader may pause at each soft hyphen.
        'aria-label': text,
      };
}

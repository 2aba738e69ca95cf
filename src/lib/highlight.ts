export interface TextSegment {
  text: string;
  isMatch: boolean;
}

const WORD_SEPARATOR = /([\s,()/-]+)/;

function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Marks each word prefix of `text` that is a word of `query`, ignoring case and diacritics. */
export function splitByMatch(text: string, query: string): TextSegment[] {
  const queryWords = foldText(query)
    .split(WORD_SEPARATOR)
    .filter(word => !WORD_SEPARATOR.test(word));
  return text
    .split(WORD_SEPARATOR)
    .flatMap(word => {
      const matchLength = Math.max(
        0,
        ...queryWords
          .filter(queryWord => foldText(word).startsWith(queryWord))
          .map(queryWord => queryWord.length),
      );
      return [
        {text: word.slice(0, matchLength), isMatch: true},
        {text: word.slice(matchLength), isMatch: false},
      ];
    })
    .filter(segment => segment.text !== '');
}

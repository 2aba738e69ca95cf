export type ParsedPrice =
  {cents: number} | {error: 'empty' | 'notANumber' | 'tooManyDecimals'};

/** Reads a price as people type it: `45`, `45,5`, `45.50 €`, `45e`, `45,-`, `1 000`. */
export function parsePrice(text: string): ParsedPrice {
  const compact = text
    .replace(/€|eur(?:oa?)?|(?:e|,[-–])\s*$/gi, '')
    // Only a thousands separator is removed: `12 50` is not 1250.
    .replace(/\s(?=\d{3}\b)/g, '')
    .replace(/([.,])\s+/, '$1')
    .trim();
  if (compact === '') {
    return {error: 'empty'};
  }
  const match = /^(\d+)(?:[.,](\d*))?$/.exec(compact);
  if (!match) {
    return {error: 'notANumber'};
  }
  const [, euros, decimals = ''] = match;
  // `1,000` is one euro in Finnish and a thousand in English.
  if (decimals.length > 2) {
    return {error: 'tooManyDecimals'};
  }
  return {cents: Number(euros) * 100 + Number(decimals.padEnd(2, '0'))};
}

export type ParsedPrice =
  {cents: number} | {error: 'empty' | 'notANumber' | 'tooManyDecimals'};

/** Reads a price as people type it: `45`, `45,5`, `45.50 €`, `1 000`. */
export function parsePrice(text: string): ParsedPrice {
  const compact = text.replace(/€|eur|\s/gi, '');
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

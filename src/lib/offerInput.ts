import {LIMITS} from './limits';
import {parsePrice, type ParsedPrice} from './price';

const ETA_PRESETS = [5, 8, 12, 15, 20, 30, 45, 60, 90, 120, 150, 180];
const PRICE_STEP_CENTS = 100;

export interface Range {
  min: number;
  max: number;
}

/** The suggestion and the next two presets: a driver more often needs more time than less. */
export function getEtaOptions(suggestedEtaMin: number): number[] {
  const laterPresets = ETA_PRESETS.filter(preset => preset > suggestedEtaMin);
  return [suggestedEtaMin, ...laterPresets.slice(0, 2)];
}

/** Reads whole minutes within the limits, as in `8` or `8 min`. */
export function parseEta(text: string): number | undefined {
  const minutes = Number(/^\s*(\d+)\s*(?:min\.?)?\s*$/i.exec(text)?.[1]);
  return minutes >= LIMITS.etaMin.min && minutes <= LIMITS.etaMin.max
    ? minutes
    : undefined;
}

/** Moves to the next whole euro in `direction`, staying within `range`. */
export function stepPrice(
  cents: number,
  direction: 1 | -1,
  range: Range,
): number {
  const round = direction === 1 ? Math.floor : Math.ceil;
  const stepped =
    (round(cents / PRICE_STEP_CENTS) + direction) * PRICE_STEP_CENTS;
  return Math.min(range.max, Math.max(range.min, stepped));
}

export function parsePriceInRange(
  text: string,
  range: Range,
): ParsedPrice | {error: 'tooLow' | 'tooHigh'} {
  const price = parsePrice(text);
  if ('error' in price) {
    return price;
  }
  if (price.cents < range.min) {
    return {error: 'tooLow'};
  }
  return price.cents > range.max ? {error: 'tooHigh'} : price;
}

/** Undefined for text that `parsePriceInRange` refuses. */
export function readCents(text: string, range: Range): number | undefined {
  const price = parsePriceInRange(text, range);
  return 'cents' in price ? price.cents : undefined;
}

import type {Schemas} from '../api/types';
import type {Coordinates} from '../services/map';

/** Undefined after the rider's data deletion. */
export function getStopPoint({
  lat,
  lng,
}: Omit<Schemas['Stop'], 'label'>): Coordinates | undefined {
  return lat === null || lng === null ? undefined : {lat, lng};
}

/** "Kluuvi" for "Kluuvi, Helsinki". */
export function shortenLabel(label: string): string {
  return label.split(',')[0] ?? label;
}

export function formatRoute(pickupLabel: string, dropLabel: string): string {
  return `${shortenLabel(pickupLabel)} → ${shortenLabel(dropLabel)}`;
}

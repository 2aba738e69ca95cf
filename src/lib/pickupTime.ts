import moment from 'moment';
import {convertToHelsinki} from './helsinkiTime';

const MIN_LEAD_MINUTES = 40;
const MAX_LEAD_HOURS = 168;
const SUGGESTED_LEAD_MINUTES = 60;
const QUARTER_HOUR_MS = 15 * 60_000;
/** Summer time first, because it is the earlier reading of a repeated hour. */
const HELSINKI_UTC_OFFSETS = ['+03:00', '+02:00'];

/** A reading of Helsinki's clock: `day` is YYYY-MM-DD and `time` is HH:mm. */
export interface WallTime {
  day: string;
  time: string;
}

export function convertToWallTime(instant: string | number): WallTime {
  const helsinkiTime = convertToHelsinki(instant);
  return {
    day: helsinkiTime.format('YYYY-MM-DD'),
    time: helsinkiTime.format('HH:mm'),
  };
}

/** No instant in the hour that spring skips, two in the hour that autumn repeats, otherwise one. */
export function findInstants({day, time}: WallTime): string[] {
  return HELSINKI_UTC_OFFSETS.map(offset =>
    moment(`${day}T${time}${offset}`, moment.ISO_8601),
  )
    .filter(instant => convertToHelsinki(instant).format('HH:mm') === time)
    .map(instant => instant.toISOString());
}

/** One instant within each Helsinki day that has a bookable time. */
export function listBookableDays(now: number): number[] {
  const day = convertToHelsinki(now)
    .add(MIN_LEAD_MINUTES, 'minutes')
    .startOf('day');
  const latestPickup = moment(now).add(MAX_LEAD_HOURS, 'hours');
  const days = [];
  while (day.isSameOrBefore(latestPickup)) {
    days.push(day.valueOf());
    day.add(1, 'day');
  }
  return days;
}

export function findLeadTimeError(
  pickupTime: string,
  now: number,
): 'pickup_too_soon' | 'pickup_too_late' | undefined {
  const leadTime = moment.duration(Date.parse(pickupTime) - now);
  if (leadTime.asMinutes() < MIN_LEAD_MINUTES) {
    return 'pickup_too_soon';
  }
  return leadTime.asHours() > MAX_LEAD_HOURS ? 'pickup_too_late' : undefined;
}

/** The first quarter hour that is at least an hour after `instant`. */
export function suggestPickupTime(instant: number): string {
  const earliest = instant + SUGGESTED_LEAD_MINUTES * 60_000;
  return new Date(
    Math.ceil(earliest / QUARTER_HOUR_MS) * QUARTER_HOUR_MS,
  ).toISOString();
}

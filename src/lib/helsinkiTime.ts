import type {Moment, MomentInput} from 'moment';
import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';

export const HELSINKI_ZONE = 'Europe/Helsinki';

export function convertToHelsinki(instant: MomentInput): Moment {
  return moment(instant).tz(HELSINKI_ZONE);
}

export function isPhoneInHelsinkiTime(instant: MomentInput): boolean {
  return moment(instant).utcOffset() === convertToHelsinki(instant).utcOffset();
}

import type {Moment, MomentInput} from 'moment';
import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';

const HELSINKI_ZONE = 'Europe/Helsinki';

/** A date without a time, such as `2027-01-15` or `2027-01`, is read as a Helsinki date. */
export function convertToHelsinki(instant: MomentInput): Moment {
  return moment.tz(instant, HELSINKI_ZONE);
}

export function isPhoneInHelsinkiTime(instant: MomentInput): boolean {
  return moment(instant).utcOffset() === convertToHelsinki(instant).utcOffset();
}

import type {FakeRouter} from '../fakeRouter';
import type {TripRecords} from './trips';

export function addRiderRoutes(_router: FakeRouter, _trips: TripRecords) {
  return {};
}

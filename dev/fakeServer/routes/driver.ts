import type {FakeRouter} from '../fakeRouter';
import type {TripRecords} from './trips';

export function addDriverRoutes(_router: FakeRouter, _trips: TripRecords) {
  return {};
}

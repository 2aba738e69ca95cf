import {buildDriverRequest} from '../../dev/fakeServer/records/driver';
import {sortRequests} from './requestOrder';

const saving = emptyKmSaved => ({returnRide: {detourKm: 1, emptyKmSaved}});

test.each([
  ['a repeat before a return ride', {previousPriceCents: 4000}, saving(90)],
  ['a return ride before another request', saving(0), {}],
  ['a larger saving before a smaller one', saving(90), saving(20)],
  ['now before a scheduled pickup', {}, {pickupTime: '2027-01-16T04:30:00Z'}],
  ['a nearer pickup before a farther one', {distanceToPickupKm: 1}, {}],
])('ranks %s', (_, first, second) => {
  const expected = [buildDriverRequest(first), buildDriverRequest(second)];

  expect(sortRequests([...expected].reverse())).toEqual(expected);
});

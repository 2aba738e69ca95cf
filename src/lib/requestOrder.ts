import type {Schemas} from '../api/types';

type DriverRequest = Schemas['DriverRequest'];

function compareRequests(first: DriverRequest, second: DriverRequest): number {
  const compareBy = (getKey: (request: DriverRequest) => number) =>
    getKey(first) - getKey(second);
  return (
    compareBy(({previousPriceCents}) =>
      previousPriceCents === null ? 1 : 0,
    ) ||
    compareBy(({returnRide}) => (returnRide ? -returnRide.emptyKmSaved : 1)) ||
    compareBy(({pickupTime}) => (pickupTime ? Date.parse(pickupTime) : 0)) ||
    compareBy(({distanceToPickupKm}) => distanceToPickupKm)
  );
}

/**
 * Places the rows that events add as the server would: repeats of a cancelled trip, return rides
 * by empty km saved, then by pickup time and distance.
 */
export function sortRequests(requests: DriverRequest[]): DriverRequest[] {
  return [...requests].sort(compareRequests);
}

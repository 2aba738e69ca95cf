import type {Schemas} from '../../../src/api/types';
import {isRiderTrip} from '../../../src/lib/riderActivity';
import {buildPage, getRecord, type FakeRouter} from '../fakeRouter';
import {buildDriverProfile, buildRiderRequest} from '../records/requests';
import {buildRiderTrip} from '../records/trips';
import type {TripRecords} from './trips';

interface RiderRecords {
  requests: Schemas['RiderRequest'][];
  offers: Schemas['RiderOffer'][];
  usualRange: Schemas['PriceRange'] | null;
  driverProfile: Schemas['DriverProfile'];
  savedPlaces: Schemas['SavedLocation'][];
  recentDestinations: Schemas['Location'][];
  blockedDrivers: Schemas['BlockedDriver'][];
}

function addRequestRoutes(
  router: FakeRouter,
  records: RiderRecords,
  trips: TripRecords,
): void {
  function createRequest(overrides?: Partial<Schemas['RiderRequest']>) {
    const id = `request-${records.requests.length + 1}`;
    const request = buildRiderRequest({id, ...overrides});
    records.requests.push(request);
    return request;
  }

  function closeRequest(
    id: string | undefined,
    changes: Partial<Schemas['RiderRequest']>,
  ) {
    const request = getRecord(records.requests, id);
    return Object.assign(request, changes, {version: request.version + 1});
  }

  router.handle('post', '/requests', ({body}) =>
    createRequest({...body, notes: body.notes ?? ''}),
  );
  router.handle('post', '/trips/{trip_id}/repeat', () => createRequest());
  router.handle('get', '/requests', () =>
    buildPage(records.requests.filter(request => request.status === 'open')),
  );
  router.handle('get', '/requests/{request_id}', ({params}) =>
    getRecord(records.requests, params.request_id),
  );
  router.handle('post', '/requests/{request_id}/cancel', ({params}) =>
    closeRequest(params.request_id, {status: 'cancelled'}),
  );
  router.handle('get', '/requests/{request_id}/price-context', () => ({
    usualRange: records.usualRange,
  }));
  router.handle('get', '/requests/{request_id}/offers', ({params}) =>
    buildPage(
      records.offers.filter(offer => offer.requestId === params.request_id),
    ),
  );
  router.handle('post', '/offers/{offer_id}/accept', ({params}) => {
    const {id, requestId, priceCents, driver} = getRecord(
      records.offers,
      params.offer_id,
    );
    const trip = buildRiderTrip({offerId: id, requestId, priceCents, driver});
    trips.items.push(trip);
    closeRequest(requestId, {status: 'accepted', tripId: trip.id});
    return trip;
  });
}

function addDriverFeedbackRoutes(
  router: FakeRouter,
  records: RiderRecords,
  trips: TripRecords,
): void {
  router.handle('get', '/drivers/{driver_id}', () => records.driverProfile);
  router.handle('post', '/trips/{trip_id}/rating', ({params, body}) => {
    const trip = getRecord(trips.items.filter(isRiderTrip), params.trip_id);
    return Object.assign(trip, {
      version: trip.version + 1,
      ratingStars: body.stars,
      canRateUntil: null,
    });
  });
  router.handle('get', '/me/blocks', () => buildPage(records.blockedDrivers));
  router.handle('put', '/me/blocks/{driver_id}', () => {
    const {id, firstName, companyName} = records.driverProfile;
    records.blockedDrivers.push({driverId: id, firstName, companyName});
  });
  router.handle('delete', '/me/blocks/{driver_id}', ({params}) => {
    records.blockedDrivers = records.blockedDrivers.filter(
      driver => driver.driverId !== params.driver_id,
    );
  });
}

function addPlaceRoutes(router: FakeRouter, records: RiderRecords): void {
  router.handle('get', '/me/recent-destinations', () =>
    buildPage(records.recentDestinations),
  );
  router.handle('get', '/me/places', () => buildPage(records.savedPlaces));
  router.handle('post', '/me/places', ({body}) => {
    const place = {...body, id: `place-${records.savedPlaces.length + 1}`};
    records.savedPlaces.push(place);
    return place;
  });
  router.handle('delete', '/me/places/{place_id}', ({params}) => {
    records.savedPlaces = records.savedPlaces.filter(
      place => place.id !== params.place_id,
    );
  });
}

export function addRiderRoutes(
  router: FakeRouter,
  trips: TripRecords,
): RiderRecords {
  const records: RiderRecords = {
    requests: [],
    offers: [],
    usualRange: null,
    driverProfile: buildDriverProfile(),
    savedPlaces: [],
    recentDestinations: [],
    blockedDrivers: [],
  };
  addRequestRoutes(router, records, trips);
  addDriverFeedbackRoutes(router, records, trips);
  addPlaceRoutes(router, records);
  router.handle('post', '/trips/{trip_id}/summary-email', () => {});
  return records;
}

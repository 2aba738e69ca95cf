import type {Schemas} from '../../../src/api/types';
import type {DriverTrip} from '../../../src/lib/trips';
import {buildPage, getRecord, type FakeRouter} from '../fakeRouter';
import {
  buildDriverOffer,
  buildDriverSettings,
  buildEarningsSummary,
} from '../records/driver';
import {formatTimeFromNow} from '../records/trips';
import type {TripRecords} from './trips';

export interface DriverRecords {
  settings: Schemas['DriverSettings'];
  requests: Schemas['DriverRequest'][];
  offers: Schemas['DriverOffer'][];
  /** Overrides of the form that every request opens. */
  offerForm: Partial<Schemas['OfferForm']>;
  feeEstimate: Schemas['FeeEstimate'];
  earnings: Schemas['EarningsEntry'][];
  earningsSummary: Schemas['EarningsSummary'];
}

export function addDriverRoutes(
  router: FakeRouter,
  trips: TripRecords,
): DriverRecords {
  const records: DriverRecords = {
    settings: buildDriverSettings(),
    requests: [],
    offers: [],
    offerForm: {},
    feeEstimate: {feeCents: 200, netCents: 3800},
    earnings: [],
    earningsSummary: buildEarningsSummary(),
  };

  router.handle('get', '/me/driver', () => records.settings);
  router.handle('patch', '/me/driver', ({body}) =>
    Object.assign(records.settings, body),
  );
  router.handle('get', '/me/driver/requests', () =>
    buildPage(records.requests),
  );
  router.handle('get', '/me/driver/requests/{request_id}', ({params}) => ({
    request: getRecord(records.requests, params.request_id),
    suggestedPriceCents: null,
    suggestedEtaMin: 5,
    suitableVehicleIds: records.settings.vehicles.map(({id}) => id),
    sentOffer:
      records.offers.find(
        offer =>
          offer.requestId === params.request_id && offer.status === 'sent',
      ) ?? null,
    ...records.offerForm,
  }));
  router.handle('get', '/me/driver/offers', () => buildPage(records.offers));
  router.handle('post', '/requests/{request_id}/offers', ({params, body}) => {
    const offer = buildDriverOffer({
      id: `offer-${records.offers.length + 1}`,
      requestId: params.request_id,
      ...body,
    });
    records.offers.unshift(offer);
    return offer;
  });
  router.handle('post', '/offers/{offer_id}/withdraw', ({params}) => {
    const offer = getRecord(records.offers, params.offer_id);
    offer.status = 'withdrawn';
    offer.version += 1;
    return offer;
  });
  router.handle('get', '/fee-estimate', () => records.feeEstimate);
  router.handle('post', '/trips/{trip_id}/confirm', ({params}) => {
    const trip = getRecord(trips.items, params.trip_id) as DriverTrip;
    trip.confirmedAt = formatTimeFromNow(0);
    trip.version += 1;
    return trip;
  });
  router.handle('get', '/me/driver/earnings', () =>
    buildPage(records.earnings),
  );
  router.handle(
    'get',
    '/me/driver/earnings/summary',
    () => records.earningsSummary,
  );
  return records;
}

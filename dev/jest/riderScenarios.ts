import type {Path, Schemas} from '../../src/api/types';
import type {RiderTrip} from '../../src/lib/trips';
import {
  createFakeServer,
  type FakeServer,
} from '../fakeServer/createFakeServer';
import {
  buildRiderOffer,
  buildRiderRequest,
} from '../fakeServer/records/requests';
import {createFakeDevice} from '../standIns/fakeDevice';
import {pressControl, replaceText} from './interactions';
import {advanceTime, renderApp} from './renderApp';

const SEARCH_DURATION_MS = 500;

export async function typeSearch(fieldLabel: string, text: string) {
  await replaceText(fieldLabel, text);
  await advanceTime(SEARCH_DURATION_MS);
}

/** Fills the destination from Home. */
export async function chooseDestination(name = 'Hämeenkatu 1') {
  await pressControl(/^Destination: /);
  await typeSearch('Destination', name);
  await pressControl(new RegExp(`^${name}, .*km$`));
}

export function renderRiderHome({
  deviceState,
  records,
}: {
  deviceState?: Parameters<typeof createFakeDevice>[0];
  records?: Partial<FakeServer['rider']>;
} = {}) {
  const server = createFakeServer();
  Object.assign(server.rider, records);
  return renderApp({server, device: createFakeDevice(deviceState)});
}

/** A launch with an open request opens its offers. */
export async function renderOffers({
  request,
  offers = [],
  records,
  deviceState,
}: {
  request?: Partial<Schemas['RiderRequest']>;
  offers?: Partial<Schemas['RiderOffer']>[];
} & Parameters<typeof renderRiderHome>[0] = {}) {
  const app = await renderRiderHome({
    deviceState,
    records: {
      requests: [buildRiderRequest(request)],
      offers: offers.map((offer, index) =>
        buildRiderOffer({id: `offer-${index + 1}`, ...offer}),
      ),
      ...records,
    },
  });
  await advanceTime();
  return app;
}

export async function renderWithTrips(...trips: RiderTrip[]) {
  const server = createFakeServer();
  server.trips.items = trips;
  const app = await renderApp({server});
  await advanceTime();
  return app;
}

export function getLastBody(server: FakeServer, path: Path<'post'>) {
  return server.getRequests('post', path).at(-1)?.body;
}

import {screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {NETWORK_FAILURE, Refusal} from '../../../../dev/fakeServer/fakeRouter';
import {
  buildDriverOffer,
  buildDriverRequest,
} from '../../../../dev/fakeServer/records/driver';
import {
  buildDriverTrip,
  buildVehicle,
  formatTimeFromNow,
} from '../../../../dev/fakeServer/records/trips';
import {renderDriverApp} from '../../../../dev/jest/driverScenarios';
import {
  emitEvent,
  pressControl,
  replaceText,
  setReachable,
} from '../../../../dev/jest/interactions';
import {advanceTime} from '../../../../dev/jest/renderApp';
import {en} from '../../../i18n/en';

const PRICE_LABEL = 'Your price, VAT included';
const OFFERS_PATH = '/requests/{request_id}/offers';
const TARIFF = {offerForm: {suggestedPriceCents: 4000}};
const VEHICLES = [buildVehicle(), buildVehicle({id: 'van', plate: 'VAN-100'})];

async function openRequest(options = {}) {
  const app = await renderDriverApp({
    requests: [buildDriverRequest()],
    ...options,
  });
  await pressControl(/Kluuvi/);
  return app;
}

describe('price', () => {
  test.each([
    ['45', 4500],
    ['45,5', 4550],
    ['45.50', 4550],
    ['45,50 €', 4550],
    ['€45', 4500],
    ['19,99', 1999],
    ['1 000', 100000],
  ])('%j is sent as %i cents', async (text, priceCents) => {
    const {server} = await openRequest();

    await replaceText(PRICE_LABEL, text);
    await pressControl('Send offer');

    expect(server.driver.offers).toMatchObject([{priceCents}]);
  });

  test.each([
    ['', 'Enter a price'],
    ['3', 'The lowest price is €5'],
    ['1000,01', 'The highest price is €1,000'],
    ['45,505', /at most two decimals/],
    ['1,000', /no thousands separator/],
    ['abc', /in numbers/],
  ])('%j is refused with its cause', async (text, message) => {
    const {server} = await openRequest();

    await replaceText(PRICE_LABEL, text);
    await pressControl('Send offer');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(server.driver.offers).toEqual([]);
  });

  test('the tariff and the suggested ETA make a one-tap offer', async () => {
    const {server} = await openRequest(TARIFF);

    await pressControl('Send offer');

    expect(server.driver.offers).toMatchObject([
      {priceCents: 4000, etaMin: 5, vehicleId: 'vehicle-1'},
    ]);
  });

  test('a repeated request starts from the earlier price', async () => {
    await openRequest({
      requests: [buildDriverRequest({previousPriceCents: 4250})],
      offerForm: {suggestedPriceCents: 4250},
    });

    expect(screen.getByLabelText(PRICE_LABEL)).toHaveDisplayValue('42.50');
    expect(screen.getByText(/Your earlier price/)).toBeOnTheScreen();
  });

  test('the plus button adds one euro', async () => {
    await openRequest(TARIFF);

    await pressControl('One euro more');

    expect(screen.getByLabelText(PRICE_LABEL)).toHaveDisplayValue('41');
  });

  test("the server's fee estimate is shown", async () => {
    await openRequest({
      ...TARIFF,
      feeEstimate: {feeCents: 123, netCents: 3877},
    });

    expect(screen.getByText('€1.23')).toBeOnTheScreen();
    expect(screen.getByText('€38.77')).toBeOnTheScreen();
  });
});

describe('ETA', () => {
  test('a chip sets it', async () => {
    const {server} = await openRequest(TARIFF);

    await pressControl('12 min');
    await pressControl('Send offer');

    expect(server.driver.offers).toMatchObject([{etaMin: 12}]);
  });

  test('it can be typed', async () => {
    const {server} = await openRequest(TARIFF);

    await pressControl('Other');
    await replaceText('Minutes to pickup', '25');
    await pressControl('Send offer');

    expect(server.driver.offers).toMatchObject([{etaMin: 25}]);
  });

  test('a refusal of it by the server is shown at the field', async () => {
    const {server} = await openRequest(TARIFF);
    server.failNext('post', OFFERS_PATH, new Refusal(422, 'eta_too_long'));

    await pressControl('Send offer');

    expect(screen.getByLabelText('Minutes to pickup')).toHaveProp(
      'accessibilityHint',
      en.errors.eta_too_long,
    );
  });

  test('181 minutes is refused', async () => {
    const {server} = await openRequest(TARIFF);

    await pressControl('Other');
    await replaceText('Minutes to pickup', '181');
    await pressControl('Send offer');

    expect(screen.getByText(/from 1 to 180/)).toBeOnTheScreen();
    expect(server.driver.offers).toEqual([]);
  });
});

describe('vehicle', () => {
  test('a suitable vehicle replaces an unsuitable current one', async () => {
    const {server} = await openRequest({
      settings: {vehicles: VEHICLES},
      offerForm: {suggestedPriceCents: 4000, suitableVehicleIds: ['van']},
    });

    await pressControl('Send offer');

    expect(server.driver.offers).toMatchObject([{vehicleId: 'van'}]);
  });

  test('another vehicle can be chosen', async () => {
    const {server} = await openRequest({
      ...TARIFF,
      settings: {vehicles: VEHICLES},
    });

    await pressControl(/KTX-482/);
    await pressControl(/VAN-100/, 'radio');
    await pressControl('Send offer');

    expect(server.driver.offers).toMatchObject([{vehicleId: 'van'}]);
  });

  test('without a suitable vehicle no offer can be sent', async () => {
    await openRequest({offerForm: {suitableVehicleIds: []}});

    expect(screen.getByText(/has no vehicle with the seats/)).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Send offer'})).toBeDisabled();
  });
});

describe('sending', () => {
  test('is disabled while offline', async () => {
    const {server} = await openRequest(TARIFF);

    await setReachable(server, false);

    expect(screen.getByRole('button', {name: 'Send offer'})).toBeDisabled();
  });

  test('a retry reuses the idempotency key', async () => {
    const {server} = await openRequest(TARIFF);
    server.failNext('post', OFFERS_PATH, NETWORK_FAILURE);

    await pressControl('Send offer');
    await pressControl('Try again');

    const [first, retry] = server.getRequests('post', OFFERS_PATH);
    expect(retry).toEqual(first);
  });

  test('a refusal is shown and keeps the price', async () => {
    const {server} = await openRequest();
    server.failNext('post', OFFERS_PATH, new Refusal(409, 'schedule_conflict'));

    await replaceText(PRICE_LABEL, '45');
    await pressControl('Send offer');

    expect(screen.getByText(/already have a trip/)).toBeOnTheScreen();
    expect(screen.getByLabelText(PRICE_LABEL)).toHaveDisplayValue('45');
  });

  test('withdrawing returns to the form with the same price', async () => {
    const {server} = await openRequest({offers: [buildDriverOffer()]});

    await pressControl('Withdraw offer');

    expect(server.driver.offers[0].status).toBe('withdrawn');
    expect(screen.getByLabelText(PRICE_LABEL)).toHaveDisplayValue('40');
  });

  test('a late update of a withdrawn offer leaves the new one sent', async () => {
    const {server} = await openRequest(TARIFF);
    await pressControl('Send offer');

    await emitEvent(
      server,
      'offer:update',
      buildDriverOffer({id: 'earlier', status: 'withdrawn', version: 2}),
    );

    expect(screen.getByText('Offer sent')).toBeOnTheScreen();
  });
});

describe('outcome', () => {
  const queryClosed = () => screen.queryByText('This request has closed');

  test('an event closes the request', async () => {
    const {server} = await openRequest();

    await emitEvent(server, 'request:closed', {
      requestId: 'request-1',
      version: 2,
      status: 'cancelled',
    });

    expect(queryClosed()).toBeOnTheScreen();
  });

  test('expiry closes the request without an event', async () => {
    await openRequest({
      requests: [buildDriverRequest({expiresAt: formatTimeFromNow(0.1)})],
    });

    await advanceTime(7000);

    expect(queryClosed()).toBeOnTheScreen();
  });

  test('a refusal with request_closed closes the request', async () => {
    const {server} = await openRequest(TARIFF);
    server.failNext('post', OFFERS_PATH, new Refusal(409, 'request_closed'));

    await pressControl('Send offer');

    expect(queryClosed()).toBeOnTheScreen();
  });

  test('an accepted immediate offer replaces the screen with the trip', async () => {
    const {server} = await openRequest({offers: [buildDriverOffer()]});
    server.trips.items.push(buildDriverTrip());

    await emitEvent(server, 'trip:status', buildDriverTrip());
    await advanceTime(1000);
    expect(screen.getByText('Pick up Aino')).toBeOnTheScreen();
    await pressControl('Back');

    expect(screen.getByText('Trip in progress')).toBeOnTheScreen();
  });

  test('an accepted scheduled offer is announced without opening the trip', async () => {
    const {server} = await openRequest({offers: [buildDriverOffer()]});

    await emitEvent(
      server,
      'trip:status',
      buildDriverTrip({activeFrom: formatTimeFromNow(600)}),
    );

    expect(screen.getByText('Offer accepted')).toBeOnTheScreen();
  });
});

describe('with enlarged text on a small phone', () => {
  const defaultWindow = Dimensions.get('window');
  beforeAll(() =>
    Dimensions.set({window: {width: 320, height: 568, scale: 2, fontScale: 2}}),
  );
  afterAll(() => Dimensions.set({window: defaultWindow}));

  test('the price is repeated above the button', async () => {
    await openRequest(TARIFF);

    expect(screen.getByText('€40')).toBeOnTheScreen();
  });
});

import {screen} from '@testing-library/react-native';
import {buildPage, Refusal} from '../../../../dev/fakeServer/fakeRouter';
import {
  buildDriverOffer,
  buildDriverRequest,
  buildEarningsSummary,
} from '../../../../dev/fakeServer/records/driver';
import {
  buildVehicle,
  formatTimeFromNow,
} from '../../../../dev/fakeServer/records/trips';
import {
  createDriverServer,
  renderDriverApp,
} from '../../../../dev/jest/driverScenarios';
import {
  emitEvent,
  pressControl,
  replaceText,
} from '../../../../dev/jest/interactions';
import {advanceTime, renderApp} from '../../../../dev/jest/renderApp';

const CLOSED = {requestId: 'request-1', version: 2, status: 'accepted'};
const queryRequest = () => screen.queryByText('Kluuvi, Helsinki');
const countListReads = server =>
  server.getRequests('get', '/me/driver/requests').length;

test("greets the driver with today's figures", async () => {
  await renderDriverApp({
    earningsSummary: buildEarningsSummary({
      fareTotalCents: 18600,
      tripCount: 5,
    }),
  });

  for (const text of ['Good afternoon, Mikko', '€186', '5', '4.8']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('a driver with no ratings is shown as new', async () => {
  await renderDriverApp({settings: {ratingAvg: null, ratingCount: 0}});

  expect(screen.getByText('New')).toBeOnTheScreen();
});

test('opens from stored data without a connection', async () => {
  const {server, device, unmount} = await renderDriverApp();
  await advanceTime(2000);
  unmount();
  server.setReachable(false);

  await renderApp({server, device});

  expect(screen.getByText('Škoda Superb · KTX-482')).toBeOnTheScreen();
});

test('an admin who drives has a link to the company', async () => {
  await renderDriverApp({isAdmin: true});

  expect(screen.getByRole('button', {name: 'Company'})).toBeOnTheScreen();
});

describe('request list', () => {
  test('a row shows the areas, distances, time and passengers', async () => {
    await renderDriverApp({requests: [buildDriverRequest()]});

    expect(screen.getByRole('button', {name: /Kluuvi/})).toHaveTextContent(
      /Now10:00 left.*Kluuvi, HelsinkiHelsinki Airport, Vantaa.*3 km to pickup.*2.*about 21 km/,
    );
  });

  test('says so when it is empty', async () => {
    await renderDriverApp();

    expect(screen.getByText('No requests right now')).toBeOnTheScreen();
  });

  test('does not propose a wider radius at 100 km', async () => {
    await renderDriverApp({settings: {radiusKm: 100}});

    expect(screen.getByText(/^Requests within 100 km/)).not.toHaveTextContent(
      /Widen/,
    );
  });

  test('can be retried after a failure', async () => {
    const server = createDriverServer();
    server.handle('get', '/me/driver/requests', () => {
      throw new Refusal(400, 'bad_request');
    });
    await renderApp({server});
    server.handle('get', '/me/driver/requests', () =>
      buildPage([buildDriverRequest()]),
    );

    await pressControl('Try again');

    expect(queryRequest()).toBeOnTheScreen();
  });

  test('an event adds a row without a refetch', async () => {
    const {server} = await renderDriverApp();
    const readCount = countListReads(server);

    await emitEvent(server, 'request:new', buildDriverRequest());

    expect(queryRequest()).toBeOnTheScreen();
    expect(countListReads(server)).toBe(readCount);
  });

  test.each(['request:closed', 'request:expired'])(
    '%s removes the row',
    async eventName => {
      const {server} = await renderDriverApp({
        requests: [buildDriverRequest()],
      });

      await emitEvent(server, eventName, CLOSED);

      expect(queryRequest()).toBeNull();
    },
  );

  test('a late event does not list a closed request', async () => {
    const {server} = await renderDriverApp();
    await emitEvent(server, 'request:closed', CLOSED);

    await emitEvent(server, 'request:new', buildDriverRequest());

    expect(queryRequest()).toBeNull();
  });

  test('a slow response keeps a row that an event added meanwhile', async () => {
    const server = createDriverServer();
    server.handle('get', '/me/driver/requests', async () => {
      await new Promise(resolve => setTimeout(resolve, 1000));
      return buildPage([]);
    });
    await renderApp({server});
    await emitEvent(server, 'request:new', buildDriverRequest());

    await advanceTime(2000);

    expect(queryRequest()).toBeOnTheScreen();
  });

  test('is read again every 60 seconds, even while events arrive', async () => {
    const {server} = await renderDriverApp();
    const readCount = countListReads(server);

    await advanceTime(40_000);
    await emitEvent(server, 'request:new', buildDriverRequest());
    await advanceTime(21_000);

    expect(countListReads(server)).toBe(readCount + 1);
  });

  test('is not read while the driver is unavailable', async () => {
    const {server} = await renderDriverApp({settings: {available: false}});

    expect(countListReads(server)).toBe(0);
  });

  test('a return ride moves to the top with its detour and saving', async () => {
    const {server} = await renderDriverApp({requests: [buildDriverRequest()]});
    const returnRide = {detourKm: 6, emptyKmSaved: 90};

    await emitEvent(
      server,
      'request:new',
      buildDriverRequest({id: 'request-2', returnRide}),
    );

    expect(
      screen.getAllByRole('button', {name: /Kluuvi/})[0],
    ).toHaveTextContent(/On your way back.*6 km detour · saves 90 empty km/);
  });

  test('marks a request that has a sent offer', async () => {
    await renderDriverApp({
      requests: [buildDriverRequest()],
      offers: [buildDriverOffer()],
    });

    expect(screen.getByText('Offered €40')).toBeOnTheScreen();
  });

  test('marks a request whose offer is beyond the first page', async () => {
    const server = createDriverServer({requests: [buildDriverRequest()]});
    const laterOffer = buildDriverOffer({
      id: 'offer-2',
      requestId: 'request-2',
    });
    server.handle('get', '/me/driver/offers', ({query}) =>
      query.cursor
        ? buildPage([buildDriverOffer()])
        : {items: [laterOffer], nextCursor: 'page-2'},
    );

    await renderApp({server});
    await advanceTime();

    expect(screen.getByText('Offered €40')).toBeOnTheScreen();
  });

  test('reads no page of offers older than every request', async () => {
    const server = createDriverServer({requests: [buildDriverRequest()]});
    const items = [buildDriverOffer({createdAt: formatTimeFromNow(-60)})];
    server.handle('get', '/me/driver/offers', () => ({
      items,
      nextCursor: 'page-2',
    }));

    await renderApp({server});
    const readCount = server.getRequests('get', '/me/driver/offers').length;
    await advanceTime(1000);

    expect(server.getRequests('get', '/me/driver/offers')).toHaveLength(
      readCount,
    );
  });

  test('renders only the first rows of 500', async () => {
    await renderDriverApp({
      requests: Array.from({length: 500}, (_, index) =>
        buildDriverRequest({id: `request-${index}`}),
      ),
    });

    expect(screen.getAllByText('Kluuvi, Helsinki').length).toBeLessThan(30);
  });
});

describe('settings', () => {
  test('a new radius reads the list again', async () => {
    const {server} = await renderDriverApp();
    server.driver.requests.push(buildDriverRequest());

    await pressControl('Within 20 km');
    await pressControl('50 km');
    await pressControl('Save');

    expect(server.driver.settings.radiusKm).toBe(50);
    expect(queryRequest()).toBeOnTheScreen();
  });

  test('the radius stops at 5 km', async () => {
    await renderDriverApp({settings: {radiusKm: 5}});

    await pressControl('Within 5 km');

    expect(screen.getByRole('button', {name: 'Radius: less'})).toBeDisabled();
  });

  test('a searched place becomes the return-to point', async () => {
    const {server} = await renderDriverApp();

    await pressControl('Return to…');
    await replaceText('Where are you heading back to?', 'Tampere');
    await advanceTime(1000);
    await pressControl(/Hämeenkatu 1/);

    expect(server.driver.settings).toMatchObject({
      returnToLat: 61.4983,
      returnToLng: 23.7715,
      returnToLabel: 'Hämeenkatu 1, Tampere',
    });
  });

  test('the return-to point can be cleared', async () => {
    const {server} = await renderDriverApp({
      settings: {
        returnToLat: 61.5,
        returnToLng: 23.8,
        returnToLabel: 'Tampere',
      },
    });

    await pressControl('Return to Tampere');
    await pressControl('Clear return-to point');

    expect(server.driver.settings.returnToLat).toBeNull();
  });

  test('another vehicle can be chosen', async () => {
    const van = buildVehicle({id: 'van', model: 'Vito', plate: 'VAN-100'});
    const {server} = await renderDriverApp({
      settings: {vehicles: [buildVehicle(), van]},
    });

    await pressControl(/KTX-482/);
    await pressControl(/VAN-100/, 'radio');

    expect(server.driver.settings.vehicleId).toBe('van');
  });
});

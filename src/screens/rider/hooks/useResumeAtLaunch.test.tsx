import {screen} from '@testing-library/react-native';
import {buildRiderRequest} from '../../../../dev/fakeServer/records/requests';
import {
  buildCompletedTrip,
  buildRiderTrip,
  formatTimeFromNow,
} from '../../../../dev/fakeServer/records/trips';
import {pressControl, setReachable} from '../../../../dev/jest/interactions';
import {restartApp} from '../../../../dev/jest/renderApp';
import {
  chooseDestination,
  renderOffers,
  renderRiderHome,
  renderWithTrips,
} from '../../../../dev/jest/riderScenarios';

const HOME_TITLE = 'Where to, Aino?';

test('shows Home while every read is still pending', async () => {
  const app = await renderRiderHome();

  await restartApp(app, () => {
    app.server.transport.httpAdapter = () => new Promise(() => {});
  });

  expect(screen.getByText(HOME_TITLE)).toBeOnTheScreen();
});

test('reopens the open request offline', async () => {
  const app = await renderRiderHome();
  await chooseDestination();
  await pressControl('Request offers');

  await restartApp(app, () => app.server.setReachable(false));

  expect(
    screen.getByRole('button', {name: 'Cancel request'}),
  ).toBeOnTheScreen();
});

test('reopens the active trip offline', async () => {
  const app = await renderWithTrips(buildRiderTrip());

  await restartApp(app, () => app.server.setReachable(false));

  expect(screen.getByText('KTX-482')).toBeOnTheScreen();
});

test('does not reopen a stored request that has expired', async () => {
  const app = await renderOffers();

  await restartApp(app, () => {
    app.server.setReachable(false);
    jest.setSystemTime(Date.now() + 11 * 60_000);
  });

  expect(screen.getByText(HOME_TITLE)).toBeOnTheScreen();
});

test('does not reopen a booking', async () => {
  await renderWithTrips(
    buildRiderTrip({
      pickupTime: formatTimeFromNow(120),
      activeFrom: formatTimeFromNow(90),
    }),
  );

  expect(screen.getByText(HOME_TITLE)).toBeOnTheScreen();
});

test('leads to Rate when the stored trip ended while the app was closed', async () => {
  const app = await renderWithTrips(buildRiderTrip());

  await restartApp(app, () => {
    app.server.trips.items = [buildCompletedTrip({version: 4})];
  });

  expect(screen.getByText('How was your ride with Mikko?')).toBeOnTheScreen();
});

test('does not navigate for a request that a later reconnection finds', async () => {
  const {server} = await renderRiderHome();
  server.rider.requests = [buildRiderRequest()];

  await setReachable(server, false);
  await setReachable(server, true);

  expect(screen.getByText('Your request is open')).toBeOnTheScreen();
});

import {screen} from '@testing-library/react-native';
import {
  buildCompletedTrip,
  buildRiderTrip,
  formatTimeFromNow,
} from '../../../../dev/fakeServer/records/trips';
import {emitEvent, pressControl} from '../../../../dev/jest/interactions';
import {restartApp} from '../../../../dev/jest/renderApp';
import {renderWithTrips} from '../../../../dev/jest/riderScenarios';

test('opens Rate when the trip is completed while the rider is on Home', async () => {
  const {server} = await renderWithTrips(buildRiderTrip());
  await pressControl('Back');

  await emitEvent(server, 'trip:status', buildCompletedTrip({version: 4}));

  expect(screen.getByText('How was your ride with Mikko?')).toBeOnTheScreen();
});

test('shows a booking that its driver cancelled while the app was closed', async () => {
  const booking = buildRiderTrip({
    pickupTime: formatTimeFromNow(120),
    activeFrom: formatTimeFromNow(90),
  });
  const app = await renderWithTrips(booking);

  await restartApp(app, () => {
    app.server.trips.items = [
      {...booking, version: 2, status: 'cancelledByDriver'},
    ];
  });

  expect(screen.getByText('Mikko had to cancel')).toBeOnTheScreen();
});

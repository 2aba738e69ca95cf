import {screen} from '@testing-library/react-native';
import {Refusal} from '../../dev/fakeServer/fakeRouter';
import {buildDriverTrip} from '../../dev/fakeServer/records/trips';
import {renderDriverApp} from '../../dev/jest/driverScenarios';
import {pressControl} from '../../dev/jest/interactions';
import {advanceTime} from '../../dev/jest/renderApp';

async function removeDriverOnTrip() {
  const trip = buildDriverTrip({status: 'onboard'});
  const {server} = await renderDriverApp({trips: [trip]});
  Object.assign(server.account.me, {role: null, isDriver: false});
  server.handle('get', '/me/driver', () => {
    throw new Refusal(403, 'wrong_role');
  });
  await advanceTime(60_000);
  await advanceTime();
  await pressControl('Completed');
  await pressControl('Complete trip');
  return trip;
}

test('a removed driver can complete an onboard trip', async () => {
  const trip = await removeDriverOnTrip();

  expect(trip.status).toBe('completed');
});

test('the role choice follows the trip', async () => {
  await removeDriverOnTrip();

  await pressControl('Done');

  expect(screen.getByText('Register a taxi company')).toBeOnTheScreen();
});

import {screen} from '@testing-library/react-native';
import {renderAdmin} from '../../../../dev/jest/accountScenarios';
import {pressControl} from '../../../../dev/jest/interactions';

const TRIP = {
  tripId: 'trip-1',
  completedAt: '2027-01-15T07:12:00Z',
  driverName: 'Mikko Laine',
  plate: 'KTX-482',
  pickupArea: 'Kluuvi, Helsinki',
  dropArea: 'Helsinki Airport',
  finalPriceCents: 3800,
  feeCents: 190,
};

async function renderTrips(...trips) {
  await renderAdmin({trips});
  await pressControl('Trips', 'tab');
}

test('shows the time, driver, vehicle and fee of a trip', async () => {
  await renderTrips(TRIP);

  expect(screen.getByText('09:12 · KTX-482 · Mikko Laine')).toBeOnTheScreen();
  expect(screen.getByText('fee €1.90')).toBeOnTheScreen();
});

test("keeps the amounts of a trip after the rider's data deletion", async () => {
  await renderTrips({...TRIP, pickupArea: '', dropArea: ''});

  expect(screen.getByText(/^Deleted address/)).toBeOnTheScreen();
  expect(screen.getByText('€38.00')).toBeOnTheScreen();
});

test('explains an empty list', async () => {
  await renderTrips();

  expect(screen.getByText('No completed trips yet')).toBeOnTheScreen();
});

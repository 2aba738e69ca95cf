import {screen} from '@testing-library/react-native';
import {buildRiderOffer} from '../../../dev/fakeServer/records/requests';
import {buildCompletedTrip} from '../../../dev/fakeServer/records/trips';
import {emitEvent, pressControl} from '../../../dev/jest/interactions';
import {
  chooseDestination,
  renderRiderHome,
} from '../../../dev/jest/riderScenarios';

test('takes a rider from a request to a rating and back to Home', async () => {
  const {server} = await renderRiderHome();

  await chooseDestination();
  await pressControl('Request offers');
  server.rider.offers = [buildRiderOffer()];
  await emitEvent(server, 'offer:new', buildRiderOffer());
  await pressControl(/Mikko/);
  await pressControl('Accept offer');
  await pressControl('Confirm');
  expect(screen.getByText('Mikko arrives in 8 min')).toBeOnTheScreen();

  server.trips.items = [buildCompletedTrip({version: 4})];
  await emitEvent(server, 'trip:status', buildCompletedTrip({version: 4}));
  await pressControl('4 stars', 'radio');
  await pressControl('Send rating');

  expect(screen.getByText('Where to, Aino?')).toBeOnTheScreen();
});

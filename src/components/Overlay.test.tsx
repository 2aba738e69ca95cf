import {screen} from '@testing-library/react-native';
import {buildDriverTrip} from '../../dev/fakeServer/records/trips';
import {renderDriverApp} from '../../dev/jest/driverScenarios';
import {emitEvent, pressControl} from '../../dev/jest/interactions';

test('an open sheet does not cover the screen that an event opens', async () => {
  const {server} = await renderDriverApp();
  await pressControl(/20 km/);
  const querySheetButton = () =>
    screen.queryByText('Save', {includeHiddenElements: true});
  expect(querySheetButton()).toBeOnTheScreen();

  const trip = buildDriverTrip();
  server.trips.items.push(trip);
  await emitEvent(server, 'trip:status', trip);

  expect(querySheetButton()).toBeNull();
});

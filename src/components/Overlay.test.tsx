import {screen, within} from '@testing-library/react-native';
import {Modal} from 'react-native';
import {buildDriverTrip} from '../../dev/fakeServer/records/trips';
import {renderProfile} from '../../dev/jest/accountScenarios';
import {renderDriverApp} from '../../dev/jest/driverScenarios';
import {
  emitEvent,
  pressControl,
  pressText,
  replaceText,
} from '../../dev/jest/interactions';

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

async function openSheetDuringToast() {
  await renderProfile();
  await pressControl('Edit profile');
  await replaceText('Name', 'Aino Laine');
  await pressControl('Save');
  await pressText('Theme');
}

test('a toast is drawn above an open sheet', async () => {
  await openSheetDuringToast();

  const modal = screen
    .UNSAFE_getAllByType(Modal)
    .find(({props}) => props.visible);

  expect(within(modal).getByText('Saved')).toBeOnTheScreen();
});

test('a toast outlives the sheet that drew it', async () => {
  await openSheetDuringToast();

  await pressControl('Close');

  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

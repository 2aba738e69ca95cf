import {screen} from '@testing-library/react-native';
import {Refusal} from '../../../../dev/fakeServer/fakeRouter';
import {pressControl} from '../../../../dev/jest/interactions';
import {renderRiderHome, typeSearch} from '../../../../dev/jest/riderScenarios';
import type {SavedPlace} from '../../../api/savedPlaces';

const HOME_PLACE: SavedPlace = {
  id: 'place-1',
  kind: 'home',
  label: 'Fleminginkatu 5, Helsinki',
  lat: 60.185,
  lng: 24.953,
};

async function renderSavedPlaces(savedPlaces: SavedPlace[] = []) {
  const app = await renderRiderHome({records: {savedPlaces}});
  await pressControl('Profile', 'tab');
  await pressControl('Saved places');
  return app;
}

async function addWorkPlace() {
  await pressControl('Add work');
  await typeSearch('Address', 'hämeen');
  await pressControl(/^Hämeenkatu 1/);
}

test('lists a place after it is added', async () => {
  await renderSavedPlaces();

  await addWorkPlace();

  expect(screen.getByRole('button', {name: 'Remove Work'})).toBeOnTheScreen();
});

test('shows the refusal of one place too many', async () => {
  const {server} = await renderSavedPlaces();
  server.failNext('post', '/me/places', new Refusal(409, 'saved_place_limit'));

  await addWorkPlace();

  expect(
    screen.getByText('Remove a saved place to add another.'),
  ).toBeOnTheScreen();
});

test('offers to add a home only while there is none', async () => {
  await renderSavedPlaces([HOME_PLACE]);

  expect(
    screen.queryByRole('button', {name: 'Add home'}),
  ).not.toBeOnTheScreen();
});

test('removes a place', async () => {
  await renderSavedPlaces([HOME_PLACE]);

  await pressControl('Remove Home');

  expect(screen.queryByText(HOME_PLACE.label)).not.toBeOnTheScreen();
});

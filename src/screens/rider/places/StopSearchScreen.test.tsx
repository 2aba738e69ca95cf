import {fireEvent, screen} from '@testing-library/react-native';
import {pressControl} from '../../../../dev/jest/interactions';
import {advanceTime, user} from '../../../../dev/jest/renderApp';
import {
  chooseDestination,
  getLastBody,
  renderRiderHome,
  typeSearch,
} from '../../../../dev/jest/riderScenarios';
import * as fakeAddressSearch from '../../../../dev/standIns/fakeAddressSearch';
import {ApiError} from '../../../api/ApiError';

const {createFakeAddressSearch} = fakeAddressSearch;
const createAddressSearch = jest.spyOn(
  fakeAddressSearch,
  'createFakeAddressSearch',
);

/** Opens the destination search over an address search whose calls can be inspected. */
async function renderSearch() {
  const addressSearch = createFakeAddressSearch();
  const searchPlaces = jest.spyOn(addressSearch, 'searchPlaces');
  const findNearestPlace = jest.spyOn(addressSearch, 'findNearestPlace');
  createAddressSearch.mockReturnValue(addressSearch);
  const app = await renderRiderHome();
  await pressControl(/^Destination: /);
  return {...app, searchPlaces, findNearestPlace};
}

function getStopNames() {
  return screen
    .getAllByRole('button', {name: /^(Pickup|Destination): /})
    .map(button => button.props.accessibilityLabel);
}

afterEach(() => {
  createAddressSearch.mockImplementation(createFakeAddressSearch);
});

describe('results', () => {
  test('are requested once after typing pauses', async () => {
    const {searchPlaces} = await renderSearch();

    await user.type(screen.getByLabelText('Destination'), 'hämeen');
    await advanceTime(500);

    expect(searchPlaces.mock.calls.map(([query]) => query)).toEqual(['hämeen']);
  });

  test('are ranked from the pickup', async () => {
    const {searchPlaces, device} = await renderSearch();

    await typeSearch('Destination', 'hämeen');

    expect(searchPlaces.mock.calls[0]?.[1].near).toEqual(device.state.position);
  });

  test('of a superseded query are aborted', async () => {
    const {searchPlaces} = await renderSearch();
    searchPlaces.mockReturnValueOnce(new Promise(() => {}));

    await typeSearch('Destination', 'hel');
    await typeSearch('Destination', 'hämeen');

    expect(searchPlaces.mock.calls[0]?.[1].signal?.aborted).toBe(true);
  });

  test('highlight the match', async () => {
    await renderSearch();

    await typeSearch('Destination', 'hämeen');

    expect(screen.getByText('Hämeen')).toBeOnTheScreen();
  });

  test('show the municipality and the distance', async () => {
    await renderSearch();

    await typeSearch('Destination', 'hämeen');

    expect(screen.getByText('Tampere · 2.4 km')).toBeOnTheScreen();
  });

  test('mark an approximate house number', async () => {
    const {searchPlaces} = await renderSearch();
    searchPlaces.mockResolvedValueOnce([
      {...fakeAddressSearch.CURRENT_PLACE, approximate: true},
    ]);

    await typeSearch('Destination', 'Mannerheimintie 999');

    expect(screen.getByText(/Nearest house number/)).toBeOnTheScreen();
  });

  test('say when nothing matches', async () => {
    await renderSearch();

    await typeSearch('Destination', 'Atlantis');

    expect(screen.getByText('No places found')).toBeOnTheScreen();
  });

  test('lead to the map when nothing matches', async () => {
    await renderSearch();
    await typeSearch('Destination', 'Atlantis');

    await pressControl('Choose on map');

    expect(
      screen.getByRole('button', {name: 'Confirm destination'}),
    ).toBeOnTheScreen();
  });

  test('can be retried after a failure', async () => {
    const {searchPlaces} = await renderSearch();
    const error = new ApiError('network');
    searchPlaces
      .mockRejectedValueOnce(error)
      .mockRejectedValueOnce(error)
      .mockRejectedValueOnce(error);
    await typeSearch('Destination', 'hämeen');
    await advanceTime(5000);

    await pressControl('Try again');

    expect(screen.getByText('Hämeenkatu 1')).toBeOnTheScreen();
  });

  test('can be saved', async () => {
    const {server} = await renderSearch();
    await typeSearch('Destination', 'hämeen');

    await pressControl('Save this place');
    await pressControl('Work');

    expect(server.rider.savedPlaces).toMatchObject([
      {kind: 'work', label: 'Hämeenkatu 1, Tampere'},
    ]);
  });
});

describe('after a stop is chosen', () => {
  test('an empty field asks for the missing destination', async () => {
    await renderRiderHome();
    await pressControl(/^Pickup: /);
    await typeSearch('Pickup', 'hämeen');

    await pressControl(/^Hämeenkatu 1/);

    expect(screen.getByLabelText('Destination')).toHaveDisplayValue('');
  });

  test('a field asks for the pickup when location is refused', async () => {
    await renderRiderHome({deviceState: {locationAccess: 'blocked'}});
    await pressControl(/^Destination: /);
    await typeSearch('Destination', 'hämeen');

    await pressControl(/^Hämeenkatu 1/);

    expect(screen.getByLabelText('Pickup')).toBeOnTheScreen();
  });
});

test('swaps the two ends', async () => {
  await renderRiderHome();
  await chooseDestination();

  await pressControl(/^Destination: /);
  await pressControl('Swap pickup and destination');

  expect(getStopNames()).toEqual([
    'Pickup: Hämeenkatu 1, Tampere',
    'Destination: Mannerheimintie 1, Helsinki',
  ]);
});

test('returns a typed pickup to the current location', async () => {
  await renderRiderHome();
  await chooseDestination('Helsinki Airport');
  await pressControl(/^Pickup: /);
  await typeSearch('Pickup', 'hämeen');
  await pressControl(/^Hämeenkatu 1/);

  await pressControl(/^Pickup: /);
  await pressControl(/Current location/);

  expect(getStopNames()[0]).toBe('Pickup: Mannerheimintie 1, Helsinki');
});

describe('choosing on the map', () => {
  const POINT = {lat: 68.9, lng: 27.0};

  async function movePin() {
    await pressControl('Choose on map');
    fireEvent(screen.getByTestId('map'), 'centerChange', POINT);
    await advanceTime();
  }

  test('sends the point under the pin', async () => {
    const {server} = await renderSearch();

    await movePin();
    await pressControl('Confirm destination');
    await pressControl('Request offers');

    expect(getLastBody(server, '/requests')).toMatchObject({
      dropLat: POINT.lat,
      dropLng: POINT.lng,
    });
  });

  test('says "near" far from any address', async () => {
    const {findNearestPlace} = await renderSearch();
    findNearestPlace.mockResolvedValue({
      ...fakeAddressSearch.CURRENT_PLACE,
      label: 'Inari',
      approximate: true,
    });

    await movePin();

    expect(screen.getByText('Near Inari')).toBeOnTheScreen();
  });

  test('refuses a point outside Finland', async () => {
    const {findNearestPlace} = await renderSearch();
    findNearestPlace.mockRejectedValue(new ApiError('outside_finland', 422));

    await movePin();

    expect(screen.getByText('Service only in Finland')).toBeOnTheScreen();
    expect(
      screen.getByRole('button', {name: 'Confirm destination'}),
    ).toBeDisabled();
  });
});

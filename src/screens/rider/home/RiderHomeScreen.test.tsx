import {act, fireEvent, screen} from '@testing-library/react-native';
import {NETWORK_FAILURE, Refusal} from '../../../../dev/fakeServer/fakeRouter';
import {buildRiderRequest} from '../../../../dev/fakeServer/records/requests';
import {
  buildRiderTrip,
  formatTimeFromNow,
} from '../../../../dev/fakeServer/records/trips';
import {pressControl} from '../../../../dev/jest/interactions';
import {
  chooseDestination,
  getLastBody,
  renderOffers,
  renderRiderHome,
  renderWithTrips,
  typeSearch,
} from '../../../../dev/jest/riderScenarios';

const HOME_PLACE = {
  label: 'Fleminginkatu 5, Helsinki',
  lat: 60.185,
  lng: 24.953,
};

describe('pickup', () => {
  test('is the exact position, named after the nearest address', async () => {
    const position = {lat: 60.16871, lng: 24.94232};
    const {server} = await renderRiderHome({deviceState: {position}});

    await chooseDestination();
    await pressControl('Request offers');

    expect(getLastBody(server, '/requests')).toMatchObject({
      pickupLabel: 'Mannerheimintie 1, Helsinki',
      pickupLat: position.lat,
      pickupLng: position.lng,
    });
  });

  test('is filled once the rider allows location', async () => {
    await renderRiderHome({deviceState: {locationAccess: 'requestable'}});

    await pressControl('Use my location');
    await pressControl('Continue');

    expect(screen.getByText('Mannerheimintie 1, Helsinki')).toBeOnTheScreen();
  });

  test('is typed when location is refused', async () => {
    await renderRiderHome({deviceState: {locationAccess: 'blocked'}});

    await pressControl('Pickup: Enter the pickup address');
    await typeSearch('Pickup', 'hämeen');
    await pressControl(/^Hämeenkatu 1/);

    expect(
      screen.getByRole('button', {name: 'Pickup: Hämeenkatu 1, Tampere'}),
    ).toBeOnTheScreen();
  });

  test('is not taken from an approximate position', async () => {
    await renderRiderHome({deviceState: {locationAccess: 'approximate'}});

    expect(screen.getByText('Enter the pickup address')).toBeOnTheScreen();
  });

  test('is asked for when the phone gets no fix', async () => {
    const {device} = await renderRiderHome({
      deviceState: {locationAccess: 'requestable'},
    });
    jest
      .spyOn(device.services.location, 'getCurrentPosition')
      .mockRejectedValue(new Error('timeout'));

    await pressControl('Use my location');
    await pressControl('Continue');

    expect(screen.getByText(/Your location was not found/)).toBeOnTheScreen();
  });

  test('is not an earlier position when the phone loses its fix', async () => {
    const {device} = await renderRiderHome();
    jest
      .spyOn(device.services.location, 'getCurrentPosition')
      .mockRejectedValue(new Error('timeout'));

    await pressControl('My trips', 'tab');
    await pressControl('Home', 'tab');

    expect(
      screen.queryByRole('button', {name: /^Pickup: Mannerheimintie/}),
    ).toBeNull();
    expect(screen.getByText(/Your location was not found/)).toBeOnTheScreen();
  });

  test('follows the phone when Home is shown again', async () => {
    const {device} = await renderRiderHome();
    const position = {lat: 60.2, lng: 24.9};
    device.update({position});

    await pressControl('My trips', 'tab');
    await pressControl('Home', 'tab');

    expect(screen.getByTestId('map').props.camera.points).toEqual([position]);
  });
});

test('the locate button returns a chosen pickup to the phone', async () => {
  await renderRiderHome();
  fireEvent(screen.getByTestId('map'), 'layout', {
    nativeEvent: {layout: {height: 800}},
  });
  await pressControl(/^Pickup: /);
  await typeSearch('Pickup', 'hämeen');
  await pressControl(/^Hämeenkatu 1/);
  await pressControl('Back');

  await pressControl('Pick me up at my location');

  expect(screen.getByText('Mannerheimintie 1, Helsinki')).toBeOnTheScreen();
});

describe('destination shortcuts', () => {
  test('a saved place fills the destination with one tap', async () => {
    await renderRiderHome({
      records: {savedPlaces: [{...HOME_PLACE, id: 'place-1', kind: 'home'}]},
    });

    await pressControl('Go to Home');

    expect(screen.getByText(HOME_PLACE.label)).toBeOnTheScreen();
  });

  test('a recent destination fills the destination with one tap', async () => {
    await renderRiderHome({records: {recentDestinations: [HOME_PLACE]}});

    await pressControl('Go to Fleminginkatu 5');

    expect(screen.getByText(HOME_PLACE.label)).toBeOnTheScreen();
  });

  test('the pickup is not among them', async () => {
    const pickup = {...HOME_PLACE, label: 'Mannerheimintie 1, Helsinki'};
    await renderRiderHome({records: {recentDestinations: [pickup]}});

    expect(
      screen.queryByRole('button', {name: /^Go to /}),
    ).not.toBeOnTheScreen();
  });

  test('a recent destination that is also saved shows once', async () => {
    await renderRiderHome({
      records: {
        savedPlaces: [{...HOME_PLACE, id: 'place-1', kind: 'home'}],
        recentDestinations: [HOME_PLACE],
      },
    });

    expect(screen.getAllByRole('button', {name: /^Go to /})).toHaveLength(1);
  });
});

describe('Request offers', () => {
  test('opens the search while the destination is missing', async () => {
    await renderRiderHome();

    await pressControl('Request offers');

    expect(screen.getByLabelText('Destination')).toBeOnTheScreen();
  });

  test('is disabled offline', async () => {
    const {device} = await renderRiderHome();

    act(() => device.update({isConnected: false}));

    expect(screen.getByRole('button', {name: 'Request offers'})).toBeDisabled();
  });

  test('shows the refusal of a point outside Finland', async () => {
    const {server} = await renderRiderHome();
    server.failNext('post', '/requests', new Refusal(422, 'outside_finland'));

    await chooseDestination();
    await pressControl('Request offers');

    expect(screen.getByText('Service only in Finland')).toBeOnTheScreen();
  });

  test('clears a refusal when the form changes', async () => {
    const {server} = await renderRiderHome();
    server.failNext('post', '/requests', new Refusal(422, 'outside_finland'));
    await chooseDestination();
    await pressControl('Request offers');

    await chooseDestination('Helsinki Airport');

    expect(screen.queryByText('Service only in Finland')).not.toBeOnTheScreen();
  });

  test('retries a lost request with the same body and idempotency key', async () => {
    const {server} = await renderRiderHome();
    server.failNext('post', '/requests', NETWORK_FAILURE);
    await chooseDestination();
    await pressControl('Request offers');

    await pressControl('Try again');

    const [first, second] = server.getRequests('post', '/requests');
    expect(second).toEqual(first);
  });

  test('opens the first request when one is already open', async () => {
    const {server} = await renderRiderHome();
    server.rider.requests = [
      buildRiderRequest({dropLabel: 'Pasila, Helsinki'}),
    ];
    server.failNext(
      'post',
      '/requests',
      new Refusal(409, 'open_request_exists'),
    );

    await chooseDestination();
    await pressControl('Request offers');

    expect(
      screen.getByText('You already have an open request.'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Pasila, Helsinki')).toBeOnTheScreen();
  });
});

describe('activity card', () => {
  test('leads to the open request', async () => {
    await renderOffers();
    await pressControl('Back');

    await pressControl(/Your request is open/);

    expect(screen.getByText('Waiting for offers…')).toBeOnTheScreen();
  });

  test('counts the offers that can be accepted', async () => {
    await renderOffers({offers: [{}, {}, {status: 'withdrawn'}]});

    await pressControl('Back');

    expect(screen.getByText(/^2 offers · /)).toBeOnTheScreen();
  });

  test('leads to the active trip', async () => {
    await renderWithTrips(buildRiderTrip());
    await pressControl('Back');

    await pressControl(/Trip in progress/);

    expect(screen.getByText('KTX-482')).toBeOnTheScreen();
  });

  test('leads to the earliest booking', async () => {
    const buildBooking = (id: string, minutes: number) =>
      buildRiderTrip({
        id,
        pickupTime: formatTimeFromNow(minutes),
        promisedPickupAt: formatTimeFromNow(minutes),
        activeFrom: formatTimeFromNow(minutes - 30),
      });
    await renderWithTrips(
      buildBooking('later', 300),
      buildBooking('sooner', 120),
    );

    await pressControl(/Booked: Today 14:00/);

    expect(screen.getByText('Your ride is booked')).toBeOnTheScreen();
  });
});

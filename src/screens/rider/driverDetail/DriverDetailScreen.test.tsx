import {act, screen} from '@testing-library/react-native';
import {NETWORK_FAILURE, Refusal} from '../../../../dev/fakeServer/fakeRouter';
import {
  buildDriverProfile,
  buildRiderOffer,
} from '../../../../dev/fakeServer/records/requests';
import {buildRiderTrip} from '../../../../dev/fakeServer/records/trips';
import {emitEvent, pressControl} from '../../../../dev/jest/interactions';
import {advanceTime, user} from '../../../../dev/jest/renderApp';
import {getLastBody, renderOffers} from '../../../../dev/jest/riderScenarios';
import type {RiderOffer} from '../../../api/offers';
import type {DriverProfile} from '../../../api/ratings';

const ACCEPT_PATH = '/offers/{offer_id}/accept';
const HIGH_PRICE = {priceCents: 28_000, requiresPriceAgreement: true};

async function renderDriverDetail(
  offer: Partial<RiderOffer> = {},
  profile: Partial<DriverProfile> = {},
) {
  const app = await renderOffers({
    offers: [offer],
    records: {driverProfile: buildDriverProfile(profile)},
  });
  await pressControl(/Mikko/);
  return app;
}

describe('profile', () => {
  test('shows the average, the reviews and the vehicle', async () => {
    await renderDriverDetail();

    expect(screen.getByText('4.8')).toBeOnTheScreen();
    expect(screen.getByText('Clean car and a calm drive.')).toBeOnTheScreen();
    expect(screen.getByText('4 passenger seats')).toBeOnTheScreen();
  });

  test('counts the ratings of each star', async () => {
    await renderDriverDetail();

    expect(screen.getByLabelText('5 stars: 107 ratings')).toBeOnTheScreen();
    expect(screen.getByLabelText('1 star: 0 ratings')).toBeOnTheScreen();
  });

  test('lists a rating that has no comment', async () => {
    const review = {
      id: 'review-1',
      stars: 3,
      comment: null,
      createdOn: '2027-01-08',
    };
    await renderDriverDetail({}, {reviews: [review]});

    expect(screen.getByLabelText('3 stars')).toBeOnTheScreen();
  });

  test('shows "New" in place of a score', async () => {
    await renderDriverDetail(
      {},
      {ratingAvg: null, ratingCount: 0, reviews: []},
    );

    expect(screen.getByText('New')).toBeOnTheScreen();
  });

  test('shows measured punctuality', async () => {
    await renderDriverDetail({}, {onTimePercent: 96, cancelledPercent: 2});

    expect(screen.getByText('On time on 96% of trips')).toBeOnTheScreen();
    expect(screen.getByText('Cancelled 2% of trips')).toBeOnTheScreen();
  });

  test('keeps a report that is closed unsent', async () => {
    await renderDriverDetail();
    await pressControl('Report this review');
    await user.paste(screen.getByDisplayValue(''), 'It names a person');

    await pressControl('Close');
    await pressControl('Report this review');

    expect(screen.getByDisplayValue('It names a person')).toBeOnTheScreen();
  });

  test('reports a review', async () => {
    const {server} = await renderDriverDetail();

    await pressControl('Report this review');
    await user.paste(screen.getByDisplayValue(''), 'It names a person');
    await pressControl(/^Send/);

    expect(
      server.getRequests('post', '/reviews/{review_id}/report'),
    ).toHaveLength(1);
  });
});

describe('acceptance', () => {
  test('sends nothing before the confirmation', async () => {
    const {server} = await renderDriverDetail();

    await pressControl('Accept offer');

    expect(server.getRequests('post', ACCEPT_PATH)).toEqual([]);
  });

  test('of a scheduled request names the day', async () => {
    await renderOffers({
      request: {
        pickupTime: '2027-01-20T02:30:00Z',
        expiresAt: '2027-01-20T02:00:00Z',
      },
      offers: [{}],
    });
    await pressControl(/Mikko/);

    await pressControl('Accept offer');

    expect(screen.getByText(/Mikko · Wed 20 Jan 04:30/)).toBeOnTheScreen();
  });

  test('leaves only Home behind the trip', async () => {
    await renderDriverDetail();
    await pressControl('Accept offer');
    await pressControl('Confirm');

    await pressControl('Back');

    expect(screen.getByText('Where to, Aino?')).toBeOnTheScreen();
    expect(screen.queryByText('Your request is open')).not.toBeOnTheScreen();
  });

  test('above €100 is disabled without the agreement', async () => {
    await renderDriverDetail(HIGH_PRICE);

    await pressControl('Accept offer');

    expect(screen.getByRole('button', {name: 'Confirm'})).toBeDisabled();
  });

  test('above €100 sends the agreement', async () => {
    const {server} = await renderDriverDetail(HIGH_PRICE);

    await pressControl('Accept offer');
    await pressControl('I agree to the price of €280', 'checkbox');
    await pressControl('Confirm');

    expect(getLastBody(server, ACCEPT_PATH)).toEqual({highPriceAgreed: true});
  });

  test('is disabled offline', async () => {
    const {device} = await renderDriverDetail();

    act(() => device.update({isConnected: false}));

    expect(screen.getByRole('button', {name: 'Accept offer'})).toBeDisabled();
  });

  test('is retried with the same idempotency key', async () => {
    const {server} = await renderDriverDetail();
    server.failNext('post', ACCEPT_PATH, NETWORK_FAILURE);
    await pressControl('Accept offer');
    await pressControl('Confirm');

    await pressControl('Try again');

    const [first, second] = server.getRequests('post', ACCEPT_PATH);
    expect(second).toEqual(first);
  });

  test('is no longer offered after a withdrawal', async () => {
    const {server} = await renderDriverDetail();

    await emitEvent(
      server,
      'offer:update',
      buildRiderOffer({version: 2, status: 'withdrawn'}),
    );

    expect(
      screen.getByRole('button', {name: 'Back to offers'}),
    ).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', {name: 'Accept offer'}),
    ).not.toBeOnTheScreen();
  });
});

describe('"Offer no longer available"', () => {
  test('follows a refusal', async () => {
    const {server} = await renderDriverDetail();
    server.failNext('post', ACCEPT_PATH, new Refusal(409, 'offer_unavailable'));

    await pressControl('Accept offer');
    await pressControl('Confirm');

    expect(screen.getByText('Offer no longer available')).toBeOnTheScreen();
  });

  test('follows a refusal that arrives after an event has opened the trip', async () => {
    const {server} = await renderDriverDetail();
    server.handle('post', ACCEPT_PATH, async () => {
      await new Promise(resolve => setTimeout(resolve, 3000));
      throw new Refusal(409, 'offer_unavailable');
    });
    await pressControl('Accept offer');
    await pressControl('Confirm');
    server.trips.items = [buildRiderTrip()];

    await emitEvent(server, 'trip:status', buildRiderTrip());
    await advanceTime(3000);

    expect(screen.getByText('KTX-482')).toBeOnTheScreen();
    expect(screen.getByText('Offer no longer available')).toBeOnTheScreen();
  });

  test('shows when another device accepts during the confirmation', async () => {
    const {server} = await renderDriverDetail();
    await pressControl('Accept offer');
    server.trips.items = [buildRiderTrip()];

    await emitEvent(server, 'trip:status', buildRiderTrip());

    expect(screen.getByText('Offer no longer available')).toBeOnTheScreen();
  });

  test('does not show when the event of its own acceptance precedes the response', async () => {
    const {server} = await renderDriverDetail();
    server.handle('post', ACCEPT_PATH, () => new Promise(() => {}));
    await pressControl('Accept offer');
    await pressControl('Confirm');
    server.trips.items = [buildRiderTrip()];

    await emitEvent(server, 'trip:status', buildRiderTrip());

    expect(
      screen.queryByText('Offer no longer available'),
    ).not.toBeOnTheScreen();
  });
});

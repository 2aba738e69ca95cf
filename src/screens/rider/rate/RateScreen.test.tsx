import {act, screen} from '@testing-library/react-native';
import {NETWORK_FAILURE} from '../../../../dev/fakeServer/fakeRouter';
import {
  buildCompletedTrip,
  formatTimeFromNow,
} from '../../../../dev/fakeServer/records/trips';
import {pressControl} from '../../../../dev/jest/interactions';
import {advanceTime, restartApp, user} from '../../../../dev/jest/renderApp';
import {
  getLastBody,
  renderWithTrips,
} from '../../../../dev/jest/riderScenarios';

const RATING_PATH = '/trips/{trip_id}/rating';
const QUESTION = 'How was your ride with Mikko?';
const DAY_MS = 24 * 60 * 60_000;

function renderRate() {
  return renderWithTrips(buildCompletedTrip());
}

async function sendRating(stars: number, comment = '') {
  await pressControl(`${stars} stars`, 'radio');
  await user.paste(screen.getByLabelText('Comment (optional)'), comment);
  await pressControl('Send rating');
}

test('shows the final price and how far under the offer it was', async () => {
  await renderRate();

  expect(
    screen.getByText('Final price €38, €2 under the offer'),
  ).toBeOnTheScreen();
});

test('sends the stars and the comment', async () => {
  const {server} = await renderRate();

  await sendRating(4, 'Smooth ride');

  expect(getLastBody(server, RATING_PATH)).toEqual({
    stars: 4,
    comment: 'Smooth ride',
  });
});

test('asks for stars before it sends', async () => {
  const {server} = await renderRate();

  await pressControl('Send rating');

  expect(screen.getByText('Choose 1 to 5 stars first')).toBeOnTheScreen();
  expect(server.getRequests('post', RATING_PATH)).toEqual([]);
});

test('refuses a comment over 500 characters', async () => {
  await renderRate();

  await sendRating(4, 'x'.repeat(501));

  expect(screen.getByText('At most 500 characters')).toBeOnTheScreen();
});

test('keeps the comment when sending fails', async () => {
  const {server} = await renderRate();
  server.failNext('post', RATING_PATH, NETWORK_FAILURE);

  await sendRating(4, 'Smooth ride');

  expect(screen.getByDisplayValue('Smooth ride')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Try again'})).toBeOnTheScreen();
});

test.each([
  [3, 0],
  [4, 1],
])(
  'after %i stars requests a store review %i times',
  async (stars, expected) => {
    const {device} = await renderRate();

    await sendRating(stars);

    expect(device.log.reviewRequestCount).toBe(expected);
  },
);

test('shows the details of a trip that is already rated when its notification is pressed', async () => {
  const {device} = await renderWithTrips(
    buildCompletedTrip({ratingStars: 5, canRateUntil: null}),
  );

  act(() => device.pressNotification({type: 'ratingPrompt', tripId: 'trip-1'}));
  await advanceTime();

  expect(screen.getByText('Your rating')).toBeOnTheScreen();
});

describe('prompt', () => {
  async function skipAndRestart(daysLater: number) {
    const app = await renderRate();
    await pressControl('Skip');
    await restartApp(app, () =>
      jest.setSystemTime(Date.now() + daysLater * DAY_MS),
    );
  }

  test('returns on a launch within 7 days of a skip', async () => {
    await skipAndRestart(6);

    expect(screen.getByText(QUESTION)).toBeOnTheScreen();
  });

  test('does not return after 7 days', async () => {
    await skipAndRestart(7);

    expect(screen.queryByText(QUESTION)).not.toBeOnTheScreen();
  });

  test('does not return after a rating', async () => {
    const app = await renderRate();
    await sendRating(5);

    await restartApp(app);

    expect(screen.queryByText(QUESTION)).not.toBeOnTheScreen();
  });

  test('does not go back to a trip older than the last prompted one', async () => {
    const olderTrip = buildCompletedTrip({
      id: 'older',
      promisedPickupAt: formatTimeFromNow(-600),
      canRateUntil: formatTimeFromNow(600),
    });
    const app = await renderWithTrips(olderTrip, buildCompletedTrip());
    await sendRating(5);

    await restartApp(app);

    expect(screen.queryByText(QUESTION)).not.toBeOnTheScreen();
  });
});

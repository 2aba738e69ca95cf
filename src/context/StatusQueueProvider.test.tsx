import {screen} from '@testing-library/react-native';
import {NETWORK_FAILURE, Refusal} from '../../dev/fakeServer/fakeRouter';
import {buildDriverTrip} from '../../dev/fakeServer/records/trips';
import {renderDriverApp} from '../../dev/jest/driverScenarios';
import {pressControl, setReachable} from '../../dev/jest/interactions';
import {advanceTime, renderApp} from '../../dev/jest/renderApp';

const STATUS_PATH = '/trips/{trip_id}/status';
const getSentTaps = server => server.getRequests('post', STATUS_PATH);

async function openTrip() {
  const trip = buildDriverTrip();
  const app = await renderDriverApp({trips: [trip]});
  // The query cache is written to storage at most once a second.
  await advanceTime(2000);
  return {trip, ...app};
}

async function queueTwoTaps() {
  const app = await openTrip();
  await setReachable(app.server, false);
  await pressControl('Arrived');
  await pressControl('Passenger on board');
  return app;
}

test('offline taps advance the screen and show as pending', async () => {
  await queueTwoTaps();

  expect(screen.getByText('Drop off Aino')).toBeOnTheScreen();
  expect(
    screen.getByText('Waiting to send: At pickup, On board'),
  ).toBeOnTheScreen();
});

test('taps replay in order with their expected status', async () => {
  const {server} = await queueTwoTaps();

  await setReachable(server, true);

  expect(getSentTaps(server).map(({body}) => body)).toEqual([
    {status: 'arrived', expectedStatus: 'assigned'},
    {status: 'onboard', expectedStatus: 'arrived'},
  ]);
  expect(screen.queryByText(/Waiting to send/)).toBeNull();
});

test('a trip can be completed offline', async () => {
  const {server, trip} = await queueTwoTaps();
  await pressControl('Completed');
  await pressControl('Complete trip');

  await setReachable(server, true);

  expect(trip).toMatchObject({status: 'completed', finalPriceCents: 4000});
});

test('the trip and its pending taps are readable after an offline restart', async () => {
  const {server, device, unmount} = await queueTwoTaps();
  unmount();

  await renderApp({server, device});

  expect(screen.getByText('Drop off Aino')).toBeOnTheScreen();
  expect(screen.getByText('Helsinki Airport, Vantaa')).toBeOnTheScreen();
});

test('a lost response is retried with the same key', async () => {
  const {server} = await openTrip();
  server.failNext('post', STATUS_PATH, NETWORK_FAILURE);

  await pressControl('Arrived');
  await advanceTime(6000);

  const [first, retry] = getSentTaps(server);
  expect(retry.idempotencyKey).toEqual(expect.any(String));
  expect(retry).toEqual(first);
});

test('each tap has a key of its own', async () => {
  const {server} = await queueTwoTaps();

  await setReachable(server, true);

  const [first, second] = getSentTaps(server);
  expect(second.idempotencyKey).not.toBe(first.idempotencyKey);
});

describe('a stale tap', () => {
  async function replayOnCancelledTrip() {
    const {server, trip} = await queueTwoTaps();
    Object.assign(trip, {status: 'cancelledByRider', version: 2});
    server.failNext('post', STATUS_PATH, new Refusal(409, 'stale_status'));
    await setReachable(server, true);
    return server;
  }

  test('drops the taps after it', async () => {
    const server = await replayOnCancelledTrip();

    await advanceTime(6000);

    expect(getSentTaps(server)).toHaveLength(1);
  });

  test('is explained beside the real status', async () => {
    await replayOnCancelledTrip();

    expect(screen.getByText('Your update was not saved')).toBeOnTheScreen();
    expect(screen.getByText('The rider cancelled')).toBeOnTheScreen();
  });
});

describe('after a 401', () => {
  async function expireSessionOnTap() {
    const app = await openTrip();
    app.server.failNext(
      'post',
      STATUS_PATH,
      new Refusal(401, 'unauthenticated'),
    );
    await pressControl('Arrived');
    await advanceTime(2000);
    app.unmount();
    return app;
  }

  test('the same user replays the tap with its original key', async () => {
    const {server, device} = await expireSessionOnTap();

    await renderApp({server, device});

    const [refused, replayed] = getSentTaps(server);
    expect(replayed).toEqual(refused);
  });

  test('another user does not replay the tap', async () => {
    const {server, device, trip} = await expireSessionOnTap();
    server.account.me.id = 'user-2';

    await renderApp({server, device});

    expect(trip.status).toBe('assigned');
  });
});

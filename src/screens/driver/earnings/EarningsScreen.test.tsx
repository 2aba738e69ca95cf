import {fireEvent, screen} from '@testing-library/react-native';
import {BarChart} from 'react-native-gifted-charts';
import {
  buildEarningsEntry,
  buildEarningsSummary,
} from '../../../../dev/fakeServer/records/driver';
import {renderDriverApp} from '../../../../dev/jest/driverScenarios';
import {pressControl, setReachable} from '../../../../dev/jest/interactions';
import {advanceTime} from '../../../../dev/jest/renderApp';

async function openEarnings(summary = {}, earnings = [buildEarningsEntry()]) {
  const app = await renderDriverApp({
    earnings,
    earningsSummary: buildEarningsSummary(summary),
  });
  await pressControl('Earnings', 'tab');
  return app;
}

test("shows the week's fares, trips and fees", async () => {
  await openEarnings({
    fareTotalCents: 128400,
    feeTotalCents: 6420,
    tripCount: 31,
  });

  expect(screen.getByText('Fares, 11–17 January')).toBeOnTheScreen();
  expect(screen.getByText('€1,284.00')).toBeOnTheScreen();
  expect(screen.getByText('31 trips · fees €64.20')).toBeOnTheScreen();
});

test('names both months of a week that spans two', async () => {
  await openEarnings({firstDate: '2026-12-28', lastDate: '2027-01-03'});

  expect(screen.getByText('Fares, 28 December–3 January')).toBeOnTheScreen();
});

test('lists each trip with its fee under its day', async () => {
  await openEarnings();

  expect(screen.getByText('Friday 15 January')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', {name: /Kluuvi → Helsinki Airport/}),
  ).toHaveTextContent(/11:00€38\.00fee €1\.90/);
});

test('totals the kilometres that return rides saved', async () => {
  await openEarnings({emptyKmSaved: 184});

  expect(screen.getByText(/saved you 184 empty km/)).toBeOnTheScreen();
});

test('the chart scales its bars to the best day', async () => {
  await openEarnings({
    tripCount: 2,
    buckets: [
      {startsAt: '2027-01-10T22:00:00Z', fareTotalCents: 2000},
      {startsAt: '2027-01-11T22:00:00Z', fareTotalCents: 8000},
    ],
  });

  fireEvent(screen.getByRole('img', {name: 'Mon €20, Tue €80'}), 'layout', {
    nativeEvent: {layout: {width: 320}},
  });
  await advanceTime(1000);

  expect(screen.UNSAFE_getByType(BarChart).props.data).toMatchObject([
    {value: 0.25},
    {value: 1},
  ]);
});

test('a chip selects another period', async () => {
  const {server} = await openEarnings();
  server.handle('get', '/me/driver/earnings/summary', ({query}) =>
    buildEarningsSummary({tripCount: query.period === 'month' ? 90 : 0}),
  );

  await pressControl('This month');

  expect(screen.getByText(/^90 trips/)).toBeOnTheScreen();
});

test('says so when the period has no trips', async () => {
  await openEarnings({}, []);

  expect(screen.getByText('No trips in this period')).toBeOnTheScreen();
});

test('offers a retry when it is opened offline', async () => {
  const {server} = await renderDriverApp();
  await setReachable(server, false);

  await pressControl('Earnings', 'tab');
  await advanceTime(4000);

  expect(screen.getByRole('button', {name: 'Try again'})).toBeOnTheScreen();
});

import {screen} from '@testing-library/react-native';
import {NETWORK_FAILURE} from '../../dev/fakeServer/fakeRouter';
import {buildCompletedTrip} from '../../dev/fakeServer/records/trips';
import {pressControl, replaceText} from '../../dev/jest/interactions';
import {renderWithTrips} from '../../dev/jest/riderScenarios';

const REPORT_PATH = '/trips/{trip_id}/report';

async function renderReport(text) {
  const app = await renderWithTrips(buildCompletedTrip({canRateUntil: null}));
  await pressControl('My trips', 'tab');
  await pressControl(/Helsinki Airport/);
  await pressControl('Report a problem');
  await replaceText('What happened?', text);
  return app;
}

test.each([
  ['a blank report', ' ', 'Fill in this field'],
  ['an overlong report', 'a'.repeat(1001), 'At most 1000 characters'],
])('refuses %s without a call', async (_, text, message) => {
  const {server} = await renderReport(text);

  await pressControl('Send report');

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(server.getRequests('post', REPORT_PATH)).toEqual([]);
});

test('sends the same text on retry after a network failure', async () => {
  const {server} = await renderReport('I left my bag.');
  server.failNext('post', REPORT_PATH, NETWORK_FAILURE);
  await pressControl('Send report');

  await pressControl('Try again');

  expect(server.getRequests('post', REPORT_PATH)[1].body).toEqual({
    description: 'I left my bag.',
  });
});

test('keeps the text when the sheet is closed unsent', async () => {
  await renderReport('I left my bag.');

  await pressControl('Close');
  await pressControl('Report a problem');

  expect(screen.getByDisplayValue('I left my bag.')).toBeOnTheScreen();
});

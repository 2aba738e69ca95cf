import {screen} from '@testing-library/react-native';
import {buildCompanyDriver} from '../../../../dev/fakeServer/records/companies';
import {renderAdmin} from '../../../../dev/jest/accountScenarios';
import {pressControl, pressText} from '../../../../dev/jest/interactions';

const INVITE = {code: 'ABCD2345', expiresAt: '2027-01-22T10:00:00Z'};

async function renderDrivers(records) {
  const app = await renderAdmin(records);
  await pressText('Drivers');
  return app;
}

test('lists a created invite code with its expiry', async () => {
  await renderDrivers();

  await pressControl('Create invite code');

  expect(screen.getByText('K7MPX4QD')).toBeOnTheScreen();
  expect(screen.getByText('Works once, until 22 Jan 2027')).toBeOnTheScreen();
});

test('copies the bare code', async () => {
  const {device} = await renderDrivers({invites: [INVITE]});

  await pressControl('Copy');

  expect(device.log.copied).toEqual(['ABCD2345']);
});

test('shares the code with instructions', async () => {
  const {device} = await renderDrivers({invites: [INVITE]});

  await pressControl('Share');

  expect(device.log.shared).toEqual([
    expect.stringContaining('enter the code ABCD2345'),
  ]);
});

test('revokes a code after confirmation', async () => {
  await renderDrivers({invites: [INVITE]});
  await pressControl('Revoke ABCD2345');

  await pressControl('Revoke');

  expect(screen.queryByText(/ABCD2345/)).not.toBeOnTheScreen();
});

test('removes a driver after confirmation', async () => {
  await renderDrivers({drivers: [buildCompanyDriver()]});
  await pressControl('Remove Mikko Laine');

  await pressControl('Remove');

  expect(screen.getByText('No drivers yet')).toBeOnTheScreen();
});

test('keeps a driver when the removal is cancelled', async () => {
  const {server} = await renderDrivers({drivers: [buildCompanyDriver()]});
  await pressControl('Remove Mikko Laine');

  await pressControl('Cancel');

  expect(server.company.drivers).toHaveLength(1);
});

test("gives an admin who starts driving the driver's tabs", async () => {
  await renderDrivers();

  await pressControl('I also drive');

  expect(screen.getByRole('tab', {name: 'Earnings'})).toBeOnTheScreen();
});

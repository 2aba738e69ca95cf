import {act, screen} from '@testing-library/react-native';
import {Refusal} from '../../../../dev/fakeServer/fakeRouter';
import {
  buildCompany,
  buildCompanyDriver,
  buildStatement,
} from '../../../../dev/fakeServer/records/companies';
import {buildVehicle} from '../../../../dev/fakeServer/records/trips';
import {
  ADMIN,
  renderAccount,
  renderAdmin,
} from '../../../../dev/jest/accountScenarios';
import {
  pressControl,
  pressText,
  replaceText,
} from '../../../../dev/jest/interactions';
import {advanceTime} from '../../../../dev/jest/renderApp';

test('shows an approval without a manual refresh', async () => {
  const {server} = await renderAdmin({
    detail: buildCompany({status: 'pending'}),
  });
  server.company.detail.status = 'approved';

  act(() => server.emit('company:changed', {companyId: ADMIN.companyId}));
  await advanceTime();

  expect(screen.getByText('Approved')).toBeOnTheScreen();
});

test.each([
  ['pending', 'Changes needed'],
  ['suspended', 'Your company is suspended'],
])("shows the operator's reason for a %s company", async (status, title) => {
  await renderAdmin({
    detail: buildCompany({status, statusReason: 'The licence has expired.'}),
  });

  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(screen.getByText(/^The licence has expired/)).toBeOnTheScreen();
});

test('counts the finished steps of the set-up', async () => {
  await renderAdmin({
    detail: buildCompany({status: 'pending'}),
    vehicles: [buildVehicle()],
  });

  expect(screen.getByText('Set-up: 1 of 4 done')).toBeOnTheScreen();
});

test('hides the checklist once the company can make offers', async () => {
  await renderAdmin({
    vehicles: [buildVehicle()],
    drivers: [buildCompanyDriver()],
  });

  expect(screen.getByText('1 vehicle')).toBeOnTheScreen();
  expect(screen.queryByText(/^Set-up/)).not.toBeOnTheScreen();
});

test('counts a driver who joined while another tab was open', async () => {
  const {server} = await renderAdmin();
  await pressControl('Profile', 'tab');
  server.company.drivers = [buildCompanyDriver()];

  await pressControl('Company', 'tab');

  expect(screen.getByText('1 driver')).toBeOnTheScreen();
});

test('an unpaid statement is one tap away', async () => {
  await renderAdmin({statements: [buildStatement()]});

  await pressText('December 2026');

  expect(screen.getByText('Reference number')).toBeOnTheScreen();
});

test('does not list a paid statement', async () => {
  await renderAdmin({statements: [buildStatement({status: 'paid'})]});

  expect(screen.queryByText('Unpaid statements')).not.toBeOnTheScreen();
});

test('loads on retry after a failure', async () => {
  const {server} = await renderAccount({
    me: ADMIN,
    prepareServer: ({handle}) =>
      handle('get', '/companies/{company_id}', () => {
        throw new Refusal(400, 'bad_request');
      }),
  });
  server.handle('get', '/companies/{company_id}', () => buildCompany());

  await pressControl('Try again');

  expect(screen.getByText('Kallion Taksi Oy')).toBeOnTheScreen();
});

test('shows edited details after saving', async () => {
  await renderAdmin();
  await pressText('Company details');
  await replaceText('Company name', 'Kallion Kyydit Oy');

  await pressControl('Save');

  expect(screen.getByText('Kallion Kyydit Oy')).toBeOnTheScreen();
});

import {screen} from '@testing-library/react-native';
import {
  buildFieldRefusal,
  NETWORK_FAILURE,
  Refusal,
} from '../../../../dev/fakeServer/fakeRouter';
import {ADMIN, renderAccount} from '../../../../dev/jest/accountScenarios';
import {
  pressControl,
  pressText,
  replaceText,
} from '../../../../dev/jest/interactions';

async function renderFilledForm() {
  const app = await renderAccount({me: {role: null}});
  await pressText('Register a taxi company');
  await replaceText('Company name', 'Ainon Taksi');
  await replaceText('Business ID (Y-tunnus)', '2077474-0');
  await replaceText('Postal address', 'Fleminginkatu 5, 00530 Helsinki');
  await replaceText('Taxi licence number', 'TL-1234');
  return app;
}

test("sends the details, with the account's email for billing", async () => {
  const {server} = await renderFilledForm();

  await pressControl('Register company');

  expect(server.getRequests('post', '/companies')[0].body).toEqual({
    name: 'Ainon Taksi',
    businessId: '2077474-0',
    address: 'Fleminginkatu 5, 00530 Helsinki',
    licenseNumber: 'TL-1234',
    billingEmail: 'aino@example.com',
  });
});

test('opens the pending company for an admin who does not drive', async () => {
  await renderFilledForm();

  await pressControl('Register company');

  expect(screen.getByText('Waiting for approval')).toBeOnTheScreen();
  expect(screen.getByRole('tab', {name: 'Fees'})).toBeOnTheScreen();
});

test('leads an owner who drives on to adding a vehicle, with no invite code', async () => {
  const {server} = await renderFilledForm();
  await pressText('I also drive');

  await pressControl('Register company');

  expect(server.getRequests('post', '/me/driver')[0].body).toEqual({});
  expect(screen.getByLabelText('Plate number')).toBeOnTheScreen();
});

test('registers one company when joining it as a driver needs a retry', async () => {
  const {server} = await renderFilledForm();
  server.failNext('post', '/me/driver', NETWORK_FAILURE);
  await pressText('I also drive');
  await pressControl('Register company');

  await pressControl('Try again');

  const [first, second] = server.getRequests('post', '/companies');
  expect(second.idempotencyKey).toBe(first.idempotencyKey);
});

test('opens the company that an earlier attempt registered', async () => {
  const {server} = await renderFilledForm();
  Object.assign(server.account.me, ADMIN);
  server.failNext(
    'post',
    '/companies',
    new Refusal(409, 'role_change_refused'),
  );

  await pressControl('Register company');

  expect(screen.getByRole('tab', {name: 'Fees'})).toBeOnTheScreen();
});

test.each([
  [
    buildFieldRefusal('businessId', 'business_id_check_digit'),
    /^The check digit does not match/,
  ],
  [new Refusal(409, 'business_id_taken'), /has already joined/],
])('shows %s beside the business ID', async (refusal, message) => {
  const {server} = await renderFilledForm();
  server.failNext('post', '/companies', refusal);

  await pressControl('Register company');

  expect(screen.getByHintText(message)).toHaveDisplayValue('2077474-0');
});

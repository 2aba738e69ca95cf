import {screen} from '@testing-library/react-native';
import {NETWORK_FAILURE} from '../../../../dev/fakeServer/fakeRouter';
import {buildCompany} from '../../../../dev/fakeServer/records/companies';
import {renderAdmin} from '../../../../dev/jest/accountScenarios';
import {
  pressControl,
  pressText,
  replaceText,
} from '../../../../dev/jest/interactions';

const TARIFF = {
  baseCents: 590,
  perKmCents: 119,
  perMinuteCents: 0,
  minimumCents: 1000,
};

async function renderTariff(tariff = null) {
  const app = await renderAdmin({detail: buildCompany({tariff})});
  await pressText('Tariff');
  return app;
}

test('saves typed prices as cents, and a blank rate as zero', async () => {
  const {server} = await renderTariff();
  await replaceText('Base fare (€)', '5,9');
  await replaceText('Per kilometre (€)', '1.19 €');
  await replaceText('Minimum fare (€)', '10');

  await pressControl('Save');

  expect(server.company.detail.tariff).toEqual(TARIFF);
});

test.each([
  ['1,195', /^Use at most two decimals/],
  ['1000,01', 'At most €1,000'],
])('refuses the rate %s', async (text, message) => {
  const {server} = await renderTariff();
  await replaceText('Per kilometre (€)', text);

  await pressControl('Save');

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(server.company.detail.tariff).toBeNull();
});

test('starts from the current tariff', async () => {
  await renderTariff(TARIFF);

  expect(screen.getByLabelText('Base fare (€)')).toHaveDisplayValue('5.90');
});

test('removes the tariff', async () => {
  const {server} = await renderTariff(TARIFF);

  await pressControl('Remove the tariff');

  expect(server.company.detail.tariff).toBeNull();
});

test('a retry after a failed removal removes the tariff', async () => {
  const {server} = await renderTariff(TARIFF);
  server.failNext('patch', '/companies/{company_id}', NETWORK_FAILURE);
  await pressControl('Remove the tariff');

  await pressControl('Try again');

  expect(server.company.detail.tariff).toBeNull();
});

import {screen} from '@testing-library/react-native';
import {
  buildOpenStatement,
  buildStatement,
} from '../../../../dev/fakeServer/records/companies';
import {renderAdmin} from '../../../../dev/jest/accountScenarios';
import {pressControl, pressText} from '../../../../dev/jest/interactions';

async function renderFees(...statements) {
  const app = await renderAdmin({statements});
  await pressControl('Fees', 'tab');
  return app;
}

async function renderStatement(overrides) {
  const app = await renderFees(buildStatement(overrides));
  await pressText('December 2026');
  return app;
}

test("shows this month's fees so far", async () => {
  await renderFees(
    buildOpenStatement({
      tripCount: 1,
      fareTotalCents: 3800,
      feeTotalCents: 190,
    }),
  );

  expect(screen.getByText('€1.90')).toBeOnTheScreen();
  expect(screen.getByText('1 trip · fares €38.00')).toBeOnTheScreen();
});

test('changes the month at midnight in Helsinki', async () => {
  jest.setSystemTime(new Date('2027-01-31T22:30:00Z'));

  await renderFees();

  expect(screen.getByText('February 2027: fees so far')).toBeOnTheScreen();
});

test('does not list the open month as a statement', async () => {
  await renderFees(buildOpenStatement());

  expect(screen.getByText('No statements yet')).toBeOnTheScreen();
});

test.each([
  ['Unpaid', {dueDate: '2027-01-15'}],
  ['Overdue', {dueDate: '2027-01-14'}],
  ['Paid', {dueDate: '2027-01-14', status: 'paid'}],
])('tags a statement as %s', async (tag, overrides) => {
  await renderFees(buildStatement(overrides));

  expect(screen.getByText(tag)).toBeOnTheScreen();
});

test('shows the VAT of a statement', async () => {
  await renderStatement();

  expect(screen.getByText('VAT 25.5%')).toBeOnTheScreen();
  expect(screen.getByText('€25.50')).toBeOnTheScreen();
});

test('copies the reference number', async () => {
  const {device} = await renderStatement();

  await pressText('Reference number');

  expect(device.log.copied).toEqual(['1234561']);
});

test('shows no payment details for a paid statement', async () => {
  await renderStatement({status: 'paid'});

  expect(screen.queryByText('IBAN')).not.toBeOnTheScreen();
});

test('says when a statement has no payment details', async () => {
  await renderStatement({payment: null});

  expect(screen.getByText(/has no payment details/)).toBeOnTheScreen();
});

test.each([
  ['Share PDF', 'kyytitori-2026-12.pdf'],
  ['Share CSV', 'kyytitori-2026-12.csv'],
])('%s shares %s', async (label, fileName) => {
  const {device} = await renderStatement();

  await pressControl(label);

  expect(device.log.shared).toEqual([fileName]);
});

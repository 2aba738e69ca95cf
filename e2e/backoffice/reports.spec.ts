import {
  createReportedReview,
  expect,
  submitAction,
  test,
} from '../support/backOffice';
import {createTrip} from '../support/rides';

test('a review goes from reported to hidden', async ({office, accounts}) => {
  const {getProfile} = await createReportedReview(
    accounts,
    'He lives at Kotikatu 1',
  );
  await office.goto('/reports');
  await office.getByRole('link', {name: 'Reported review'}).click();
  await expect(office.getByText('He lives at Kotikatu 1')).toBeVisible();

  await submitAction(office, 'Hide text');

  await expect(office.getByText('Text hidden')).toBeVisible();
  expect((await getProfile()).reviews).toMatchObject([
    {stars: 1, comment: null},
  ]);
});

test('a resolved report leaves the open list', async ({office, accounts}) => {
  await createReportedReview(accounts, 'Slow');
  await office.goto('/reports');
  await office.getByRole('link', {name: 'Reported review'}).click();

  await submitAction(office, 'Resolve', 'The review is fair');
  await expect(office.getByRole('note')).toContainText('The review is fair');
  await office.getByRole('main').getByRole('link', {name: 'Reports'}).click();

  await expect(office.getByText('No open reports')).toBeVisible();
});

test('a stuck trip is completed at the typed price', async ({
  office,
  server,
  accounts,
}) => {
  await createTrip(
    await accounts.createRider(),
    await accounts.createDriver(),
    'onboard',
  );
  await server.advanceClock(25 * 60);
  await office.goto('/reports');
  await office.getByRole('link', {name: 'Stuck trip'}).click();

  await submitAction(office, 'Complete trip', '35,50 €');

  await expect(office.getByText('€40.00 offered, €35.50 final')).toBeVisible();
});

import {expect, submitAction, test} from '../support/backOffice';
import {createTrip} from '../support/rides';

test('a deletion goes from pending to done', async ({office, accounts}) => {
  const rider = await accounts.createRider();
  await rider.api.post('/me/deletion');
  await office.goto('/deletions');
  await expect(office.getByRole('row', {name: rider.email})).toContainText(
    'Pending',
  );

  await submitAction(office, 'Delete data');
  await expect(office.getByText('No pending requests')).toBeVisible();
  await office.getByRole('button', {name: 'Done'}).click();

  await expect(office.getByRole('row', {name: 'Deleted user'})).toContainText(
    'Done',
  );
  await expect(rider.api.get('/me')).rejects.toMatchObject({status: 401});
});

test('an unfinished trip holds a deletion back', async ({office, accounts}) => {
  const rider = await accounts.createRider();
  await createTrip(rider, await accounts.createDriver());
  await rider.api.post('/me/deletion');

  await office.goto('/deletions');

  await expect(
    office.getByRole('button', {name: 'Delete data'}),
  ).toBeDisabled();
});

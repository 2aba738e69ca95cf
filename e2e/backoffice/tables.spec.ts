import {expect, test} from '../support/backOffice';

test('filters survive a reload', async ({office, accounts}) => {
  await accounts.createAdmin({companyName: 'Ähtärin Taksi', isApproved: false});
  await accounts.createAdmin({companyName: 'Ähtärin Auto'});
  await accounts.createAdmin({companyName: 'Oulun Taksi', isApproved: false});
  await office.goto('/companies');
  await office.getByRole('button', {name: 'Pending'}).click();
  await office.getByRole('searchbox').fill('ähtäri');
  await expect(office).toHaveURL(/q=/);

  await office.reload();

  await expect(office.getByRole('table').getByRole('link')).toHaveText([
    'Ähtärin Taksi',
  ]);
});

test('a table pages forwards and back', async ({office, accounts}) => {
  await accounts.createAdmin({companyName: 'First Taxi'});
  await accounts.createAdmin({companyName: 'Second Taxi'});
  await office.route('**/api/operator/companies*', route =>
    route.continue({url: `${route.request().url()}&limit=1`}),
  );
  await office.goto('/companies');
  const names = office.getByRole('table').getByRole('link');

  await office.getByRole('button', {name: 'Older'}).click();
  await expect(names).toHaveText(['First Taxi']);
  await office.getByRole('button', {name: 'Newer'}).click();
  await expect(names).toHaveText(['Second Taxi']);
});

test('a table that failed to load can be retried', async ({office}) => {
  await office.route('**/api/operator/reports*', route => route.abort());
  await office.goto('/reports');
  await expect(office.getByText('This did not load')).toBeVisible();
  await office.unrouteAll();

  await office.getByRole('button', {name: 'Try again'}).click();

  await expect(office.getByText('No open reports')).toBeVisible();
});

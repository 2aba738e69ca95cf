import {expect, openDialog, submitAction, test} from '../support/backOffice';
import {registerCompany, sendFirstOffer} from '../support/companySteps';

test('a company gets from registration through approval to its first offer', async ({
  office,
  accounts,
  openPhone,
}) => {
  const phone = await openPhone({
    account: await accounts.createUser('Leena Koskinen'),
  });
  await registerCompany(phone);

  await office.goto('/');
  await office.getByRole('link', {name: '1 Companies to review'}).click();
  await office.getByRole('link', {name: 'Leenan Taksi'}).click();
  await submitAction(office, 'Approve');
  await expect(office.getByText('Approved', {exact: true})).toBeVisible();

  const rider = await accounts.createRider();
  const path = {request_id: await sendFirstOffer(phone, rider)};

  await expect
    .poll(() => rider.api.get('/requests/{request_id}/offers', {path}))
    .toMatchObject({items: [{priceCents: 4500}]});
});

test('a suspension needs a reason', async ({office, accounts}) => {
  await office.goto(`/companies/${(await accounts.createAdmin()).companyId}`);

  await submitAction(office, 'Suspend', '  ');

  await expect(office.getByText('Write a few words first.')).toBeVisible();
});

test('a suspended company can be reinstated', async ({office, accounts}) => {
  await office.goto(`/companies/${(await accounts.createAdmin()).companyId}`);

  await submitAction(office, 'Suspend', 'Licence <b>expired</b>');
  await expect(office.getByRole('note')).toContainText(
    'Licence <b>expired</b>',
  );
  await submitAction(office, 'Reinstate', 'New licence seen');

  await expect(office.getByText('Approved', {exact: true})).toBeVisible();
});

test('a failed write keeps the typed reason', async ({office, accounts}) => {
  await office.goto(`/companies/${(await accounts.createAdmin()).companyId}`);
  await office.route('**/suspend', route => route.abort());

  await submitAction(office, 'Suspend', 'Licence expired');

  await expect(office.getByRole('alert')).toContainText(
    'Check your connection',
  );
  await expect(office.getByLabel('Reason')).toHaveValue('Licence expired');
});

test('a dialog that was closed keeps the typed reason', async ({
  office,
  accounts,
}) => {
  await office.goto(`/companies/${(await accounts.createAdmin()).companyId}`);
  await openDialog(office, 'Suspend');
  await office.getByLabel('Reason').fill('Licence expired');
  await office.keyboard.press('Escape');
  await expect(office.getByRole('dialog')).toBeHidden();

  await openDialog(office, 'Suspend');

  await expect(office.getByLabel('Reason')).toHaveValue('Licence expired');
});

test('the licence document downloads', async ({office, accounts}) => {
  const admin = await accounts.createAdmin({isApproved: false});
  const body = new FormData();
  body.set('file', new Blob(['%PDF-1.4\n%%EOF\n']), 'scan.pdf');
  await admin.api.post('/companies/{company_id}/license', {
    path: {company_id: admin.companyId},
    body,
  });
  await office.goto(`/companies/${admin.companyId}`);

  const download = office.waitForEvent('download');
  await office.getByRole('button', {name: 'Download document'}).click();

  expect((await download).suggestedFilename()).toMatch(/^licence-.+\.pdf$/);
});

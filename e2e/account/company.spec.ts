import {readFile} from 'node:fs/promises';
import {
  LICENSE_FILE,
  registerCompany,
  sendFirstOffer,
} from '../support/companySteps';
import {expect, test} from '../support/fixtures';

test("an admin's invite code lets a new driver join", async ({
  accounts,
  openPhone,
}) => {
  const admin = await openPhone({account: await accounts.createAdmin()});
  await admin.getText('Add a driver').click();
  await admin.getButton('Create invite code').click();
  const code = await admin.getText(/^[A-Z2-9]{8}$/).innerText();

  const driver = await openPhone({
    account: await accounts.createUser('Mikko Laine'),
  });
  await driver.getText('I drive a taxi').click();
  await driver.getField('Invite code').fill(` ${code.toLowerCase()} `);
  await driver.getButton('Join the company').click();

  await expect(driver.getTab('Earnings')).toBeVisible();
  await admin.getButton('Back').click();
  await admin.getText('Drivers').click();
  await expect(admin.getText('Mikko Laine')).toBeVisible();
  await expect(admin.getText(code)).toBeHidden();
});

test('an uploaded licence can be opened again', async ({
  accounts,
  openPhone,
}) => {
  const {page, getButton, getText} = await openPhone({
    account: await accounts.createAdmin({isApproved: false}),
  });
  await getText('Upload your licence').click();

  const chooser = page.waitForEvent('filechooser');
  await getButton('Choose a file').click();
  await (await chooser).setFiles(LICENSE_FILE);
  const download = page.waitForEvent('download');
  await getButton('Open the file').click();

  expect(await readFile(await (await download).path())).toEqual(
    LICENSE_FILE.buffer,
  );
});

test('a one-person company gets from Welcome to its first offer', async ({
  server,
  accounts,
  openPhone,
}) => {
  const email = 'leena@example.com';
  const phone = await openPhone();
  const {getButton, getField} = phone;
  await getField('Email').fill(email);
  const code = await server.receiveCode(email, () =>
    getButton('Send me a code').click(),
  );
  await getField('Sign-in code').fill(code);
  await getField('Name').fill('Leena Koskinen');
  await getField('Phone number').fill('040 123 4567');
  await getButton('Continue').click();

  await registerCompany(phone);

  const owner = await accounts.signIn(email);
  const {companyId} = await owner.api.get('/me');
  const operator = await accounts.getOperator();
  await operator.api.post('/operator/companies/{company_id}/approve', {
    path: {company_id: companyId!},
  });
  const rider = await accounts.createRider();
  const requestId = await sendFirstOffer(phone, rider);

  const listOffers = () =>
    rider.api.get('/requests/{request_id}/offers', {
      path: {request_id: requestId},
    });
  await expect.poll(listOffers).toMatchObject({items: [{priceCents: 4500}]});
});

test('a removed driver returns to the role choice', async ({
  accounts,
  openPhone,
}) => {
  const account = await accounts.createDriver();
  const driver = await openPhone({account});
  const admin = await openPhone({account: account.admin});

  await admin.getText('Drivers').click();
  await admin.getButton('Remove Mikko Laine').click();
  await admin.getButton('Remove').click();
  await expect(admin.getText('No drivers yet')).toBeVisible();

  await expect(driver.getText('How will you use Kyytitori?')).toBeVisible();
});

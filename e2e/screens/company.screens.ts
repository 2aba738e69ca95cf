import {capture} from '../support/capture';
import {LICENSE_FILE} from '../support/companySteps';
import {expect, test} from '../support/fixtures';

test('a new company', async ({accounts, openPhone, t}) => {
  const admin = await accounts.createAdmin({
    companyName: 'Pohjois-Pohjanmaan Tilataksipalvelut Oy',
    isApproved: false,
  });
  const {page, getButton, getField, getTab, getText, updateDevice} =
    await openPhone({account: admin});
  await expect(getText(t('company.setup.license.title'))).toBeVisible();
  await capture(page, 'company-setup/01-pending');

  await getText(t('company.setup.license.title')).click();
  await capture(page, 'company-setup/02-license');
  const chooser = page.waitForEvent('filechooser');
  await getButton(t('company.license.missing.action')).click();
  await (await chooser).setFiles(LICENSE_FILE);
  await expect(getButton(t('company.license.open'))).toBeVisible();
  await capture(page, 'company-setup/02-license-uploaded');
  await page.reload();

  await getText(t('company.setup.driver.title')).click();
  await expect(getText(t('company.drivers.emptyTitle'))).toBeVisible();
  await capture(page, 'company-setup/03-no-drivers');
  await getButton(t('common.back')).click();

  await getText(t('company.vehicles.title')).click();
  await capture(page, 'company-setup/04-no-vehicles');
  await getButton(t('company.vehicles.add')).click();
  await getField(t('company.vehicles.plate')).fill('123');
  await getField(t('company.vehicles.model')).fill('Mercedes-Benz Sprinter');
  await getButton(t('company.vehicles.save')).click();
  await expect(getText(t('errors.plate_invalid'))).toBeVisible();
  await capture(page, 'company-setup/05-add-vehicle');
  await page.reload();

  await getText(t('company.details.title')).click();
  await capture(page, 'company-setup/06-details');
  await getButton(t('common.back')).click();

  await getTab(t('common.tabs.CompanyTripsTab')).click();
  await expect(getText(t('company.trips.emptyTitle'))).toBeVisible();
  await capture(page, 'company-setup/07-no-trips');

  await getTab(t('common.tabs.FeesTab')).click();
  await expect(getText(t('company.fees.emptyTitle'))).toBeVisible();
  await capture(page, 'company-setup/08-no-statements');

  await updateDevice({isConnected: false});
  await getTab(t('common.tabs.CompanyHome')).click();
  await capture(page, 'company-setup/09-offline');
});

test('an established company', async ({server, accounts, openPhone, t}) => {
  await server.loadDemoData();
  const {page, getButton, getTab, getText} = await openPhone({
    account: await accounts.signIn('admin@example.com'),
  });
  await expect(getText(t('company.status.approved'))).toBeVisible();
  await capture(page, 'company/01-home');

  await getText(t('company.vehicles.title')).click();
  await capture(page, 'company/02-vehicles');
  await getText(/^[A-Z]{3}-\d+$/)
    .first()
    .click();
  await capture(page, 'company/03-vehicle');
  await getButton(t('company.vehicles.remove')).click();
  await capture(page, 'company/03-vehicle-removal');
  await page.reload();

  await getText(t('company.drivers.title')).click();
  await getButton(t('company.invites.create')).click();
  await expect(getButton(t('company.copy')).first()).toBeVisible();
  await capture(page, 'company/04-drivers');
  await getButton(t('company.drivers.remove', {name: 'Mikko Laine'})).click();
  await capture(page, 'company/04-drivers-removal');
  await page.reload();

  await getText(t('company.tariff.title')).click();
  await capture(page, 'company/05-tariff');
  await getButton(t('common.back')).click();

  await getTab(t('common.tabs.CompanyTripsTab')).click();
  await expect(getText(/→/).first()).toBeVisible();
  await capture(page, 'company/06-trips');

  await getTab(t('common.tabs.FeesTab')).click();
  await expect(getText(t('company.fees.statements'))).toBeVisible();
  await capture(page, 'company/07-fees');
  await getButton(/20\d\d/)
    .first()
    .click();
  await expect(getText(t('company.statement.total'))).toBeVisible();
  await capture(page, 'company/08-statement');
  await getButton(t('common.back')).click();

  await getTab(t('common.tabs.Profile')).click();
  await capture(page, 'company/09-profile');
});

test("an operator's decisions", async ({accounts, openPhone, t}) => {
  const admin = await accounts.createAdmin({isApproved: false});
  await admin.api.post('/me/driver', {body: {}});
  const {api} = await accounts.getOperator();
  const path = {company_id: admin.companyId};
  const body = {reason: 'Taksiliikenneluvan voimassaolo on päättynyt.'};
  await api.post('/operator/companies/{company_id}/request-changes', {
    path,
    body,
  });
  const {page, getButton, getText} = await openPhone({account: admin});

  await getButton(t('common.tabs.CompanyHome')).click();
  await expect(
    getText(t('company.approval.changesRequested.title')),
  ).toBeVisible();
  await capture(page, 'company/10-changes-requested');

  await api.post('/operator/companies/{company_id}/approve', {path});
  await api.post('/operator/companies/{company_id}/suspend', {path, body});
  await page.reload();
  await getButton(t('common.tabs.CompanyHome')).click();
  await expect(getText(t('company.status.suspended'))).toBeVisible();
  await capture(page, 'company/11-suspended');
});

test('an invite code that is revoked', async ({accounts, openPhone, t}) => {
  const admin = await accounts.createAdmin();
  const {code} = await admin.api.post('/companies/{company_id}/invite-codes', {
    path: {company_id: admin.companyId},
  });
  const {page, getButton, getText} = await openPhone({account: admin});

  await getText(t('company.drivers.title')).click();
  await getButton(t('company.invites.revokeLabel', {code})).click();
  await capture(page, 'company/04-invite-revocation');
});

test('overdue and paid statements', async ({
  server,
  accounts,
  openPhone,
  t,
}) => {
  await server.loadDemoData();
  await server.advanceClock(20 * 24 * 60);
  const {page, getButton, getTab, getText} = await openPhone({
    account: await accounts.signIn('admin@example.com'),
  });

  async function openStatement(status: string) {
    await getTab(t('common.tabs.FeesTab')).click();
    await getButton(new RegExp(status)).first().click();
    await expect(getText(t('company.statement.total'))).toBeVisible();
  }

  await openStatement(t('company.statement.status.overdue'));
  await capture(page, 'company/08-statement-overdue');

  const {api} = await accounts.getOperator();
  const {items} = await api.get('/operator/statements');
  for (const {id} of items) {
    await api.post('/operator/statements/{statement_id}/mark-paid', {
      path: {statement_id: id},
    });
  }
  await page.reload();
  await openStatement(t('company.statement.status.paid'));
  await capture(page, 'company/08-statement-paid');
});

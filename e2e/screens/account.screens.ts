import {capture} from '../support/capture';
import {expect, test} from '../support/fixtures';

const EMAIL = 'anna-maija.lehtonen-virtanen@example.com';
const LONG_NAME = 'Anna-Maija Lehtonen-Virtanen';

test('sign-in and onboarding', async ({server, openPhone, t, variant}) => {
  const {page, getButton, getField, getText, updateDevice} = await openPhone({
    device: {languageCode: variant.language},
  });
  await expect(getField(t('account.welcome.email'))).toBeVisible();
  await capture(page, 'auth/01-welcome');

  await getButton(new RegExp(`^${t('account.language.title')}`)).click();
  await capture(page, 'auth/02-language');
  await getButton(t('common.close')).click();

  await getButton(t('account.welcome.sendCode')).click();
  await capture(page, 'auth/03-welcome-invalid');

  await getField(t('account.welcome.email')).fill(EMAIL);
  await updateDevice({isConnected: false});
  await getButton(t('account.welcome.sendCode')).click();
  await getText(t('errors.network')).scrollIntoViewIfNeeded();
  await capture(page, 'auth/04-welcome-offline');
  await updateDevice({isConnected: true});

  const code = await server.receiveCode(EMAIL, () =>
    getButton(t('account.welcome.sendCode')).click(),
  );
  await getField(t('account.code.label')).fill('012');
  await capture(page, 'auth/05-code');

  await getField(t('account.code.label')).fill(
    code === '000000' ? '111111' : '000000',
  );
  await expect(getText(t('errors.code_invalid'))).toBeVisible();
  await capture(page, 'auth/06-code-wrong');

  await getField(t('account.code.label')).fill(code);
  await getField(t('account.contact.name')).fill(LONG_NAME);
  await capture(page, 'auth/07-name');

  await getField(t('account.contact.phone')).fill('040');
  await getButton(t('account.setup.continue')).click();
  await getText(t('errors.phone_invalid')).scrollIntoViewIfNeeded();
  await capture(page, 'auth/08-phone-invalid');

  await getField(t('account.contact.phone')).fill('040 123 4567');
  await getButton(t('account.setup.continue')).click();
  await expect(getText(t('account.role.body'))).toBeVisible();
  await capture(page, 'auth/09-role');

  await getButton(t('account.data.title')).click();
  await capture(page, 'auth/10-personal-data');
  await getButton(t('common.back')).click();

  await getText(t('account.role.driver.title')).click();
  await getField(t('account.join.code')).fill('K7MPX4QD');
  await getButton(t('account.join.submit')).click();
  await expect(getText(t('errors.invite_code_invalid'))).toBeVisible();
  await capture(page, 'auth/11-invite-code');

  await getButton(t('common.back')).click();
  await capture(page, 'auth/12-discard');
  await getButton(t('account.form.discard')).click();

  await getText(t('account.role.company.body')).click();
  await getText(t('company.alsoDrive.title')).click();
  await getField(t('company.field.name')).fill('Lehtosen Taksi');
  await capture(page, 'auth/13-register');

  await getButton(t('company.register.submit')).click();
  await capture(page, 'auth/14-register-invalid');
});

test('first load that fails', async ({accounts, openPhone, t}) => {
  const {page, getText} = await openPhone({
    account: await accounts.createRider(),
  });
  await page.route('**/me', route => route.abort());
  await page.addInitScript(() => localStorage.removeItem('phone:queryCache'));
  await page.reload();
  await capture(page, 'auth/15-loading');
  await expect(getText(t('common.noConnection'))).toBeVisible({
    timeout: 15_000,
  });
  await capture(page, 'auth/16-load-failed');
});

test('crash', async ({accounts, openPhone, t}) => {
  const account = await accounts.createRider();
  const {page, getText} = await openPhone({account});
  // An unknown role has no navigator to render.
  const me = {...(await account.api.get('/me')), role: 'dispatcher'};
  await page.route('**/me', async route =>
    route.fulfill({response: await route.fetch(), json: me}),
  );
  await page.reload();
  await expect(getText(t('account.crash.title'))).toBeVisible();
  await capture(page, 'auth/17-crash');
});

test('profile of a rider', async ({accounts, openPhone, t}) => {
  const {page, getButton, getTab, getText} = await openPhone({
    account: await accounts.createRider(LONG_NAME),
  });
  await getTab(t('common.tabs.Profile')).click();
  await capture(page, 'profile/01-rider');

  await getButton(t('account.profile.edit')).click();
  await capture(page, 'profile/02-edit');
  await getButton(t('common.save')).click();

  await getText(t('account.theme.title')).click();
  await capture(page, 'profile/03-theme-and-toast');
  await getButton(t('common.close')).click();
  // The browser scrolls back to the row when the sheet has faded out.
  await expect(getButton(t('common.close'))).toBeHidden();

  await getText(t('account.deletion.request')).click();
  await capture(page, 'profile/04-deletion');
  await getButton(t('account.deletion.confirm')).click();
  await expect(getText(t('account.deletion.pending'))).toBeVisible();
  await getButton(t('account.deletion.withdraw')).scrollIntoViewIfNeeded();
  await capture(page, 'profile/05-deletion-pending');

  await getText(t('legal.privacy.title')).click();
  await capture(page, 'profile/06-privacy');
  await getButton(t('common.back')).click();

  await getText(t('legal.terms.title')).click();
  await capture(page, 'profile/07-terms');
  await getButton(t('common.back')).click();

  await getText(t('legal.credits.title')).click();
  await expect(getText(t('legal.credits.places'))).toBeVisible();
  await capture(page, 'profile/08-credits');
  await getButton(t('common.back')).click();

  await getButton(t('account.signOut.label')).click();
  await capture(page, 'profile/09-sign-out');
});

test('profiles in a company', async ({server, accounts, openPhone, t}) => {
  await server.loadDemoData();
  for (const role of ['driver', 'admin']) {
    const {page, getTab} = await openPhone({
      account: await accounts.signIn(`${role}@example.com`),
    });
    await getTab(t('common.tabs.Profile')).click();
    await capture(page, `profile/10-${role}`);
  }
});

import {
  expect,
  populatePages,
  submitAction,
  test,
  waitForContent,
} from '../support/backOffice';
import {capture} from '../support/capture';

test('signing in', async ({signedOutOffice: page, server}) => {
  await server.addOperator('staff@example.com');
  await page.goto('/');
  await page.getByLabel('Email').fill('staff@example.com');
  await capture(page, 'back-office-states/01-sign-in');

  await page.getByRole('button', {name: 'Get a code'}).click();
  await page.getByLabel('Code').fill('000000');
  await expect(page.getByLabel('Code')).toHaveAttribute('aria-invalid', 'true');
  await capture(page, 'back-office-states/02-wrong-code');
});

test('every page', async ({office, server, accounts}) => {
  const paths = await populatePages(server, accounts);
  for (const [index, [name, path]] of Object.entries(paths).entries()) {
    await office.goto(path);
    await waitForContent(office);
    await capture(
      office,
      `back-office/${String(index + 1).padStart(2, '0')}-${name}`,
    );
  }

  await office.goto(paths.overview);
  await office.getByRole('region', {name: 'Fees'}).hover();
  await capture(office, 'back-office-states/03-charts');

  await office.goto(paths['approved-company']);
  await submitAction(office, 'Suspend');
  await capture(office, 'back-office-states/04-dialog');

  await office.goto(paths['stuck-trip']);
  await submitAction(office, 'Complete trip', '35');
  await expect(office.getByRole('dialog')).toBeHidden();
  await capture(office, 'back-office-states/05-success');
});

test('empty, loading and failed pages', async ({office}) => {
  await office.goto('/');
  await waitForContent(office);
  await capture(office, 'back-office-states/06-empty');

  await office.route('**/api/operator/reports*', () => {});
  await office.goto('/reports');
  await capture(office, 'back-office-states/07-loading');

  await office.route('**/api/operator/statements*', route => route.abort());
  await office.goto('/statements');
  await expect(office.getByText('This did not load')).toBeVisible();
  await office.context().setOffline(true);
  await capture(office, 'back-office-states/08-offline');
});

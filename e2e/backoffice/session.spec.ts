import type {Page} from '@playwright/test';
import {expect, test} from '../support/backOffice';
import type {TestServer} from '../support/testServer';

const EMAIL = 'staff@example.com';

async function requestCode(page: Page, server: TestServer) {
  await server.addOperator(EMAIL);
  await page.goto('/reports');
  await page.getByLabel('Email').fill(' Staff@Example.com ');
  return server.receiveCode(EMAIL, () =>
    page.getByRole('button', {name: 'Get a code'}).click(),
  );
}

test('a pasted code opens the page that was asked for', async ({
  signedOutOffice: page,
  server,
}) => {
  const code = await requestCode(page, server);

  await page.getByLabel('Code').fill(`${code.slice(0, 3)} ${code.slice(3)}`);

  await expect(page.getByRole('heading', {level: 1})).toHaveText('Reports');
});

test('a wrong code is marked beside its field', async ({
  signedOutOffice: page,
  server,
}) => {
  const code = await requestCode(page, server);

  await page.getByLabel('Code').fill(code === '000000' ? '111111' : '000000');

  await expect(page.getByLabel('Code')).toHaveAttribute('aria-invalid', 'true');
});

test('signing out revokes the token', async ({office, accounts}) => {
  await office.goto('/');

  await office.getByRole('button', {name: 'Sign out'}).click();

  await expect(office.getByRole('heading', {name: 'Sign in'})).toBeVisible();
  const {api} = await accounts.getOperator();
  await expect(api.get('/operator/workload')).rejects.toMatchObject({
    status: 401,
  });
});

test('an expired session returns to sign-in', async ({office, server}) => {
  await server.advanceClock(31 * 24 * 60);

  await office.goto('/companies');

  await expect(office.getByRole('heading', {name: 'Sign in'})).toBeVisible();
});

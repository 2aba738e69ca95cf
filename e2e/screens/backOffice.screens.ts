import type {Page} from '@playwright/test';
import {
  expect,
  populatePages,
  submitAction,
  test,
  waitForContent,
} from '../support/backOffice';
import {capture} from '../support/capture';

const MAX_CAPTURE_HEIGHT = 1400;

/** A small window would show little more than the page's title and filters. */
async function captureWholePage(page: Page, name: string) {
  const viewport = page.viewportSize()!;
  const pageHeight = await page.evaluate(() => document.body.scrollHeight);
  await page.setViewportSize({
    ...viewport,
    height: Math.min(pageHeight, MAX_CAPTURE_HEIGHT),
  });
  await capture(page, name);
  await page.setViewportSize(viewport);
}

test('signing in', async ({
  signedOutOffice: page,
  server,
  officeTexts: texts,
}) => {
  await server.addOperator('staff@example.com');
  await page.goto('/');
  await page.getByLabel(texts.signIn.email).fill('staff@example.com');
  await capture(page, 'back-office-states/01-sign-in');

  await page.getByRole('button', {name: texts.signIn.getCode}).click();
  await page.getByLabel(texts.signIn.code).fill('000000');
  await expect(page.getByLabel(texts.signIn.code)).toHaveAttribute(
    'aria-invalid',
    'true',
  );
  await capture(page, 'back-office-states/02-wrong-code');
});

test('every page', async ({office, server, accounts, officeTexts: texts}) => {
  const paths = await populatePages(server, accounts);
  for (const [index, [name, path]] of Object.entries(paths).entries()) {
    await office.goto(path);
    await waitForContent(office);
    await captureWholePage(
      office,
      `back-office/${String(index + 1).padStart(2, '0')}-${name}`,
    );
  }

  await office.goto(paths.overview);
  await office.getByRole('region', {name: texts.overview.fees}).hover();
  await capture(office, 'back-office-states/03-charts');

  await office.goto(paths['approved-company']);
  await submitAction(office, texts.companies.suspend);
  await capture(office, 'back-office-states/04-dialog');

  await office.goto(paths['stuck-trip']);
  await submitAction(office, texts.trip.complete, '35');
  await expect(office.getByRole('dialog')).toBeHidden();
  await capture(office, 'back-office-states/05-success');
});

test('empty, loading and failed pages', async ({
  office,
  officeTexts: texts,
}) => {
  await office.goto('/');
  await waitForContent(office);
  await capture(office, 'back-office-states/06-empty');

  await office.route('**/api/operator/reports*', () => {});
  await office.goto('/reports');
  await capture(office, 'back-office-states/07-loading');

  await office.route('**/api/operator/statements*', route => route.abort());
  await office.goto('/statements');
  await expect(office.getByText(texts.errors.loadFailed)).toBeVisible();
  await office.context().setOffline(true);
  await capture(office, 'back-office-states/08-offline');
});

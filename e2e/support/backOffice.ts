/** Adds the back office, as built for production and proxied to the worker's server. */
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import type {Page} from '@playwright/test';
import en from '../../backoffice/src/i18n/en.json';
import fi from '../../backoffice/src/i18n/fi.json';
import sv from '../../backoffice/src/i18n/sv.json';
import type {createAccounts} from './accounts';
import {test as base, expect} from './fixtures';
import type {Variant} from './phone';
import {createTrip} from './rides';
import type {TestServer} from './testServer';

type Accounts = ReturnType<typeof createAccounts>;

const DESKTOP = {width: 1440, height: 900};

/** The smallest variant keeps its phone size; the others get a desktop window at their zoom. */
function chooseViewport({viewport, fontScale}: Variant) {
  return viewport.width <= 320
    ? viewport
    : {width: DESKTOP.width / fontScale, height: DESKTOP.height / fontScale};
}

export const test = base.extend<
  {signedOutOffice: Page; office: Page; officeTexts: typeof en},
  {backOfficeUrl: string}
>({
  backOfficeUrl: [
    async ({workerServer}, provide) => {
      const {build, preview} = await import('vite');
      const outDir = await mkdtemp(join(tmpdir(), 'back-office-'));
      const config = {
        root: join(__dirname, '../../backoffice'),
        logLevel: 'error',
        build: {outDir},
        preview: {port: 0},
      } as const;
      process.env.API_URL = workerServer.url;
      await build(config);
      const previewServer = await preview(config);
      await provide(previewServer.resolvedUrls!.local[0]);
      await previewServer.close();
      await rm(outDir, {recursive: true});
    },
    {scope: 'worker', timeout: 120_000},
  ],
  officeTexts: ({variant}, provide) => provide({en, fi, sv}[variant.language]),
  signedOutOffice: async ({browser, backOfficeUrl, variant}, provide) => {
    const context = await browser.newContext({
      baseURL: backOfficeUrl,
      locale: variant.language,
      colorScheme: variant.colorScheme,
      viewport: chooseViewport(variant),
      reducedMotion: 'reduce',
    });
    const page = await context.newPage();
    const errors: Error[] = [];
    page.on('pageerror', error => errors.push(error));
    await provide(page);
    await context.close();
    expect(errors).toEqual([]);
  },
  office: async ({signedOutOffice: page, accounts}, provide) => {
    const {email, token} = await accounts.getOperator();
    await page.goto('/');
    await page.evaluate(
      operator => localStorage.setItem('operator', JSON.stringify(operator)),
      {email, token},
    );
    await provide(page);
  },
});

export {expect};

export async function openDialog(page: Page, label: string) {
  await page.getByRole('button', {name: label}).first().click();
  const dialog = page.getByRole('dialog');
  await expect(dialog).toBeVisible();
  return dialog;
}

/** Opens an action's dialog, types `text` into its field, and confirms. */
export async function submitAction(page: Page, label: string, text?: string) {
  const dialog = await openDialog(page, label);
  if (text !== undefined) {
    await dialog.getByRole('textbox').fill(text);
  }
  await dialog.getByRole('button', {name: label}).click();
}

export async function waitForContent(page: Page) {
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
}

export async function createReportedReview(
  accounts: Accounts,
  comment: string,
) {
  const driver = await accounts.createDriver();
  const rider = await accounts.createRider();
  const trip = await createTrip(rider, driver, 'completed');
  await rider.api.post('/trips/{trip_id}/rating', {
    path: {trip_id: trip.id},
    body: {stars: 1, comment},
  });
  const getProfile = () =>
    driver.api.get('/drivers/{driver_id}', {path: {driver_id: driver.id}});
  await driver.api.post('/reviews/{review_id}/report', {
    path: {review_id: (await getProfile()).reviews[0].id},
    body: {description: 'This review names my home address. Please remove it.'},
  });
  return {driver, rider, getProfile};
}

/** Adds a record for every page to the demo data, and returns the pages' paths by name. */
export async function populatePages(server: TestServer, accounts: Accounts) {
  await server.loadDemoData();
  const {rider, driver} = await createReportedReview(
    accounts,
    'Took the long way round. He lives at Kotikatu 1 <b>B</b> 😠',
  );
  await createTrip(await accounts.createRider('Åsa Öhman'), driver, 'onboard');
  await rider.api.post('/me/deletion');
  const {companyId} = await accounts.createAdmin({
    companyName: 'Pohjois-Pohjanmaan Tilataksipalvelut Oy',
    isApproved: false,
  });
  await server.advanceClock(25 * 60);

  const {api} = await accounts.getOperator();
  async function findReportPath(kind: 'review' | 'stuckTrip') {
    const {items} = await api.get('/operator/reports', {query: {kind}});
    return `/reports/${items[0].id}`;
  }
  return {
    overview: '/',
    companies: '/companies',
    'pending-company': `/companies/${companyId}`,
    'approved-company': `/companies/${driver.companyId}`,
    reports: '/reports',
    'reported-review': await findReportPath('review'),
    'stuck-trip': await findReportPath('stuckTrip'),
    deletions: '/deletions',
    statements: '/statements',
    'audit-log': '/audit-log',
    'no-matches': '/companies?q=zzz',
    'not-found': '/missing',
  };
}

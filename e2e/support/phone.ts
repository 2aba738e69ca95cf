import {test, type Browser, type Page} from '@playwright/test';
import type {FakeDevice} from '../../dev/standIns/fakeDevice';
import {POSITIONS} from '../../dev/standIns/positions';
import type {Account, DriverAccount} from './accounts';

type DeviceState = Partial<FakeDevice['state']>;

export interface Variant {
  language: 'fi' | 'sv' | 'en';
  colorScheme: 'light' | 'dark';
  viewport: {width: number; height: number};
  fontScale: number;
}

export interface PhoneOptions {
  /** Omit it to start signed out. */
  account?: Account | DriverAccount;
  device?: DeviceState;
  timezoneId?: string;
}

export type Phone = Awaited<ReturnType<typeof openPhone>>;

async function emulateSafeArea(page: Page, {viewport}: Variant) {
  const session = await page.context().newCDPSession(page);
  const insets = viewport.height < 700 ? {top: 20} : {top: 44, bottom: 20};
  await session.send('Emulation.setSafeAreaInsetsOverride', {insets});
}

/** Opens the app in a browser context of its own. `page.reload()` restarts it. */
export async function openPhone(
  browser: Browser,
  apiUrl: string,
  variant: Variant,
  {account, device, timezoneId = 'Europe/Helsinki'}: PhoneOptions,
) {
  const {language, colorScheme, viewport, fontScale} = variant;
  const context = await browser.newContext({
    colorScheme,
    viewport,
    locale: language,
    timezoneId,
  });
  const page = await context.newPage();
  const errors: Error[] = [];
  page.on('pageerror', error => errors.push(error));
  await emulateSafeArea(page, variant);

  if (account) {
    await account.api.patch('/me', {body: {language}});
    await page.goto('/dev/preview/fonts.css');
    await page.evaluate(token => {
      localStorage.setItem('phone:session', 'true');
      localStorage.setItem('phone:token', token);
    }, account.token);
  }
  const position =
    account && 'position' in account
      ? account.position
      : POSITIONS['Helsinki, Mannerheimintie'];
  const query = new URLSearchParams({
    release: '',
    geography: String(test.info().file.endsWith('.screens.ts')),
    api: apiUrl,
    fontScale: String(fontScale),
    state: JSON.stringify({position, ...device}),
  });
  await page.goto(`/dev/preview/phone.html?${query}`);
  await page.waitForFunction(() => window.device);

  return {
    page,
    errors,
    /** Screens below the top one stay mounted, so these locators match visible elements only. */
    getButton: (name: string | RegExp) =>
      page.getByRole('button', {name, exact: true}),
    getTab: (name: string) => page.getByRole('tab', {name, exact: true}),
    getField: (name: string | RegExp) =>
      page.getByRole('textbox', {name, exact: true}),
    getText: (text: string | RegExp) =>
      page
        .getByText(text, {exact: true})
        .and(page.locator(':not([aria-hidden="true"] *)'))
        .filter({visible: true}),
    updateDevice: (changes: DeviceState) =>
      page.evaluate(state => window.device?.update(state), changes),
    getDeviceLog: () =>
      page.evaluate(() => ({
        ...window.device!.log,
        scheduled: [...window.device!.log.scheduled.values()],
      })),
  };
}

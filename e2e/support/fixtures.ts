import {test as base, expect} from '@playwright/test';
import type {TFunction} from 'i18next';
import {createI18n} from '../../src/i18n';
import {createAccounts} from './accounts';
import {openPhone, type Phone, type PhoneOptions, type Variant} from './phone';
import {startTestServer, type TestServer} from './testServer';

interface TestFixtures {
  variant: Variant;
  /** The worker's server, emptied for this test. */
  server: TestServer;
  accounts: ReturnType<typeof createAccounts>;
  openPhone: (options?: PhoneOptions) => Promise<Phone>;
  /** The app's translations in the variant's language. */
  t: TFunction;
}

export const test = base.extend<TestFixtures, {workerServer: TestServer}>({
  variant: [
    {
      language: 'en',
      colorScheme: 'light',
      viewport: {width: 390, height: 844},
      fontScale: 1,
    },
    {option: true},
  ],
  workerServer: [
    async ({}, provide) => {
      const server = await startTestServer();
      await provide(server);
      await server.stop();
    },
    {scope: 'worker', timeout: 120_000},
  ],
  server: async ({workerServer}, provide) => {
    await workerServer.reset();
    await provide(workerServer);
  },
  accounts: ({server}, provide) => provide(createAccounts(server)),
  openPhone: async ({browser, server, variant}, provide) => {
    const phones: Phone[] = [];
    await provide(async (options = {}) => {
      const phone = await openPhone(browser, server.url, variant, options);
      phones.push(phone);
      return phone;
    });
    await Promise.all(phones.map(phone => phone.page.context().close()));
    expect(phones.flatMap(phone => phone.errors)).toEqual([]);
  },
  t: ({variant}, provide) => provide(createI18n([variant.language]).t),
});

export {expect};

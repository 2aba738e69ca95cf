import AxeBuilder from '@axe-core/playwright';
import type {Page} from '@playwright/test';
import {
  expect,
  openDialog,
  populatePages,
  test,
  waitForContent,
} from '../support/backOffice';

async function listSeriousViolations(page: Page) {
  const {violations} = await new AxeBuilder({page}).analyze();
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) => nodes.map(node => `${id}: ${node.html}`));
}

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(colorScheme, () => {
    test.beforeEach(({signedOutOffice}) =>
      signedOutOffice.emulateMedia({colorScheme}),
    );

    test('sign-in has no serious violation', async ({
      signedOutOffice: page,
    }) => {
      await page.goto('/');
      await waitForContent(page);

      expect(await listSeriousViolations(page)).toEqual([]);
    });

    test('no page has a serious violation', async ({
      office,
      server,
      accounts,
    }) => {
      for (const path of Object.values(await populatePages(server, accounts))) {
        await office.goto(path);
        await waitForContent(office);

        expect.soft(await listSeriousViolations(office), path).toEqual([]);
      }
    });

    test('a dialog has no serious violation', async ({office, accounts}) => {
      await office.goto(
        `/companies/${(await accounts.createAdmin()).companyId}`,
      );
      await openDialog(office, 'Suspend');

      expect(await listSeriousViolations(office)).toEqual([]);
    });
  });
}

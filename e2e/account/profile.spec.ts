import {readFile} from 'node:fs/promises';
import {expect, test} from '../support/fixtures';

test("the data export holds the user's details", async ({
  accounts,
  openPhone,
}) => {
  const {page, getTab, getText} = await openPhone({
    account: await accounts.createRider('Åsa Öhman'),
  });
  await getTab('Profile').click();

  const download = page.waitForEvent('download');
  await getText('Export my data').click();

  const content = await readFile(await (await download).path(), 'utf8');
  expect(Object.values(JSON.parse(content))).toContainEqual(
    expect.objectContaining({name: 'Åsa Öhman', phone: '+358401234567'}),
  );
});

test('signing out revokes the session on the server', async ({
  accounts,
  openPhone,
}) => {
  const account = await accounts.createRider();
  const {getButton, getTab} = await openPhone({account});
  await getTab('Profile').click();

  await getButton('Sign out').click();
  await getButton('Yes, sign out').click();

  await expect(getButton('Send me a code')).toBeVisible();
  await expect(() =>
    expect(account.api.get('/me')).rejects.toMatchObject({status: 401}),
  ).toPass();
});

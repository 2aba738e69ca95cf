import {readFile} from 'node:fs/promises';
import {expect, submitAction, test} from '../support/backOffice';

test.beforeEach(async ({server, office}) => {
  await server.loadDemoData();
  await office.goto('/statements');
});

test('marking a statement as paid shows in the audit log', async ({office}) => {
  await submitAction(office, 'Mark paid');
  await expect(office.getByRole('status')).toContainText('marked as paid');

  await office.getByRole('link', {name: 'Audit log'}).click();

  await expect(
    office.getByRole('row', {name: 'Statement marked as paid'}),
  ).toContainText('staff@example.com');
});

test('a statement downloads as a PDF', async ({office}) => {
  const download = office.waitForEvent('download');
  await office.getByRole('button', {name: 'PDF'}).first().click();

  expect(await readFile(await (await download).path(), 'latin1')).toMatch(
    /^%PDF/,
  );
});

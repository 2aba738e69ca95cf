import type {Account} from '../support/accounts';
import {cancelAsDriver, createUnconfirmedBooking} from '../support/bookings';
import {expect, test} from '../support/fixtures';
import type {Phone} from '../support/phone';
import {createTrip} from '../support/rides';

async function listRequests(driver: Account) {
  return (await driver.api.get('/me/driver/requests')).items;
}

test('one tap repeats a trip that its driver cancelled, to the other drivers', async ({
  accounts,
  openPhone,
}) => {
  const rider = await accounts.createRider();
  const driver = await accounts.createDriver();
  const otherDriver = await accounts.createDriver({name: 'Sanna Niemi'});
  const trip = await createTrip(rider, driver);
  const phone = await openPhone({account: rider});
  await expect(phone.getButton('Call')).toBeVisible();

  await cancelAsDriver(driver, trip.id);
  await phone.getButton('Request new offers').click();

  await expect(phone.getText('Waiting for offers…')).toBeVisible();
  expect(await listRequests(otherDriver)).toHaveLength(1);
  expect(await listRequests(driver)).toHaveLength(0);
});

test('a missing confirmation is a warning until the driver confirms', async ({
  server,
  accounts,
  openPhone,
}) => {
  const rider = await accounts.createRider();
  const driver = await accounts.createDriver();
  const trip = await createUnconfirmedBooking(server, rider, driver);

  const phone = await openPhone({account: rider});
  await expect(
    phone.getText(/Mikko has not confirmed the pickup/),
  ).toBeVisible();
  await driver.api.post('/trips/{trip_id}/confirm', {path: {trip_id: trip.id}});

  await expect(phone.getText('Mikko has confirmed the pickup.')).toBeVisible();
});

test.describe('after a completed trip', () => {
  let phone: Phone;

  test.beforeEach(async ({accounts, openPhone}) => {
    const rider = await accounts.createRider();
    await createTrip(rider, await accounts.createDriver(), 'completed');
    phone = await openPhone({account: rider});
    await phone.getButton('Skip').click();
  });

  test('the route is booked again without typing', async () => {
    await phone.getTab('My trips').click();
    await phone.getButton(/Kallion Taksi Oy/).click();
    await phone.getButton('Book again').click();
    await phone.getButton('Request offers').click();

    await expect(phone.getText('Waiting for offers…')).toBeVisible();
    await expect(phone.getText('Helsinki Airport, Vantaa')).toBeVisible();
  });

  test('a recent destination is saved, and is then one tap away', async () => {
    await phone.getButton(/^Destination: /).click();
    await phone.getButton('Save this place').click();
    await phone.getButton('Work').click();
    await phone.getButton('Back').click();
    await phone.getButton('Go to Work').click();

    await expect(
      phone.getButton('Destination: Helsinki Airport, Vantaa'),
    ).toBeVisible();
  });
});

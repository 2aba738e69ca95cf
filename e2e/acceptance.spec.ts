import {POSITIONS} from '../dev/standIns/positions';
import {expect, test} from './support/fixtures';
import {createRequest, createTrip, sendOffer} from './support/rides';
import {
  choosePlace,
  fillOffer,
  getRequestCard,
  openAcceptDialog,
  sendRating,
  submitFinalPrice,
} from './support/steps';

const THREE_KM_AWAY = {lat: 60.19562, lng: 24.94213};
const SIXTY_KM_AWAY = POSITIONS.Hyvinkää;

test('1. New rider request', async ({server, accounts, openPhone}) => {
  const phone = await openPhone({
    account: await accounts.createRider(),
    device: {locationAccess: 'blocked'},
  });
  await choosePlace(phone, 'Pickup', 'Mannerheimintie 1');
  await phone.getField('Destination').fill('Tampere');
  await phone
    .getButton(/^Tampere\b/)
    .first()
    .click();
  await server.freezeClock();

  await Promise.all([
    // The text lasts one second, so it is polled on every frame.
    phone.page.waitForFunction(() =>
      document.querySelector('[role="timer"]')?.textContent?.includes('10:00'),
    ),
    phone.getButton('Request offers').click(),
  ]);

  await expect(phone.getText('Waiting for offers…')).toBeVisible();
});

test('2. Offer reaches the rider', async ({accounts, openPhone}) => {
  const rider = await accounts.createRider();
  const driver = await accounts.createDriver({position: THREE_KM_AWAY});
  await createRequest(rider);
  const riderPhone = await openPhone({account: rider});
  const driverPhone = await openPhone({account: driver});
  await expect(riderPhone.getText('Waiting for offers…')).toBeVisible();
  await fillOffer(driverPhone, '45', 8);

  await driverPhone.getButton('Send offer').click();

  await expect(riderPhone.getButton(/Mikko.*€45.*8 min/)).toBeVisible({
    timeout: 5000,
  });
  await expect
    .poll(async () => (await riderPhone.getDeviceLog()).displayed)
    .toMatchObject([{target: {type: 'newOffer'}}]);
});

test('3. Out-of-radius driver', async ({accounts, openPhone}) => {
  const driver = await accounts.createDriver({position: SIXTY_KM_AWAY});
  await createRequest(await accounts.createRider());

  const phone = await openPhone({account: driver});

  await expect(phone.getText('No requests right now')).toBeVisible();
});

test('4. Return-route driver', async ({accounts, openPhone}) => {
  const driver = await accounts.createDriver({position: SIXTY_KM_AWAY});
  await createRequest(await accounts.createRider());
  const phone = await openPhone({account: driver});

  await phone.getButton('Return to…').click();
  await phone.getField('Where are you heading back to?').fill('Helsinki');
  await phone
    .getButton(/^Helsinki, \d+ km/)
    .first()
    .click();

  await expect(getRequestCard(phone)).toContainText('Kluuvi, Helsinki');
});

test('5. Sort by price', async ({accounts, openPhone}) => {
  const rider = await accounts.createRider();
  const request = await createRequest(rider);
  for (const priceCents of [5000, 4000, 6000]) {
    await sendOffer(await accounts.createDriver(), request.id, {priceCents});
  }
  const phone = await openPhone({account: rider});
  await phone.getButton('Arrival').click();
  await expect(phone.getButton(/Mikko/)).toContainText(['€50', '€40', '€60']);

  await phone.getButton('Price').click();

  await expect(phone.getButton(/Mikko/)).toContainText(['€40', '€50', '€60']);
});

test('6. Accept race', async ({accounts, openPhone}) => {
  const rider = await accounts.createRider();
  const otherDriver = await accounts.createDriver({name: 'Sanna Niemi'});
  const request = await createRequest(rider);
  await sendOffer(await accounts.createDriver(), request.id);
  await sendOffer(otherDriver, request.id);
  const phones = [
    await openPhone({account: rider}),
    await openPhone({account: await accounts.signIn(rider.email)}),
  ];
  // Each acceptance is held until both have been sent.
  const heldRoutes = [];
  for (const phone of phones) {
    await openAcceptDialog(phone, /Mikko/);
    await phone.page.route('**/accept', route => heldRoutes.push(route));
    await phone.getButton('Confirm').click();
  }
  await expect.poll(() => heldRoutes.length).toBe(2);

  const responses = phones.map(({page}) => page.waitForResponse('**/accept'));
  await Promise.all(heldRoutes.map(route => route.continue()));

  const statuses = (await Promise.all(responses)).map(response =>
    response.status(),
  );
  expect([...statuses].sort()).toEqual([200, 409]);
  await expect(
    phones[statuses.indexOf(409)].getText('Offer no longer available').first(),
  ).toBeVisible();
  await expect(phones[statuses.indexOf(200)].getText('KTX-482')).toBeVisible();
  expect((await otherDriver.api.get('/me/driver/offers')).items).toMatchObject([
    {status: 'rejected'},
  ]);
});

test('7. Offer validation', async ({accounts, openPhone}) => {
  const driver = await accounts.createDriver();
  await createRequest(await accounts.createRider());
  const phone = await openPhone({account: driver});
  await fillOffer(phone, '3', 8);
  const writes: string[] = [];
  phone.page.on(
    'request',
    request => request.method() === 'POST' && writes.push(request.url()),
  );

  await phone.getButton('Send offer').click();

  await expect(phone.getText('The lowest price is €5')).toBeVisible();
  expect(writes).toEqual([]);
});

test('8. Fee on completion', async ({accounts, openPhone}) => {
  const driver = await accounts.createDriver();
  await createTrip(await accounts.createRider(), driver, 'onboard');
  const phone = await openPhone({account: driver});
  await phone.getButton('Completed').click();
  await submitFinalPrice(phone, '41');
  await expect(
    phone.getText('The final price cannot exceed the offer.'),
  ).toBeVisible();

  await submitFinalPrice(phone, '38');

  await expect
    .poll(async () => (await driver.api.get('/me/driver/earnings')).items)
    .toMatchObject([{finalPriceCents: 3800, feeCents: 190}]);
});

test('9. Rating', async ({accounts, openPhone}) => {
  const rider = await accounts.createRider();
  const driver = await accounts.createDriver();
  await createTrip(rider, driver, 'completed');
  const phone = await openPhone({account: rider});

  await sendRating(phone, 4, 'Calm and on time.');

  await sendOffer(driver, (await createRequest(rider)).id);
  await phone.page.reload();
  await phone.getButton(/Mikko/).click();
  await expect(phone.getText('1 rating')).toBeVisible();
  await expect(phone.getText('Calm and on time.')).toBeVisible();
});

test('10. No offers', async ({server, accounts, openPhone}) => {
  const rider = await accounts.createRider();
  const request = await createRequest(rider);
  const phone = await openPhone({account: rider});
  await expect(phone.getText('Waiting for offers…')).toBeVisible();

  await server.advanceClock(10);

  await expect(phone.getText('No offers, try again')).toBeVisible();
  expect(
    await rider.api.get('/requests/{request_id}', {
      path: {request_id: request.id},
    }),
  ).toMatchObject({status: 'expired'});
});

test('11. Offline', async ({accounts, openPhone}) => {
  const phone = await openPhone({account: await accounts.createRider()});
  await choosePlace(phone, 'Destination', 'Tampere');
  await expect(phone.getButton('Request offers')).toBeEnabled();

  await phone.updateDevice({isConnected: false});

  await expect(phone.getText('You are offline. Reconnecting…')).toBeVisible();
  await expect(phone.getButton('Request offers')).toBeDisabled();
});

test('12. Data deletion', async ({accounts, openPhone}) => {
  const phone = await openPhone({account: await accounts.createRider()});
  await phone.getTab('Profile').click();

  await phone.getButton(/Request data deletion/).click();
  await phone.getButton('Yes, delete my data').click();

  await expect(phone.getText('Pending')).toBeVisible();
  const operator = await accounts.getOperator();
  expect(
    (await operator.api.get('/operator/deletion-requests')).items,
  ).toMatchObject([{status: 'pending'}]);
});

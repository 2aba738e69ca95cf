import {expect, test} from '../support/fixtures';
import {cancelTripAsRider, createTrip} from '../support/rides';

test('a driver confirms a booking once reminded', async ({
  server,
  accounts,
  openPhone,
}) => {
  const driver = await accounts.createDriver();
  const rider = await accounts.createRider();
  const pickupTime = new Date(Date.now() + 5 * 60 * 60_000).toISOString();
  const {id} = await createTrip(rider, driver, 'assigned', {pickupTime});
  await server.advanceClock(4 * 60 + 15);
  const phone = await openPhone({account: driver});

  await phone.getButton(/Confirm your booking/).click();
  await phone.getButton('Confirm booking').click();

  await expect(phone.getText(/^Confirmed/)).toBeVisible();
  expect(
    await rider.api.get('/trips/{trip_id}', {path: {trip_id: id}}),
  ).toMatchObject({confirmedAt: expect.any(String)});
});

test('a driver finishes a trip without a network, across a restart', async ({
  server,
  accounts,
  openPhone,
}) => {
  const driver = await accounts.createDriver();
  await createTrip(await accounts.createRider(), driver);
  const phone = await openPhone({account: driver});
  const {page} = phone;
  await page.waitForFunction(() =>
    JSON.stringify(localStorage).includes('riderFirstName'),
  );

  await page.route(`${server.url}/**`, route => route.abort());
  await phone.updateDevice({isConnected: false});
  await phone.getButton('Arrived').click();
  await phone.getButton('Passenger on board').click();
  await page.reload();
  await expect(
    phone.getText('Waiting to send: At pickup, On board'),
  ).toBeVisible();
  await phone.getButton('Completed').click();
  await phone.getField('Final price, VAT included').fill('38');
  await phone.getButton('Complete trip').click();
  await page.unrouteAll();
  await phone.updateDevice({isConnected: true});

  await expect(phone.getText('€1.90')).toBeVisible({timeout: 15_000});
  expect((await driver.api.get('/me/driver/earnings')).items).toMatchObject([
    {finalPriceCents: 3800, feeCents: 190},
  ]);
});

test('taps on a trip that the rider cancelled meanwhile are refused', async ({
  accounts,
  openPhone,
}) => {
  const driver = await accounts.createDriver();
  const rider = await accounts.createRider();
  const {id} = await createTrip(rider, driver);
  const phone = await openPhone({account: driver});
  await expect(phone.getText('Pick up Aino')).toBeVisible();

  await phone.updateDevice({isConnected: false});
  await phone.getButton('Arrived').click();
  await cancelTripAsRider(rider, id, 'My plans changed');
  await phone.updateDevice({isConnected: true});

  await expect(phone.getText('The rider cancelled')).toBeVisible();
  await expect(phone.getText('Your update was not saved')).toBeVisible();
});

test('a swipe of the thumb confirms the arrival', async ({
  accounts,
  openPhone,
}) => {
  const driver = await accounts.createDriver();
  await createTrip(await accounts.createRider(), driver);
  const phone = await openPhone({account: driver});
  const {mouse} = phone.page;
  await phone.getButton('Arrived').hover();
  const {x, y, width, height} = (await phone
    .getButton('Arrived')
    .boundingBox())!;

  await mouse.move(x + height / 2, y + height / 2);
  await mouse.down();
  await mouse.move(x + width, y + height / 2, {steps: 20});
  await mouse.up();

  await expect(phone.getText('Waiting for Aino')).toBeVisible();
});

import {expect, test} from './support/fixtures';
import {sendOffer} from './support/rides';
import {
  choosePlace,
  fillOffer,
  openAcceptDialog,
  sendRating,
  signUp,
  submitFinalPrice,
} from './support/steps';

test('a new rider and a driver complete a ride in five steps', async ({
  server,
  accounts,
  openPhone,
}) => {
  test.slow();
  const driver = await accounts.createDriver({available: false});
  const driverPhone = await openPhone({account: driver});
  const riderPhone = await openPhone();
  await driverPhone.getButton('Go available').click();
  await expect(driverPhone.getButton('Go offline')).toBeVisible();

  await test.step('create an account', async () => {
    await signUp(riderPhone, server, 'aino@example.com', 'Aino Virtanen');
    await riderPhone.getButton(/^I need a ride/).click();
  });

  await test.step('send a request', async () => {
    await choosePlace(riderPhone, 'Destination', 'Tampere');
    await riderPhone.getButton('Request offers').click();
    await fillOffer(driverPhone, '40', 8);
    await driverPhone.getButton('Send offer').click();
  });

  await test.step('review the offer and the driver', () =>
    openAcceptDialog(riderPhone, /Mikko.*€40/));

  await test.step('pick it and ride', async () => {
    await riderPhone.getButton('Confirm').click();
    await expect(riderPhone.getText('KTX-482')).toBeVisible();
    await driverPhone.getButton('Arrived').click();
    await expect(riderPhone.getText('Mikko has arrived')).toBeVisible();
    await driverPhone.getButton('Passenger on board').click();
    await driverPhone.getButton('Completed').click();
    await submitFinalPrice(driverPhone, '38');
    await expect(driverPhone.getText(/€1\.90/).first()).toBeVisible();
  });

  await test.step('rate the ride', () =>
    sendRating(riderPhone, 4, 'Smooth ride, thank you!'));

  await test.step('read the review on Driver detail', async () => {
    await choosePlace(riderPhone, 'Destination', 'Tampere');
    await riderPhone.getButton('Request offers').click();
    await expect(riderPhone.getText('Waiting for offers…')).toBeVisible();
    const {items} = await driver.api.get('/me/driver/requests');
    await sendOffer(driver, items[0].id);
    await riderPhone.getButton(/Mikko.*€40/).click();
    await expect(riderPhone.getText('Smooth ride, thank you!')).toBeVisible();
  });
});

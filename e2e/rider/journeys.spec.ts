import {POSITIONS} from '../../dev/standIns/positions';
import {convertToHelsinki} from '../../src/lib/helsinkiTime';
import {expect, test} from '../support/fixtures';
import {sendOffer} from '../support/rides';
import {choosePlace, openAcceptDialog} from '../support/steps';

test('a rider books the airport for 04:30 five days ahead', async ({
  accounts,
  openPhone,
}) => {
  const driver = await accounts.createDriver();
  const phone = await openPhone({account: await accounts.createRider()});
  const day = convertToHelsinki(Date.now()).add(5, 'days').format('ddd D MMM');
  await choosePlace(phone, 'Destination', 'Helsinki Airport');
  await phone.getButton(/^Pickup time/).click();
  await phone.getButton(day).click();
  await phone.page.getByLabel('Time', {exact: true}).fill('04:30');
  await phone.getButton('Set pickup time').click();
  await phone.getButton('Request offers').click();
  await expect(phone.getText('Waiting for offers…')).toBeVisible();
  const {items} = await driver.api.get('/me/driver/requests');
  await sendOffer(driver, items[0].id);

  await openAcceptDialog(phone, /At pickup 04:30/);
  await phone.getButton('Confirm').click();

  await expect(phone.getText('Your ride is booked')).toBeVisible();
  await expect(phone.getText(new RegExp(`${day} 04:30`)).first()).toBeVisible();
});

test('a rider in Lapland with nobody near requests a later time', async ({
  accounts,
  openPhone,
}) => {
  const rider = await accounts.createRider();
  const phone = await openPhone({
    account: rider,
    device: {position: POSITIONS.Inari},
  });
  await choosePlace(phone, 'Destination', 'Ivalo');
  await phone.getButton('Request offers').click();

  await phone.getButton(/^Request for/).click();

  await expect
    .poll(async () => (await rider.api.get('/requests')).items)
    .toMatchObject([{pickupTime: expect.any(String)}]);
});

test.describe('in Swedish', () => {
  test.use({
    variant: {
      language: 'sv',
      colorScheme: 'light',
      viewport: {width: 390, height: 844},
      fontScale: 1,
    },
  });

  test('a rider in Vaasa requests a ride by Swedish place names', async ({
    accounts,
    openPhone,
    t,
  }) => {
    await accounts.createDriver({position: POSITIONS.Vaasa});
    const phone = await openPhone({
      account: await accounts.createRider(),
      device: {position: POSITIONS.Vaasa},
    });
    await phone.getButton(/^Destination:/).click();
    await phone.getField('Destination').fill('jakobstad');
    await phone
      .getButton(/^Jakobstad/)
      .first()
      .click();

    await phone.getButton(t('rider.home.requestOffers')).click();

    await expect(
      phone.getText(t('rider.offers.reached', {count: 1})),
    ).toBeVisible();
    await expect(phone.getText(/Vasa/).first()).toBeVisible();
  });
});

import {POSITIONS} from '../../dev/standIns/positions';
import {expect, test} from '../support/fixtures';
import {createRequest, createTrip, sendOffer} from '../support/rides';
import {choosePlace} from '../support/steps';

const MEASURED_TRIP_COUNT = 10;

test('a request for a wheelchair reaches only a suitable car', async ({
  accounts,
  openPhone,
}) => {
  const rider = await accounts.createRider();
  await accounts.createDriver();
  const suitableDriver = await accounts.createDriver({
    name: 'Sanna Niemi',
    vehicle: {features: ['wheelchair']},
  });
  const phone = await openPhone({account: rider});
  await choosePlace(phone, 'Destination', 'Tampere');

  await phone.getButton('1 passenger').click();
  await phone.page.getByRole('checkbox', {name: 'Wheelchair access'}).click();
  await phone.getButton('Done').click();
  await phone.getButton('Request offers').click();

  await expect(
    phone.getText(/Your request reached 1 driver nearby/),
  ).toBeVisible();
  const {items} = await suitableDriver.api.get('/me/driver/requests');
  await sendOffer(suitableDriver, items[0].id);
  await phone.getButton(/Sanna/).click();
  await expect(phone.getText('Wheelchair access')).toBeVisible();
});

test('punctuality shows on the offer and on Driver detail', async ({
  accounts,
  openPhone,
}) => {
  const rider = await accounts.createRider();
  // Hakaniemi, the default position, is too far from the pickup for an arrival to count.
  const driver = await accounts.createDriver({
    position: POSITIONS['Helsinki, Mannerheimintie'],
  });
  for (let count = 0; count < MEASURED_TRIP_COUNT; count += 1) {
    await createTrip(rider, driver, 'completed');
  }
  await sendOffer(driver, (await createRequest(rider)).id);

  const phone = await openPhone({account: rider});

  await phone.getButton(/100% on time · 0% cancelled/).click();
  await expect(phone.getText('On time on 100% of trips')).toBeVisible();
});

test('the usual price shows once 3 companies have 10 similar trips', async ({
  accounts,
  openPhone,
}) => {
  const rider = await accounts.createRider();
  for (const tripCount of [4, 3, 3]) {
    const driver = await accounts.createDriver();
    for (let count = 0; count < tripCount; count += 1) {
      await createTrip(rider, driver, 'completed');
    }
  }
  await createRequest(rider);

  const phone = await openPhone({account: rider});

  await expect(
    phone.getText('Usually €38, from 10 similar trips'),
  ).toBeVisible();
});

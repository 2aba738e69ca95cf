import {POSITIONS} from '../../dev/standIns/positions';
import {expect, test} from '../support/fixtures';
import {createRequest, createTrip} from '../support/rides';

const {Tampere: TAMPERE, 'Helsinki, Hakaniemi': HELSINKI} = POSITIONS;

test('a tariff makes an offer one tap', async ({accounts, openPhone}) => {
  const driver = await accounts.createDriver();
  await driver.admin.api.patch('/companies/{company_id}', {
    path: {company_id: driver.companyId},
    body: {
      tariff: {
        baseCents: 500,
        perKmCents: 10,
        perMinuteCents: 10,
        minimumCents: 4000,
      },
    },
  });
  const rider = await accounts.createRider();
  const request = await createRequest(rider);
  const listOffers = () =>
    rider.api.get('/requests/{request_id}/offers', {
      path: {request_id: request.id},
    });
  const phone = await openPhone({account: driver});

  await phone.getButton(/km to pickup/).click();
  await expect(phone.getField('Your price, VAT included')).toHaveValue('40');
  await expect(phone.getText('€38.00')).toBeVisible();
  expect((await listOffers()).items).toEqual([]);
  await phone.getButton('Send offer').click();

  await expect(phone.getText('Offer sent')).toBeVisible();
  expect((await listOffers()).items).toMatchObject([{priceCents: 4000}]);
});

test('a return ride ranks first and adds to the kilometres saved', async ({
  accounts,
  openPhone,
}) => {
  const driver = await accounts.createDriver();
  await createTrip(await accounts.createRider(), driver, 'onboard', {
    dropLat: TAMPERE.lat,
    dropLng: TAMPERE.lng,
    dropLabel: 'Hämeenkatu 1, Tampere',
  });
  const phone = await openPhone({account: driver, device: {position: TAMPERE}});

  await test.step('sets the return-to point after the outbound trip', async () => {
    await phone.getButton('Completed').click();
    await phone.getButton('Complete trip').click();
    await phone.getButton(/^Return to /).click();
    await expect(phone.getText(/^Heading back to .*Helsinki$/)).toBeVisible();
    await phone.getButton('Done').click();
  });

  const fromTampere = {
    pickupLat: TAMPERE.lat,
    pickupLng: TAMPERE.lng,
    pickupLabel: 'Hämeenkatu 1, Tampere',
  };
  await createRequest(await accounts.createRider(), {
    ...fromTampere,
    dropLat: POSITIONS.Vaasa.lat,
    dropLng: POSITIONS.Vaasa.lng,
    dropLabel: 'Vaasa',
  });
  const returningRider = await accounts.createRider();
  await createRequest(returningRider, {
    ...fromTampere,
    dropLat: HELSINKI.lat,
    dropLng: HELSINKI.lng,
    dropLabel: 'Hakaniemi, Helsinki',
  });

  await test.step('offers on the request that leads back', async () => {
    const requests = phone.getButton(/km to pickup/);
    await expect(requests).toHaveText([
      /On your way back.*km detour · saves \d+ empty km/,
      /Vaasa/,
    ]);
    await requests.first().click();
    await phone.getField('Your price, VAT included').fill('90');
    await phone.getButton('Send offer').click();
    await expect(phone.getText('Offer sent')).toBeVisible();
  });

  const [offer] = (await driver.api.get('/me/driver/offers')).items;
  await returningRider.api.post('/offers/{offer_id}/accept', {
    path: {offer_id: offer.id},
  });
  for (const name of [
    'Arrived',
    'Passenger on board',
    'Completed',
    'Complete trip',
    'Done',
  ]) {
    await phone.getButton(name).click();
  }
  await phone.getTab('Earnings').click();

  await expect(phone.getText(/saved you \d+ empty km/)).toBeVisible();
});

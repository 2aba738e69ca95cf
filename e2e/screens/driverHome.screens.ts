import {EventEmitter, once} from 'node:events';
import {POSITIONS} from '../../dev/standIns/positions';
import {capture} from '../support/capture';
import {expect, test} from '../support/fixtures';
import {createRequest, sendOffer} from '../support/rides';

const {Tampere: TAMPERE} = POSITIONS;

test('driver home, offer and earnings', async ({
  server,
  accounts,
  openPhone,
  t,
}) => {
  await server.loadDemoData();
  const driver = await accounts.signInDriver('driver@example.com');
  await driver.api.patch('/me/driver', {
    body: {
      returnToLat: TAMPERE.lat,
      returnToLng: TAMPERE.lng,
      returnToLabel: 'Tampere',
    },
  });
  const rider = await accounts.createRider();
  const request = await createRequest(rider, {notes: 'Two large suitcases'});
  await createRequest(await accounts.createRider(), {
    dropLat: 60.9959,
    dropLng: 24.4643,
    dropLabel: 'Hämeenlinna',
    passengers: 1,
  });
  await createRequest(await accounts.createRider(), {
    pickupLat: 60.1757,
    pickupLng: 24.8054,
    dropLat: 60.1575,
    dropLng: 24.9153,
    pickupTime: new Date(Date.now() + 50 * 60 * 60_000).toISOString(),
  });
  const phone = await openPhone({account: driver});
  const {page} = phone;
  const pressButton = (name: string | RegExp) => phone.getButton(name).click();
  const requestCard = phone.getButton(/Vantaa/);

  await expect(requestCard).toBeVisible();
  await capture(page, 'driver/01-home');

  await requestCard.click();
  const priceField = phone.getField(t('driver.offer.price'));
  await expect(priceField).toBeVisible();
  await capture(page, 'driver/02-offer');
  await pressButton(t('driver.offer.etaOther'));
  await priceField.fill('3');
  await pressButton(t('driver.offer.send'));
  await capture(page, 'driver/03-offer-invalid');
  await priceField.fill('48,50');
  await phone.updateDevice({isConnected: false});
  await capture(page, 'driver/04-offer-offline');
  await phone.updateDevice({isConnected: true});
  await page.route('**/requests/*/offers', route => route.abort());
  await pressButton(t('driver.offer.send'));
  await expect(phone.getText(t('errors.network'))).toBeVisible();
  await capture(page, 'driver/04-offer-failed');
  await page.unrouteAll();
  await pressButton(t('driver.offer.send'));
  await expect(phone.getText(t('driver.offer.sentTitle'))).toBeVisible();
  await capture(page, 'driver/05-offer-sent');
  await rider.api.post('/requests/{request_id}/cancel', {
    path: {request_id: request.id},
  });
  await expect(phone.getText(t('driver.offer.closedTitle'))).toBeVisible();
  await capture(page, 'driver/06-offer-closed');
  await pressButton(t('driver.offer.backToRequests'));

  const {radiusKm} = await driver.api.get('/me/driver');
  await pressButton(t('driver.radius.within', {km: radiusKm}));
  await capture(page, 'driver/07-radius');
  await pressButton(t('common.close'));
  await pressButton(t('driver.returnTo.place', {place: 'Tampere'}));
  await capture(page, 'driver/08-return-to');
  await phone.getField(t('driver.returnTo.search')).fill('Lahti');
  await expect(phone.getButton(/Lahti/).first()).toBeVisible();
  await capture(page, 'driver/08-return-to-results');
  await pressButton(t('common.back'));

  await phone.getTab(t('common.tabs.DriverTrips')).click();
  await pressButton(t('driver.trips.offers.label'));
  await capture(page, 'driver/09-offers');
  await pressButton(t('driver.trips.history.label'));
  await capture(page, 'driver/10-history');

  await phone.getTab(t('common.tabs.Earnings')).click();
  for (const period of ['day', 'week', 'month'] as const) {
    await pressButton(t(`driver.earnings.period.${period}`));
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    await capture(page, `driver/11-earnings-${period}`);
  }
  await pressButton(t('driver.reviews.open'));
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await capture(page, 'driver/12-reviews');
});

test("a new driver's first launch", async ({accounts, openPhone, t}) => {
  const driver = await accounts.createDriver({
    name: 'Maximilian-Alexander Kristiansson',
    available: false,
  });
  await driver.admin.api.post('/companies/{company_id}/vehicles', {
    path: {company_id: driver.companyId},
    body: {
      plate: 'VAN-100',
      model: 'Mercedes-Benz Sprinter Tourer',
      seats: 8,
      features: ['wheelchair', 'largeLuggage'],
    },
  });
  const phone = await openPhone({
    account: driver,
    device: {
      locationAccess: 'requestable',
      locationAnswer: 'blocked',
      notificationPermission: 'requestable',
    },
  });
  const {page} = phone;
  const pressButton = (name: string | RegExp) => phone.getButton(name).click();

  await expect(phone.getText(t('driver.home.unavailableTitle'))).toBeVisible();
  await capture(page, 'driver/13-unavailable');
  await pressButton(/KTX-482/);
  await capture(page, 'driver/14-vehicles');
  await pressButton(t('common.close'));
  await pressButton(t('driver.availability.start'));
  await capture(page, 'driver/15-location-explanation');
  await pressButton(t('permissions.continue'));
  await capture(page, 'driver/16-location-blocked');
  await pressButton(t('permissions.notNow'));

  await phone.updateDevice({locationAccess: 'granted'});
  const network = new EventEmitter();
  const failure = once(network, 'fail');
  await page.route('**/me/driver/requests', route =>
    failure.then(() => route.abort()),
  );
  await pressButton(t('driver.availability.start'));
  await expect(phone.getText(t('driver.home.requests'))).toBeVisible();
  await capture(page, 'driver/17-home-loading');
  network.emit('fail');
  await phone.updateDevice({isConnected: false});
  await expect(phone.getText(t('common.noConnection'))).toBeVisible({
    timeout: 20_000,
  });
  await capture(page, 'driver/18-home-offline');
  await page.unrouteAll();
  await phone.updateDevice({isConnected: true});
  await expect(phone.getText(t('driver.home.emptyTitle'))).toBeVisible();
  await capture(page, 'driver/19-home-empty');
  await phone.getTab(t('common.tabs.DriverTrips')).click();
  await capture(page, 'driver/20-trips-empty');
  await phone.getTab(t('common.tabs.Earnings')).click();
  await capture(page, 'driver/21-earnings-empty');
  await pressButton(t('driver.reviews.open'));
  await expect(phone.getText(t('driver.reviews.emptyTitle'))).toBeVisible();
  await capture(page, 'driver/21-reviews-empty');
});

test('an admin who cannot go available', async ({accounts, openPhone, t}) => {
  const admin = await accounts.createAdmin({isApproved: false});
  await admin.api.post('/me/driver', {body: {}});
  const phone = await openPhone({account: admin});

  await expect(
    phone.getText(t('driver.refusal.company_pending.title')),
  ).toBeVisible();
  await capture(phone.page, 'driver/22-company-pending');
  await phone.getButton(t('driver.availability.start')).click();
  await capture(phone.page, 'driver/23-refusal');

  const operator = await accounts.getOperator();
  const path = {company_id: admin.companyId};
  await operator.api.post('/operator/companies/{company_id}/approve', {path});
  await phone.page.reload();
  await expect(
    phone.getText(t('driver.refusal.vehicle_required.title')),
  ).toBeVisible();
  await capture(phone.page, 'driver/24-no-vehicle');

  await operator.api.post('/operator/companies/{company_id}/suspend', {path});
  await phone.page.reload();
  await expect(
    phone.getText(t('driver.refusal.company_suspended.title')),
  ).toBeVisible();
  await capture(phone.page, 'driver/25-company-suspended');
});

test('an offer on a scheduled request', async ({accounts, openPhone, t}) => {
  const driver = await accounts.createDriver({
    vehicle: {features: ['wheelchair']},
  });
  const rider = await accounts.createRider();
  const request = await createRequest(rider, {
    pickupTime: new Date(Date.now() + 50 * 60 * 60_000).toISOString(),
    requiredFeatures: ['wheelchair'],
  });
  const offer = await sendOffer(driver, request.id, {priceCents: 99_950});
  const phone = await openPhone({
    account: driver,
    device: {locationAccess: 'blocked'},
  });
  const {page} = phone;
  const requestCard = phone.getButton(/Vantaa/);

  await expect(requestCard).toBeVisible();
  await capture(page, 'driver/26-home-without-location');
  await requestCard.click();
  await expect(phone.getText(t('driver.offer.sentTitle'))).toBeVisible();
  await capture(page, 'driver/27-scheduled-offer');
  await rider.api.post('/offers/{offer_id}/accept', {
    path: {offer_id: offer.id},
    body: {highPriceAgreed: true},
  });
  await expect(phone.getText(t('driver.offer.acceptedTitle'))).toBeVisible();
  await capture(page, 'driver/28-offer-accepted');
});

import {cancelAsDriver, createUnconfirmedBooking} from '../support/bookings';
import {capture} from '../support/capture';
import {expect, test} from '../support/fixtures';
import {
  advanceTrip,
  createRequest,
  createTrip,
  sendOffer,
} from '../support/rides';

const OFFERS = [
  {email: 'driver@example.com', priceCents: 4000, etaMin: 12},
  {email: 'sanna@example.com', priceCents: 4500, etaMin: 4},
  {email: 'jonas@example.com', priceCents: 4850, etaMin: 9},
  {email: 'ahmed@example.com', priceCents: 12_450, etaMin: 7},
];

test('from offers to rating', async ({server, accounts, openPhone, t}) => {
  await server.loadDemoData();
  const rider = await accounts.signIn('rider@example.com');
  const drivers = await Promise.all(
    OFFERS.map(({email}) => accounts.signInDriver(email)),
  );
  const request = await createRequest(rider);
  const phone = await openPhone({account: rider});
  const {page} = phone;
  await expect(phone.getText(t('rider.offers.waiting'))).toBeVisible();
  await capture(page, 'rider-ride/01-waiting');

  for (const [index, driver] of drivers.entries()) {
    await sendOffer(driver, request.id, OFFERS[index]);
  }
  await expect(
    phone.getText(t('rider.offers.count', {count: 4})),
  ).toBeVisible();
  await capture(page, 'rider-ride/02-offers');

  await phone.getButton(/Ahmed/).click();
  await phone.getButton(t('rider.accept.button')).click();
  await capture(page, 'rider-ride/05-accept-high-price');
  await phone.getButton(t('common.cancel')).click();
  await phone.getButton(t('common.back')).click();
  await phone.getButton(/Mikko/).click();
  await expect(phone.getText(t('rider.driver.latestReviews'))).toBeVisible();
  await capture(page, 'rider-ride/03-driver');
  await phone.getButton(t('rider.accept.button')).click();
  await capture(page, 'rider-ride/04-accept');
  await phone.getButton(t('rider.accept.confirm')).click();
  await expect(phone.getText(t('rider.trip.payInCar'))).toBeVisible();
  await capture(page, 'rider-ride/06-taxi-on-the-way');

  const {tripId} = await rider.api.get('/requests/{request_id}', {
    path: {request_id: request.id},
  });
  await advanceTrip(drivers[0], tripId!, 'arrived');
  await expect(
    phone.getText(t('rider.trip.arrived', {name: 'Mikko'})),
  ).toBeVisible();
  await capture(page, 'rider-ride/21-arrived');
  await phone.getButton(t('rider.trip.cancel')).click();
  await capture(page, 'rider-ride/07-cancel-after-arrival');
  await phone.getButton(t('common.close')).click();
  await advanceTrip(drivers[0], tripId!, 'onboard');
  await capture(page, 'rider-ride/08-on-board');
  await phone.getButton(t('rider.trip.report')).click();
  await capture(page, 'rider-ride/22-report');
  await phone.getButton(t('common.close')).click();
  await phone.getButton(t('common.back')).click();
  await capture(page, 'rider-ride/09-home-during-trip');
  await phone.getButton(new RegExp(t('rider.home.activeTrip'))).click();

  await advanceTrip(drivers[0], tripId!, 'completed');
  await phone.getButton(t('rider.rate.send')).click();
  await capture(page, 'rider-ride/23-rate-without-stars');
  await page.getByRole('radio', {name: t('rider.stars', {count: 4})}).click();
  await phone.getField(t('rider.rate.comment')).fill('Smooth ride, thank you!');
  await capture(page, 'rider-ride/10-rate');
});

test('request with nobody near', async ({server, accounts, openPhone, t}) => {
  const rider = await accounts.createRider();
  await createRequest(rider, {
    dropLabel: 'Pohjois-Karjalan keskussairaalan päivystys, Joensuu',
    requiredFeatures: ['wheelchair', 'largeLuggage'],
  });
  const phone = await openPhone({
    account: rider,
    device: {notificationPermission: 'requestable'},
  });
  await expect(phone.getText(t('rider.offers.nobodyNear'))).toBeVisible();
  await capture(phone.page, 'rider-ride/11-nobody-near');
  await phone.getButton(t('rider.offers.cancel.button')).click();
  await capture(phone.page, 'rider-ride/12-cancel-request');
  await phone.getButton(t('rider.offers.cancel.keep')).click();
  await phone.getButton(t('common.back')).click();
  await capture(phone.page, 'rider-ride/13-home-with-request');
  await phone.getButton(new RegExp(t('rider.home.openRequest'))).click();

  await server.advanceClock(11);
  await expect(
    phone.getText(t('rider.offers.closed.noOffers.title')),
  ).toBeVisible();
  await capture(phone.page, 'rider-ride/14-no-offers');
});

test('scheduled ride', async ({accounts, openPhone, t}) => {
  const rider = await accounts.createRider();
  const driver = await accounts.createDriver({
    name: 'Juha-Matti Hämäläinen',
    companyName: 'Pohjois-Karjalan Tilataksipalvelut Oy',
    vehicle: {
      model: 'Mercedes-Benz Sprinter Tourer',
      features: ['wheelchair', 'pet'],
    },
  });
  const pickupTime = new Date(Date.now() + 3 * 24 * 3_600_000).toISOString();
  const request = await createRequest(rider, {pickupTime});
  const phone = await openPhone({account: rider});
  await expect(phone.getText(t('rider.offers.canLeave'))).toBeVisible();
  await capture(phone.page, 'rider-ride/24-scheduled-waiting');
  const offer = await sendOffer(driver, request.id);
  await expect(phone.getButton(/Juha-Matti/)).toBeVisible();
  await capture(phone.page, 'rider-ride/15-scheduled-offer');
  await phone.getButton(/Juha-Matti/).click();
  await capture(phone.page, 'rider-ride/16-new-driver');

  const trip = await rider.api.post('/offers/{offer_id}/accept', {
    path: {offer_id: offer.id},
  });
  await expect(phone.getText(t('rider.trip.booked'))).toBeVisible();
  await capture(phone.page, 'rider-ride/17-booking');
  await phone.getButton(t('common.back')).click();
  await expect(
    phone.getButton(new RegExp(t('rider.home.nextBooking', {time: ''}))),
  ).toBeInViewport();
  await capture(phone.page, 'rider-ride/25-home-with-booking');

  await cancelAsDriver(driver, trip.id, 'Autossa on vika');
  await expect(phone.getButton(t('rider.trip.repeat'))).toBeVisible();
  await capture(phone.page, 'rider-ride/18-driver-cancelled');
});

test('offers that lapse', async ({server, accounts, openPhone, t}) => {
  const rider = await accounts.createRider();
  const driver = await accounts.createDriver();
  const otherDriver = await accounts.createDriver({name: 'Sanna Niemi'});
  const request = await createRequest(rider);
  const offer = await sendOffer(driver, request.id);
  await sendOffer(otherDriver, request.id);
  const phone = await openPhone({account: rider});
  await phone.getButton(/Mikko/).click();
  await driver.api.post('/offers/{offer_id}/withdraw', {
    path: {offer_id: offer.id},
  });
  await expect(phone.getText(t('rider.driver.offerGone'))).toBeVisible();
  await capture(phone.page, 'rider-ride/26-offer-withdrawn');
  await phone.getButton(t('rider.driver.backToOffers')).click();

  await server.advanceClock(11);
  await expect(
    phone.getText(t('rider.offers.closed.expired.title')),
  ).toBeVisible();
  await capture(phone.page, 'rider-ride/27-offers-expired');
});

test('unconfirmed booking', async ({server, accounts, openPhone, t}) => {
  const rider = await accounts.createRider();
  await createUnconfirmedBooking(server, rider, await accounts.createDriver());
  const phone = await openPhone({account: rider});
  await expect(
    phone.getText(t('rider.trip.confirmation.missing', {name: 'Mikko'})),
  ).toBeVisible();
  await capture(phone.page, 'rider-ride/19-confirmation-missing');
});

test('stale position', async ({server, accounts, openPhone, t}) => {
  const rider = await accounts.createRider();
  await createTrip(rider, await accounts.createDriver());
  await server.advanceClock(3);
  const phone = await openPhone({account: rider});
  await expect(phone.getButton(t('common.call'))).toBeVisible();
  await phone.updateDevice({isConnected: false});
  await expect(
    phone.page.getByRole('heading', {name: /Mikko/}),
  ).toBeInViewport();
  await capture(phone.page, 'rider-ride/20-stale-position-offline');
});

import {POSITIONS} from '../../dev/standIns/positions';
import {capture} from '../support/capture';
import {expect, test} from '../support/fixtures';
import {cancelTripAsRider, createTrip} from '../support/rides';

test('driver trip', async ({server, accounts, openPhone, t}) => {
  const driver = await accounts.createDriver();
  await createTrip(await accounts.createRider(), driver, 'assigned', {
    notes: 'Two large suitcases',
    dropLat: POSITIONS.Tampere.lat,
    dropLng: POSITIONS.Tampere.lng,
    dropLabel: 'Hämeenkatu 1, Tampere',
  });
  const phone = await openPhone({account: driver});
  const {page} = phone;
  const pressButton = (name: string | RegExp) => phone.getButton(name).click();

  await expect(phone.getButton(t('driver.trip.confirm.arrived'))).toBeVisible();
  await capture(page, 'driverTrip/01-assigned');
  await pressButton(t('driver.trip.options'));
  await capture(page, 'driverTrip/02-options');
  await phone.getText(t('driver.trip.report')).click();
  await capture(page, 'driverTrip/02-report');
  await pressButton(t('common.close'));
  await phone.getText(t('driver.trip.cancel')).click();
  await page
    .getByRole('radio', {name: t('trips.cancel.reasons.other')})
    .click();
  await capture(page, 'driverTrip/03-cancellation');
  await pressButton(t('common.close'));
  await pressButton(t('driver.trip.options'));

  await pressButton(t('driver.trip.confirm.arrived'));
  await capture(page, 'driverTrip/04-arrived');
  await server.advanceClock(15);
  await page.reload();
  await pressButton(t('driver.noShow.button'));
  await capture(page, 'driverTrip/05-no-show');
  await pressButton(t('driver.noShow.keepWaiting'));

  await phone.updateDevice({isConnected: false, locationAccess: 'blocked'});
  await pressButton(t('driver.trip.confirm.onboard'));
  await capture(page, 'driverTrip/06-offline-without-location');
  await phone.updateDevice({isConnected: true, locationAccess: 'granted'});
  await expect(phone.getText(t('driver.queue.pendingBody'))).toBeHidden();
  await capture(page, 'driverTrip/07-onboard');

  await pressButton(t('driver.trip.confirm.completed'));
  await phone.getField(t('driver.finalPrice.label')).fill('38');
  await capture(page, 'driverTrip/08-final-price');
  await pressButton(t('driver.finalPrice.submit'));
  await expect(phone.getText(t('driver.fee.charged'))).toBeVisible();
  await capture(page, 'driverTrip/09-completed');
});

test('driver booking', async ({accounts, openPhone, t}) => {
  const driver = await accounts.createDriver({
    vehicle: {features: ['childSeat']},
  });
  const rider = await accounts.createRider('Anna-Karoliina Hämäläinen');
  const {id} = await createTrip(rider, driver, 'assigned', {
    pickupLabel:
      'Pohjoinen Rautatiekatu 21 B, Scandic-hotellin pääovi, Helsinki',
    pickupTime: new Date(Date.now() + 50 * 60_000).toISOString(),
    requiredFeatures: ['childSeat'],
  });
  const phone = await openPhone({account: driver});
  const {page} = phone;
  const bookingCard = phone.getButton(/Pohjoinen Rautatiekatu/);

  await expect(bookingCard).toBeVisible();
  await capture(page, 'driverTrip/10-home-with-booking');
  await phone.getTab(t('common.tabs.DriverTrips')).click();
  await capture(page, 'driverTrip/11-upcoming');
  await bookingCard.click();
  await capture(page, 'driverTrip/12-booking');
  await phone.getButton(t('driver.booking.confirm')).click();
  await capture(page, 'driverTrip/13-booking-confirmed');

  await cancelTripAsRider(rider, id, 'My plans changed');
  await expect(
    phone.getText(t('driver.ended.title.cancelledByRider')),
  ).toBeVisible();
  await capture(page, 'driverTrip/14-rider-cancelled');
});

test('driver cancels offline', async ({accounts, openPhone, t}) => {
  const driver = await accounts.createDriver();
  const rider = await accounts.createRider();
  const {id} = await createTrip(rider, driver);
  const phone = await openPhone({account: driver});
  const {page} = phone;
  const pressButton = (name: string) => phone.getButton(name).click();

  await expect(phone.getButton(t('driver.trip.confirm.arrived'))).toBeVisible();
  await phone.updateDevice({isConnected: false});
  await pressButton(t('driver.trip.confirm.arrived'));
  await capture(page, 'driverTrip/15-arrived-offline');
  await pressButton(t('driver.trip.options'));
  await phone.getText(t('driver.trip.cancel')).click();
  await phone.getText(t('trips.cancel.reasons.vehicleProblem')).click();
  await pressButton(t('trips.cancel.confirm'));
  await capture(page, 'driverTrip/16-cancellation-pending');

  await cancelTripAsRider(rider, id, 'The driver is late');
  await phone.updateDevice({isConnected: true});
  await expect(phone.getText(t('driver.queue.rejected'))).toBeVisible();
  await capture(page, 'driverTrip/17-update-refused');
});

test('a no-show', async ({server, accounts, openPhone, t}) => {
  const driver = await accounts.createDriver();
  await createTrip(await accounts.createRider(), driver, 'arrived');
  await server.advanceClock(15);
  const {page, getButton, getText} = await openPhone({account: driver});

  await getButton(t('driver.noShow.button')).click();
  await getButton(t('driver.noShow.confirm')).click();
  await expect(getText(t('driver.ended.noFee'))).toBeVisible();
  await capture(page, 'driverTrip/18-no-show-ended');
});

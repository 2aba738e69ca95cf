import {cancelAsDriver} from '../support/bookings';
import {capture} from '../support/capture';
import {expect, test} from '../support/fixtures';
import {createTrip} from '../support/rides';

test('trip history', async ({server, accounts, openPhone, t}) => {
  await server.loadDemoData();
  const phone = await openPhone({
    account: await accounts.signIn('rider@example.com'),
  });
  const {page} = phone;
  await phone.getTab(t('common.tabs.RiderTrips')).click();
  const completedTrip = phone
    .getButton(new RegExp(`\\d ?${t('common.tripStatus.completed')}`))
    .first();
  await expect(completedTrip).toBeVisible();
  await capture(page, 'rider-trips/01-list');

  await completedTrip.click();
  await capture(page, 'rider-trips/02-detail');
  await phone.getButton(t('rider.blocks.blockDriver')).scrollIntoViewIfNeeded();
  await capture(page, 'rider-trips/03-detail-actions');
  await phone.getButton(t('rider.blocks.blockDriver')).click();
  await capture(page, 'rider-trips/04-block');
  await phone.getButton(t('rider.blocks.confirm')).click();
  await phone.getButton(t('common.back')).click();

  await phone.getTab(t('common.tabs.Profile')).click();
  await phone.getButton(t('account.profile.blockedDrivers')).click();
  await capture(page, 'rider-trips/05-blocked-drivers');
  await phone.getButton(t('rider.blocks.unblock')).click();
  await expect(phone.getText(t('rider.blocks.emptyTitle'))).toBeVisible();
  await capture(page, 'rider-trips/06-no-blocked-drivers');
});

test('cancelled trip', async ({accounts, openPhone, t}) => {
  const rider = await accounts.createRider();
  const driver = await accounts.createDriver();
  await cancelAsDriver(
    driver,
    (await createTrip(rider, driver)).id,
    'Vehicle problem',
  );
  const phone = await openPhone({account: rider});
  await phone.getTab(t('common.tabs.RiderTrips')).click();
  await phone.getButton(/Mikko/).click();
  await phone.getText(t('rider.receipt.noCharge')).scrollIntoViewIfNeeded();
  await capture(phone.page, 'rider-trips/10-cancelled-detail');
});

test('trip history without trips', async ({accounts, openPhone, t}) => {
  const phone = await openPhone({account: await accounts.createRider()});
  const {page} = phone;
  await phone.getTab(t('common.tabs.RiderTrips')).click();
  await expect(phone.getText(t('rider.trips.empty.all'))).toBeVisible();
  await capture(page, 'rider-trips/07-empty');

  await page.route('**/trips?*', route => route.abort());
  await phone.getButton(t('rider.trips.filter.completed')).click();
  await capture(page, 'rider-trips/08-loading');
  await expect(phone.getText(t('common.noConnection'))).toBeVisible();
  await capture(page, 'rider-trips/09-error');
});

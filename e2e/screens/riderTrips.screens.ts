import {capture} from '../support/capture';
import {expect, test} from '../support/fixtures';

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

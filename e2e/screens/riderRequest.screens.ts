import type {TFunction} from 'i18next';
import {POSITIONS} from '../../dev/standIns/positions';
import {convertToHelsinki} from '../../src/lib/helsinkiTime';
import {capture} from '../support/capture';
import {expect, test} from '../support/fixtures';
import type {Phone} from '../support/phone';

function getStopButton(phone: Phone, title: string) {
  return phone.getButton(new RegExp(`^${title}: `));
}

async function pickTimeTomorrow(phone: Phone, t: TFunction, time: string) {
  await getStopButton(phone, t('rider.time.title')).click();
  await phone.getButton(t('common.time.tomorrow')).click();
  await phone.page
    .getByLabel(t('rider.time.timeOfDay'), {exact: true})
    .fill(time);
}

/** The minutes until noon on the Saturday before next year's clock change in `month`. */
function getMinutesUntilClockChange(month: 'March' | 'October') {
  const lastSunday = convertToHelsinki(Date.now())
    .add(1, 'year')
    .month(month)
    .endOf('month')
    .day(0);
  return lastSunday.subtract(1, 'day').hour(12).diff(Date.now(), 'minutes');
}

async function captureSheets(phone: Phone, t: TFunction) {
  await pickTimeTomorrow(phone, t, '04:30');
  await capture(phone.page, 'rider-home/07-time');
  await phone.getButton(t('rider.time.confirm')).click();

  await phone.getButton(t('common.passengers', {count: 1})).click();
  await phone.page
    .getByRole('checkbox', {name: t('common.feature.childSeat')})
    .click();
  await capture(phone.page, 'rider-home/08-passengers');
  await phone.getButton(t('common.done')).click();

  await phone.getButton(t('rider.note.add')).click();
  await phone.getField(t('rider.note.title')).fill('Sukset ja kaksi laukkua');
  await capture(phone.page, 'rider-home/09-note');
  await phone.getButton(t('common.done')).click();
}

test('request form', async ({server, accounts, openPhone, t}) => {
  await server.loadDemoData();
  const phone = await openPhone({
    account: await accounts.signIn('rider@example.com'),
  });
  const {page} = phone;
  await expect(phone.getText(t('rider.home.pickupHere'))).toBeVisible();
  await capture(page, 'rider-home/01-home');

  await getStopButton(phone, t('common.destination')).click();
  await capture(page, 'rider-home/02-search-start');
  await phone.getButton(t('places.chooseOnMap')).click();
  await capture(page, 'rider-home/03-choose-on-map');
  await phone.getButton(t('common.back')).click();
  const field = phone.getField(t('common.destination'));
  await field.fill('qqqqzzzz');
  await expect(phone.getText(t('places.noResults.title'))).toBeVisible();
  await capture(page, 'rider-home/04-search-empty');
  await field.fill('hels');
  await expect(phone.getButton(/ km$/).first()).toBeVisible();
  await capture(page, 'rider-home/05-search-results');
  await phone.getButton(t('places.saved.save')).first().click();
  await capture(page, 'rider-home/06-save-place');
  await phone.getButton(t('common.close')).click();
  await field.fill('lentoasema');
  await phone
    .getButton(/(Vantaa|Vanda) · \d+ km$/)
    .first()
    .click();

  await captureSheets(phone, t);
  await capture(page, 'rider-home/10-filled');
  await page.route('**/requests', route => route.abort());
  await phone.getButton(t('rider.home.requestOffers')).click();
  await expect(phone.getText(t('errors.network'))).toBeVisible();
  await capture(page, 'rider-home/11-request-failed');
});

test('home without location or network', async ({accounts, openPhone, t}) => {
  const phone = await openPhone({
    account: await accounts.createRider('Anna-Karoliina Mäkelä'),
    device: {locationAccess: 'requestable'},
  });
  await expect(phone.getText(t('rider.home.locationHint'))).toBeVisible();
  await capture(phone.page, 'rider-home/12-no-location');

  await phone.getButton(t('rider.home.useLocation')).click();
  await phone.getButton(t('permissions.continue')).click();
  await expect(phone.getText(t('rider.home.pickupHere'))).toBeVisible();
  await phone.updateDevice({isConnected: false});
  await capture(phone.page, 'rider-home/13-offline');

  await phone.getTab(t('common.tabs.Profile')).click();
  await phone.getButton(t('account.profile.savedPlaces')).click();
  await capture(phone.page, 'rider-home/16-no-saved-places');
});

test('pickup time that spring skips', async ({
  server,
  accounts,
  openPhone,
  t,
}) => {
  await server.advanceClock(getMinutesUntilClockChange('March'));
  const phone = await openPhone({
    account: await accounts.createRider(),
    timezoneId: 'Europe/Stockholm',
  });
  await pickTimeTomorrow(phone, t, '03:30');
  await expect(phone.getText(t('rider.time.skipped'))).toBeVisible();
  await capture(phone.page, 'rider-home/17-skipped-hour');
});

test('pickup time that autumn repeats', async ({
  server,
  accounts,
  openPhone,
  t,
}) => {
  await server.advanceClock(getMinutesUntilClockChange('October'));
  const phone = await openPhone({account: await accounts.createRider()});
  await pickTimeTomorrow(phone, t, '03:30');
  await phone.getButton(t('rider.time.confirm')).click();
  await expect(phone.getText(t('rider.time.repeated'))).toBeVisible();
  await capture(phone.page, 'rider-home/18-repeated-hour');

  await phone.getButton(t('common.close')).click();
  await phone.getButton(t('common.time.today')).click();
  await expect(phone.getText(t('errors.pickup_too_soon'))).toBeVisible();
  await capture(phone.page, 'rider-home/19-too-soon');
});

test('request form outside Finland', async ({accounts, openPhone, t}) => {
  const phone = await openPhone({
    account: await accounts.createRider(),
    device: {position: POSITIONS.Tallinn},
  });
  await expect(phone.getText(t('errors.outside_finland'))).toBeVisible();
  await capture(phone.page, 'rider-home/20-outside-finland');
});

test('request form in Vaasa', async ({accounts, openPhone, t}) => {
  const phone = await openPhone({
    account: await accounts.createRider(),
    device: {position: POSITIONS.Vaasa},
  });
  await getStopButton(phone, t('common.destination')).click();
  await phone.getField(t('common.destination')).fill('flygplats');
  await expect(phone.getButton(/ km$/).first()).toBeVisible();
  await capture(phone.page, 'rider-home/21-search-in-swedish');
});

test('saved places', async ({server, accounts, openPhone, t}) => {
  await server.loadDemoData();
  const phone = await openPhone({
    account: await accounts.signIn('rider@example.com'),
  });
  await phone.getTab(t('common.tabs.Profile')).click();
  await phone.getButton(t('account.profile.savedPlaces')).click();
  await capture(phone.page, 'rider-home/14-saved-places');
  await phone.getButton(t('places.saved.add.other')).click();
  await capture(phone.page, 'rider-home/15-add-place');
});

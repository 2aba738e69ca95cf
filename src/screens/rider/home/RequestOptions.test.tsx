import {fireEvent, screen} from '@testing-library/react-native';
import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';
import {pressControl} from '../../../../dev/jest/interactions';
import {user} from '../../../../dev/jest/renderApp';
import {
  chooseDestination,
  getLastBody,
  renderRiderHome,
} from '../../../../dev/jest/riderScenarios';

async function sendRequest(server: Parameters<typeof getLastBody>[0]) {
  await chooseDestination();
  await pressControl('Request offers');
  return getLastBody(server, '/requests');
}

async function pickTime(day: string, time: string) {
  await pressControl(/^Pickup time: /);
  await pressControl(day);
  fireEvent.changeText(screen.getByLabelText('Time'), time);
}

function getConfirmButton() {
  return screen.getByRole('button', {name: 'Set pickup time'});
}

afterEach(() => {
  moment.tz.setDefault();
});

test('requests a ride now for one passenger by default', async () => {
  const {server} = await renderRiderHome();

  expect(await sendRequest(server)).toMatchObject({
    pickupTime: null,
    passengers: 1,
    requiredFeatures: [],
  });
});

describe('time sheet', () => {
  test('reads the time in Helsinki on a phone in Stockholm', async () => {
    jest.setSystemTime(new Date('2027-03-27T10:00:00Z'));
    moment.tz.setDefault('Europe/Stockholm');
    const {server} = await renderRiderHome();

    await pickTime('Tomorrow', '04:30');
    await pressControl('Set pickup time');

    expect(await sendRequest(server)).toMatchObject({
      pickupTime: '2027-03-28T01:30:00.000Z',
    });
  });

  test('labels the time on a phone in another zone', async () => {
    moment.tz.setDefault('Europe/Stockholm');
    await renderRiderHome();

    await pickTime('Tomorrow', '04:30');
    await pressControl('Set pickup time');

    expect(screen.getByText('Tomorrow 04:30 Finnish time')).toBeOnTheScreen();
  });

  test('does not label the time on a phone in Helsinki', async () => {
    moment.tz.setDefault('Europe/Helsinki');
    await renderRiderHome();

    await pickTime('Tomorrow', '04:30');

    expect(screen.queryByText(/Finnish time/)).not.toBeOnTheScreen();
  });

  test('refuses a time in the hour that spring skips', async () => {
    jest.setSystemTime(new Date('2027-03-27T10:00:00Z'));
    await renderRiderHome();

    await pickTime('Tomorrow', '03:30');

    expect(screen.getByText(/That time does not exist/)).toBeOnTheScreen();
    expect(getConfirmButton()).toBeDisabled();
  });

  test('needs a choice for a time in the hour that autumn repeats', async () => {
    jest.setSystemTime(new Date('2027-10-30T10:00:00Z'));
    await renderRiderHome();

    await pickTime('Tomorrow', '03:30');
    await pressControl('Set pickup time');

    expect(screen.getByText(/this time comes twice/)).toBeOnTheScreen();
  });

  test('takes the second reading of a repeated time when the first is too soon', async () => {
    jest.setSystemTime(new Date('2027-10-31T00:15:00Z'));
    const {server} = await renderRiderHome();

    await pickTime('Today', '03:30');
    await pressControl('Set pickup time');

    expect(await sendRequest(server)).toMatchObject({
      pickupTime: '2027-10-31T01:30:00.000Z',
    });
  });

  test.each([
    ['The first 03:30, summer time', '2027-10-31T00:30:00.000Z'],
    ['The second 03:30, winter time', '2027-10-31T01:30:00.000Z'],
  ])('sends "%s" as %s', async (choice, pickupTime) => {
    jest.setSystemTime(new Date('2027-10-30T10:00:00Z'));
    const {server} = await renderRiderHome();

    await pickTime('Tomorrow', '03:30');
    await pressControl('Set pickup time');
    await pressControl(new RegExp(choice));

    expect(await sendRequest(server)).toMatchObject({pickupTime});
  });

  test('proposes Now for a time less than 40 minutes ahead', async () => {
    await renderRiderHome();

    await pickTime('Today', '12:30');

    expect(screen.getByText(/or choose Now/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Now')).toBeOnTheScreen();
    expect(getConfirmButton()).toBeDisabled();
  });

  test('refuses a time more than 7 days ahead', async () => {
    await renderRiderHome();

    await pickTime('Fri 22 Jan', '12:15');

    expect(
      screen.getByText('You can book up to 7 days ahead.'),
    ).toBeOnTheScreen();
  });

  test('returns to Now', async () => {
    await renderRiderHome();
    await pickTime('Tomorrow', '04:30');
    await pressControl('Set pickup time');

    await pressControl(/^Pickup time: /);
    await pressControl('Now');

    expect(
      screen.getByRole('button', {name: 'Pickup time: Now'}),
    ).toBeOnTheScreen();
  });
});

describe('passenger sheet', () => {
  test('sends the count and the required features', async () => {
    const {server} = await renderRiderHome();

    await pressControl('1 passenger');
    await pressControl('Number of passengers: more');
    await pressControl('Child seat', 'checkbox');
    await pressControl('Done');

    expect(await sendRequest(server)).toMatchObject({
      passengers: 2,
      requiredFeatures: ['childSeat'],
    });
  });

  test('stops at 8 passengers', async () => {
    await renderRiderHome();
    await pressControl('1 passenger');

    for (let count = 1; count < 8; count += 1) {
      await pressControl('Number of passengers: more');
    }

    expect(
      screen.getByRole('button', {name: 'Number of passengers: more'}),
    ).toBeDisabled();
  });
});

describe('note sheet', () => {
  async function typeNote(text: string) {
    await pressControl('Add a note');
    await user.paste(screen.getByLabelText('Note for drivers'), text);
  }

  test('says that drivers read the note', async () => {
    await renderRiderHome();

    await pressControl('Add a note');

    expect(
      screen.getByText(/Every driver who gets your request reads this/),
    ).toBeOnTheScreen();
  });

  test('sends the note as typed', async () => {
    const {server} = await renderRiderHome();

    await typeNote('<b>Åsa</b> 🎿');
    await pressControl('Done');

    expect(await sendRequest(server)).toMatchObject({notes: '<b>Åsa</b> 🎿'});
  });

  test('stays open with a note over 200 characters', async () => {
    await renderRiderHome();

    await typeNote('x'.repeat(201));
    await pressControl('Done');

    expect(screen.getByText('At most 200 characters')).toBeOnTheScreen();
  });
});

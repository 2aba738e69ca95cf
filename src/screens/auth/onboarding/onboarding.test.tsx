import {screen} from '@testing-library/react-native';
import {
  buildFieldRefusal,
  Refusal,
} from '../../../../dev/fakeServer/fakeRouter';
import {
  NEW_USER,
  renderAccount,
  renderProfile,
} from '../../../../dev/jest/accountScenarios';
import {
  pressControl,
  pressText,
  replaceText,
} from '../../../../dev/jest/interactions';

async function submitContactDetails(name, phone) {
  await replaceText('Name', name);
  await replaceText('Phone number', phone);
  await pressControl('Continue');
}

async function submitInviteCode(code) {
  await replaceText('Invite code', code);
  await pressControl('Join the company');
}

async function renderRoleChoice(choice) {
  const app = await renderAccount({me: {role: null}});
  await pressText(choice);
  return app;
}

describe('name and phone', () => {
  test('lead to the role choice', async () => {
    await renderAccount({me: NEW_USER});

    await submitContactDetails('Åsa Öhman', '040 123 4567');

    expect(screen.getByText('Welcome, Åsa')).toBeOnTheScreen();
  });

  test('are required', async () => {
    await renderAccount({me: NEW_USER});

    await submitContactDetails(' ', '');

    expect(screen.getAllByText('Fill in this field')).toHaveLength(2);
  });

  test('show a refused phone number beside its field', async () => {
    const {server} = await renderAccount({me: NEW_USER});
    server.failNext(
      'patch',
      '/me',
      buildFieldRefusal('phone', 'phone_invalid'),
    );

    await submitContactDetails('Åsa Öhman', '123');

    expect(screen.getByHintText(/^Check the number/)).toHaveDisplayValue('123');
  });
});

test("choosing to ride opens the rider's home", async () => {
  await renderRoleChoice('I need a ride');

  expect(screen.getByRole('tab', {name: 'My trips'})).toBeOnTheScreen();
});

test('a user with no role can request data deletion', async () => {
  await renderRoleChoice('Your data');

  expect(screen.getByText('Request data deletion')).toBeOnTheScreen();
});

describe('an invite code', () => {
  test("opens the driver's home", async () => {
    await renderRoleChoice('I drive a taxi');

    await submitInviteCode('K7MPX4QD');

    expect(screen.getByRole('tab', {name: 'Earnings'})).toBeOnTheScreen();
  });

  test('may be typed in lower case and with spaces', async () => {
    const {server} = await renderRoleChoice('I drive a taxi');

    await submitInviteCode(' k7mp x4qd ');

    expect(server.getRequests('post', '/me/driver')).toMatchObject([
      {body: {inviteCode: 'K7MPX4QD'}},
    ]);
  });

  test('of the wrong length uses no attempt', async () => {
    const {server} = await renderRoleChoice('I drive a taxi');

    await submitInviteCode('K7MP');

    expect(screen.getByText(/has 8 letters and digits/)).toBeOnTheScreen();
    expect(server.getRequests('post', '/me/driver')).toEqual([]);
  });

  test('that is refused stays in its field', async () => {
    const {server} = await renderRoleChoice('I drive a taxi');
    server.failNext(
      'post',
      '/me/driver',
      new Refusal(400, 'invite_code_invalid'),
    );

    await submitInviteCode('K7MPX4QD');

    expect(screen.getByHintText(/wrong, expired or/)).toHaveDisplayValue(
      'K7MPX4QD',
    );
  });

  test('can be used by a rider from Profile', async () => {
    await renderProfile();
    await pressText('Join a taxi company');

    await submitInviteCode('K7MPX4QD');

    expect(screen.getByRole('tab', {name: 'Earnings'})).toBeOnTheScreen();
  });

  test('is refused with the reason for a rider with an open request', async () => {
    const {server} = await renderProfile();
    server.failNext(
      'post',
      '/me/driver',
      new Refusal(409, 'role_change_refused'),
    );
    await pressText('Join a taxi company');

    await submitInviteCode('K7MPX4QD');

    expect(screen.getByText(/^Finish your open request/)).toBeOnTheScreen();
  });
});

import {Platform} from 'react-native';
import {createFakeDevice} from '../../../dev/standIns/fakeDevice';
import {createPushService} from './push';

function createStorage() {
  return createFakeDevice().services.storage;
}

test('keeps the device token across launches', async () => {
  const storage = createStorage();
  const {token} = await createPushService(storage).getDeviceToken();

  expect(await createPushService(storage).getDeviceToken()).toEqual({
    token,
    platform: Platform.OS,
  });
});

test('gives concurrent first calls the same token', async () => {
  const push = createPushService(createStorage());

  const [first, second] = await Promise.all([
    push.getDeviceToken(),
    push.getDeviceToken(),
  ]);

  expect(first).toEqual(second);
});

test('gives each installation its own token', async () => {
  const first = await createPushService(createStorage()).getDeviceToken();
  const second = await createPushService(createStorage()).getDeviceToken();

  expect(first.token).not.toBe(second.token);
});

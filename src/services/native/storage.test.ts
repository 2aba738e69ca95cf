import '../../../dev/jest/nativeLibraries';
import {NativeModules} from 'react-native';
import {storage, tokenStore} from './storage';

const keychain = NativeModules.RNKeychainManager;
const SERVICE = expect.objectContaining({service: 'fi.kyytitori.app.session'});

test('reads a stored item', async () => {
  await storage.setItem('theme', 'dark');

  expect(await storage.getItem('theme')).toBe('dark');
});

test('has no token while the keychain is empty', async () => {
  expect(await tokenStore.getToken()).toBeNull();
});

test('reads the token from the keychain', async () => {
  keychain.getGenericPasswordForOptions.mockResolvedValueOnce({
    password: 'token',
  });

  expect(await tokenStore.getToken()).toBe('token');
});

test('stores the token for this device, readable while it is locked', async () => {
  await tokenStore.setToken('token');

  expect(keychain.setGenericPasswordForOptions).toHaveBeenCalledWith(
    expect.objectContaining({
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
      storage: 'KeystoreAESGCM_NoAuth',
    }),
    'session',
    'token',
  );
});

test('rejects when the keychain does not store the token', async () => {
  keychain.setGenericPasswordForOptions.mockResolvedValueOnce(false);

  await expect(tokenStore.setToken('token')).rejects.toThrow('did not store');
});

test('clears the entry of its own keychain service', async () => {
  await tokenStore.clearToken();

  expect(keychain.resetGenericPasswordForOptions).toHaveBeenCalledWith(SERVICE);
});

import '../../../dev/jest/nativeLibraries';
import Clipboard from '@react-native-clipboard/clipboard';
import {Linking, Share} from 'react-native';
import HapticFeedback from 'react-native-haptic-feedback';
import InAppReview from 'react-native-in-app-review';
import {haptics, system} from './system';

test.each([
  ['success', 'notificationSuccess'],
  ['error', 'notificationError'],
  ['selection', 'selection'],
])('plays the %s haptic as %s', (type, expectedType) => {
  haptics.trigger(type);

  expect(HapticFeedback.trigger).toHaveBeenCalledWith(expectedType);
});

test('lists the languages in order of preference', () => {
  expect(system.getLanguageCodes()).toEqual(['fi', 'en']);
});

test('rejects a URL that no app opens', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No Activity found'));

  await expect(system.openUrl('tel:0')).rejects.toThrow('No Activity found');
});

test('copies text', () => {
  system.copyText('ABCD2345');

  expect(Clipboard.setString).toHaveBeenCalledWith('ABCD2345');
});

test('shares text as a message', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({action: 'dismissedAction'});

  await system.shareText('ABCD2345');

  expect(Share.share).toHaveBeenCalledWith({message: 'ABCD2345'});
});

test('ignores a review request that the store refuses', async () => {
  InAppReview.RequestInAppReview.mockRejectedValueOnce(new Error('22'));

  await expect(system.requestStoreReview()).resolves.toBeUndefined();
});

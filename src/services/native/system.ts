import Clipboard from '@react-native-clipboard/clipboard';
import {Linking, Share} from 'react-native';
import BootSplash from 'react-native-bootsplash';
import HapticFeedback from 'react-native-haptic-feedback';
import InAppReview from 'react-native-in-app-review';
import {getLocales} from 'react-native-localize';
import type {Haptics, SystemService} from '../types';

const HAPTIC_TYPES = {
  success: 'notificationSuccess',
  error: 'notificationError',
  selection: 'selection',
} as const;

export const haptics: Haptics = {
  trigger: type => HapticFeedback.trigger(HAPTIC_TYPES[type]),
};

export const system: SystemService = {
  getLanguageCodes: () => getLocales().map(locale => locale.languageCode),
  hideSplashScreen() {
    void BootSplash.hide({fade: true});
  },
  openUrl: url => Linking.openURL(url),
  copyText: text => Clipboard.setString(text),
  async shareText(text) {
    await Share.share({message: text});
  },
  async requestStoreReview() {
    // Rejects on a phone without Google Play, where there is no store to review in.
    await InAppReview.RequestInAppReview().catch(() => {});
  },
};

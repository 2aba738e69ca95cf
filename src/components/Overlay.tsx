import {useIsFocused} from '@react-navigation/native';
import type {PropsWithChildren} from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyleHook} from '../theme/ThemeContext';
import {ModalToastView} from './ToastView';

interface OverlayProps extends PropsWithChildren {
  isVisible: boolean;
  onClose: () => void;
  style: StyleProp<ViewStyle>;
}

/** A scrim that closes on a press or on Android's back button. */
export function Overlay({isVisible, onClose, style, children}: OverlayProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // An event can open another screen. A Modal would cover it, and on iOS block its Modals.
  const isFocused = useIsFocused();
  return (
    <Modal
      visible={isVisible && isFocused}
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, {paddingTop: insets.top}, style]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={onClose}
        />
        {children}
      </KeyboardAvoidingView>
      <ModalToastView />
    </Modal>
  );
}

const useStyles = createStyleHook(colors => ({
  scrim: {flex: 1, backgroundColor: colors.scrim},
}));

import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useToastDisplay} from '../context/ToastContext';
import {StatusPill} from './StatusPill';

const TOAST_LOOKS = {
  neutral: {icon: 'information-circle', fill: 'gradientStart'},
  success: {icon: 'checkmark-circle', fill: 'successFill'},
  error: {icon: 'alert-circle', fill: 'errorFill'},
} as const;

export function ToastView() {
  const insets = useSafeAreaInsets();
  const {toast} = useToastDisplay();
  if (!toast) {
    return null;
  }
  return (
    <View style={[styles.layer, {top: insets.top}]}>
      <StatusPill
        key={toast.message}
        message={toast.message}
        {...TOAST_LOOKS[toast.tone]}
      />
    </View>
  );
}

/** A Modal is a window above the app's views, so it has to draw the toast itself. */
export function ModalToastView() {
  const {registerModal} = useToastDisplay();
  useEffect(() => registerModal(), [registerModal]);
  return <ToastView />;
}

const styles = StyleSheet.create({
  layer: {position: 'absolute', left: 0, right: 0, pointerEvents: 'none'},
});

import {useCallback, useEffect, useState, type PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {StatusPill} from '../components/StatusPill';
import {ToastContext, type ToastTone} from './ToastContext';

const TOAST_DURATION_MS = 4000;

const TOAST_LOOKS = {
  neutral: {icon: 'information-circle', fill: 'gradientStart'},
  success: {icon: 'checkmark-circle', fill: 'successFill'},
  error: {icon: 'alert-circle', fill: 'errorFill'},
} as const;

export function ToastProvider({children}: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<{message: string; tone: ToastTone}>();
  const showToast = useCallback(
    (message: string, tone: ToastTone = 'neutral') => setToast({message, tone}),
    [],
  );

  useEffect(() => {
    if (toast) {
      const timer = setTimeout(() => setToast(undefined), TOAST_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <View style={[styles.layer, {top: insets.top}]}>
          <StatusPill
            key={toast.message}
            message={toast.message}
            {...TOAST_LOOKS[toast.tone]}
          />
        </View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  layer: {position: 'absolute', left: 0, right: 0, pointerEvents: 'none'},
});

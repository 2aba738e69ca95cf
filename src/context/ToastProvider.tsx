import {
  useCallback,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
} from 'react';
import {ToastView} from '../components/ToastView';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {
  ToastContext,
  ToastDisplayContext,
  type Toast,
  type ToastTone,
} from './ToastContext';

const TOAST_DURATION_MS = 4000;

export function ToastProvider({children}: PropsWithChildren) {
  const [toast, setToast] = useState<Toast>();
  const [modalCount, setModalCount] = useState(0);
  const showToast = useCallback(
    (message: string, tone: ToastTone = 'neutral') => setToast({message, tone}),
    [],
  );
  const registerModal = useCallback(() => {
    setModalCount(count => count + 1);
    return () => setModalCount(count => count - 1);
  }, []);
  const display = useMemo(
    () => ({toast, registerModal}),
    [toast, registerModal],
  );
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (toast) {
      const timer = setTimeout(() => setToast(undefined), TOAST_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      <ToastDisplayContext value={display}>
        {children}
        {modalCount === 0 && <ToastView />}
      </ToastDisplayContext>
    </ToastContext>
  );
}

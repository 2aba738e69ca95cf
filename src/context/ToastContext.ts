import {createRequiredContext} from '../lib/createRequiredContext';

export type ToastTone = 'neutral' | 'success' | 'error';

export interface Toast {
  message: string;
  tone: ToastTone;
}

export const [ToastContext, useToast] =
  createRequiredContext<(message: string, tone?: ToastTone) => void>(
    'ToastContext',
  );

interface ToastDisplay {
  toast: Toast | undefined;
  /** Hides the toast below the modals until the returned function is called. */
  registerModal: () => () => void;
}

export const [ToastDisplayContext, useToastDisplay] =
  createRequiredContext<ToastDisplay>('ToastDisplayContext');

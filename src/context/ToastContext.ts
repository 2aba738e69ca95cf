import {createRequiredContext} from '../lib/createRequiredContext';

export type ToastTone = 'neutral' | 'success' | 'error';

export const [ToastContext, useToast] =
  createRequiredContext<(message: string, tone?: ToastTone) => void>(
    'ToastContext',
  );

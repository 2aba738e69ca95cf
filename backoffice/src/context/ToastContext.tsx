import {Affix, Group, Paper, Text} from '@mantine/core';
import {useEffect, useState, type ReactNode} from 'react';
import {createRequiredContext} from '../../../src/lib/createRequiredContext';
import {floatingShadow} from '../../../src/theme/tokens';
import {Icon} from '../components/Icon';
import {getColor} from '../theme';

const TOAST_DURATION_MS = 5000;

interface Toast {
  message: string;
  isError?: boolean;
}

const [ToastContext, useToast] =
  createRequiredContext<(toast: Toast) => void>('ToastContext');
export {useToast};

export function ToastProvider({children}: {children: ReactNode}) {
  const [toast, setToast] = useState<Toast>();

  useEffect(() => {
    const timer = setTimeout(() => setToast(undefined), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      <Affix
        position={{bottom: 24, right: 16}}
        ml={16}
        role="status"
        zIndex={300}>
        {toast && (
          <Paper
            px="lg"
            py="sm"
            radius="xl"
            shadow={floatingShadow}
            c={getColor('onFill')}
            bg={getColor(toast.isError ? 'errorFill' : 'successFill')}>
            <Group gap="xs" wrap="nowrap">
              <Icon
                name={toast.isError ? 'alert-circle' : 'checkmark-circle'}
              />
              <Text fw={700}>{toast.message}</Text>
            </Group>
          </Paper>
        )}
      </Affix>
    </ToastContext>
  );
}

import {Group, Text} from '@mantine/core';
import type {ReactNode} from 'react';
import type {Tone} from '../../../src/theme/tokens';
import {getErrorMessage} from '../lib/errors';
import {getToneStyle} from '../theme';
import {Icon} from './Icon';

export function Notice({tone, children}: {tone: Tone; children: ReactNode}) {
  return (
    <Group
      role={tone === 'error' ? 'alert' : 'note'}
      p="md"
      gap="sm"
      bdrs="md"
      wrap="nowrap"
      align="flex-start"
      {...getToneStyle(tone)}>
      <Icon
        name={
          tone === 'success'
            ? 'checkmark-circle-outline'
            : 'alert-circle-outline'
        }
      />
      <Text className="typed-text">{children}</Text>
    </Group>
  );
}

export function ErrorNotice({error}: {error: Error | null}) {
  return error && <Notice tone="error">{getErrorMessage(error)}</Notice>;
}

import {Stack, Text, Title} from '@mantine/core';
import type {ReactNode} from 'react';
import type {Tone} from '../../../src/theme/tokens';
import {IconBadge, type IconName} from './Icon';

export interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  description: string;
  children?: ReactNode;
}

export function EmptyState({
  icon,
  tone,
  title,
  description,
  children,
}: EmptyStateProps) {
  return (
    <Stack align="center" ta="center" gap="md" px="md" py={{base: 24, sm: 64}}>
      <IconBadge name={icon} tone={tone} />
      <Stack gap={4} maw={380}>
        <Title order={2}>{title}</Title>
        <Text c="dimmed">{description}</Text>
      </Stack>
      {children}
    </Stack>
  );
}

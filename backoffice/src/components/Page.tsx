import {Anchor, Group, Stack, Text, Title} from '@mantine/core';
import {useDocumentTitle} from '@mantine/hooks';
import type {ReactNode} from 'react';
import {Link} from 'react-router';
import {t} from '../i18n';
import {Icon} from './Icon';

interface PageProps {
  title: string;
  description?: string;
  tag?: ReactNode;
  parent?: {label: string; to: string};
  actions?: ReactNode;
  children: ReactNode;
}

export function Page({
  title,
  description,
  tag,
  parent,
  actions,
  children,
}: PageProps) {
  useDocumentTitle(t('common.documentTitle', {title}));
  return (
    <Stack gap="lg">
      <Group justify="space-between" align="flex-end">
        <Stack gap={4}>
          {parent && (
            <Anchor component={Link} to={parent.to} w="fit-content">
              <Group gap={6} mih={32}>
                <Icon name="arrow-back" size={16} />
                {parent.label}
              </Group>
            </Anchor>
          )}
          <Group gap="sm">
            <Title>{title}</Title>
            {tag}
          </Group>
          {description && <Text c="dimmed">{description}</Text>}
        </Stack>
        {actions && <Group gap="xs">{actions}</Group>}
      </Group>
      {children}
    </Stack>
  );
}

import {Anchor, Group, Paper, Stack, Text, Title} from '@mantine/core';
import type {ReactNode} from 'react';
import type {Schemas} from '../../../src/api/types';
import {formatUserName} from '../lib/format';

interface PanelProps {
  title: string;
  aside?: ReactNode;
  children: ReactNode;
}

export function Panel({title, aside, children}: PanelProps) {
  return (
    <Paper component="section" aria-label={title} withBorder radius="lg" p="lg">
      <Stack>
        <Group justify="space-between" gap="xs">
          <Title order={2}>{title}</Title>
          {aside}
        </Group>
        {children}
      </Stack>
    </Paper>
  );
}

export function Field({label, children}: {label: string; children: ReactNode}) {
  return (
    <Stack component="dl" gap={2} m={0}>
      <Text component="dt" size="xs" c="dimmed">
        {label}
      </Text>
      <Text component="dd" className="typed-text">
        {children || '–'}
      </Text>
    </Stack>
  );
}

export function ContactField({
  label,
  contact,
}: {
  label: string;
  contact: Schemas['Contact'];
}) {
  return (
    <Field label={label}>
      <Stack gap={4} align="flex-start">
        {formatUserName(contact.name)}
        {contact.email && (
          <Anchor href={`mailto:${encodeURIComponent(contact.email)}`}>
            {contact.email}
          </Anchor>
        )}
        {contact.phone && (
          <Anchor href={`tel:${contact.phone}`}>{contact.phone}</Anchor>
        )}
      </Stack>
    </Field>
  );
}

import {Stack, Text, Title} from '@mantine/core';
import type {ReactNode} from 'react';

interface SignInFormProps {
  title: string;
  description: string;
  onSubmit: () => void;
  children: ReactNode;
}

export function SignInForm({
  title,
  description,
  onSubmit,
  children,
}: SignInFormProps) {
  return (
    <form
      noValidate
      onSubmit={event => {
        event.preventDefault();
        onSubmit();
      }}>
      <Stack>
        <Title>{title}</Title>
        <Text c="dimmed">{description}</Text>
        {children}
      </Stack>
    </form>
  );
}

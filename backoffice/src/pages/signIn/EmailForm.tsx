import {Button, TextInput} from '@mantine/core';
import {useMutation} from '@tanstack/react-query';
import {getErrorCode} from '../../../../src/api/ApiError';
import {useSession} from '../../context/SessionContext';
import {getErrorMessage} from '../../lib/errors';
import {SignInForm} from './SignInForm';

interface EmailFormProps {
  email: string;
  onChange: (email: string) => void;
  onSent: () => void;
}

function describeError(error: Error): string {
  return getErrorCode(error) === 'validation_failed'
    ? 'Enter an email address like name@example.com.'
    : getErrorMessage(error);
}

export function EmailForm({email, onChange, onSent}: EmailFormProps) {
  const {api} = useSession();
  const requestCode = useMutation({
    mutationFn: () => api.post('/operator/auth/code', {body: {email}}),
    onSuccess: onSent,
  });
  return (
    <SignInForm
      title="Sign in"
      description="We will email you a one-time code."
      onSubmit={requestCode.mutate}>
      <TextInput
        label="Email"
        type="email"
        autoComplete="email"
        size="md"
        autoFocus
        value={email}
        error={requestCode.error && describeError(requestCode.error)}
        onChange={event => onChange(event.target.value)}
      />
      <Button type="submit" loading={requestCode.isPending}>
        Get a code
      </Button>
    </SignInForm>
  );
}

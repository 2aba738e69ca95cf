import {Button, TextInput} from '@mantine/core';
import {useMutation} from '@tanstack/react-query';
import {getErrorCode} from '../../../../src/api/ApiError';
import {useSession} from '../../context/SessionContext';
import {language, t} from '../../i18n';
import {getErrorMessage} from '../../lib/errors';
import {SignInForm} from './SignInForm';

interface EmailFormProps {
  email: string;
  onChange: (email: string) => void;
  onSent: () => void;
}

function describeError(error: Error): string {
  return getErrorCode(error) === 'validation_failed'
    ? t('signIn.invalidEmail')
    : getErrorMessage(error);
}

export function EmailForm({email, onChange, onSent}: EmailFormProps) {
  const {api} = useSession();
  const requestCode = useMutation({
    mutationFn: () =>
      api.post('/operator/auth/code', {body: {email, language}}),
    onSuccess: onSent,
  });
  return (
    <SignInForm
      title={t('signIn.title')}
      description={t('signIn.description')}
      onSubmit={requestCode.mutate}>
      <TextInput
        label={t('signIn.email')}
        type="email"
        autoComplete="email"
        size="md"
        autoFocus
        value={email}
        error={requestCode.error && describeError(requestCode.error)}
        onChange={event => onChange(event.target.value)}
      />
      <Button type="submit" loading={requestCode.isPending}>
        {t('signIn.getCode')}
      </Button>
    </SignInForm>
  );
}

import {Button, Group, TextInput} from '@mantine/core';
import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useSession} from '../../context/SessionContext';
import {useToast} from '../../context/ToastContext';
import {getErrorMessage} from '../../lib/errors';
import {SignInForm} from './SignInForm';

const CODE_LENGTH = 6;

export function CodeForm({email, onBack}: {email: string; onBack: () => void}) {
  const {api, setOperator} = useSession();
  const showToast = useToast();
  const [code, setCode] = useState('');
  const verifyCode = useMutation({
    mutationFn: (digits: string) =>
      api.post('/operator/auth/verify', {body: {email, code: digits}}),
    onSuccess: setOperator,
    onError: () => setCode(''),
  });
  const resendCode = useMutation({
    mutationFn: () => api.post('/operator/auth/code', {body: {email}}),
    onSuccess: () => showToast({message: 'A new code is on its way'}),
    onError: error =>
      showToast({message: getErrorMessage(error), isError: true}),
  });

  function submitCode(digits: string) {
    if (digits.length === CODE_LENGTH && !verifyCode.isPending) {
      verifyCode.mutate(digits);
    }
  }

  function changeCode(text: string) {
    const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    setCode(digits);
    submitCode(digits);
  }

  return (
    <SignInForm
      title="Check your email"
      description={`If ${email.trim()} belongs to an operator, it has received a six-digit code. The code works for 10 minutes.`}
      onSubmit={() => submitCode(code)}>
      <TextInput
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
        size="md"
        autoFocus
        styles={{
          input: {
            height: 56,
            fontSize: 24,
            fontWeight: 800,
            letterSpacing: '0.5em',
            textAlign: 'center',
          },
        }}
        value={code}
        loading={verifyCode.isPending}
        error={verifyCode.error && getErrorMessage(verifyCode.error)}
        onChange={event => changeCode(event.target.value)}
      />
      <Group grow preventGrowOverflow={false} gap="xs">
        <Button variant="default" onClick={onBack}>
          Change email
        </Button>
        <Button
          variant="default"
          loading={resendCode.isPending}
          onClick={() => resendCode.mutate()}>
          Send a new code
        </Button>
      </Group>
    </SignInForm>
  );
}

import {Button, Group, TextInput} from '@mantine/core';
import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useSession} from '../../context/SessionContext';
import {useToast} from '../../context/ToastContext';
import {language, t} from '../../i18n';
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
    mutationFn: () =>
      api.post('/operator/auth/code', {body: {email, language}}),
    onSuccess: () => showToast({message: t('signIn.resent')}),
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
      title={t('signIn.codeTitle')}
      description={t('signIn.codeDescription', {email: email.trim()})}
      onSubmit={() => submitCode(code)}>
      <TextInput
        label={t('signIn.code')}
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
          {t('signIn.changeEmail')}
        </Button>
        <Button
          variant="default"
          loading={resendCode.isPending}
          onClick={() => resendCode.mutate()}>
          {t('signIn.resend')}
        </Button>
      </Group>
    </SignInForm>
  );
}

import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {isTransient} from '../../../api/ApiError';
import {useRequestCode, useVerifyCode} from '../../../api/auth';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Header} from '../../../components/Header';
import {IconBadge} from '../../../components/IconBadge';
import {Column} from '../../../components/Layout';
import {ErrorNotice} from '../../../components/Notice';
import {Screen} from '../../../components/Screen';
import {Text} from '../../../components/Text';
import {useToast} from '../../../context/ToastContext';
import type {ScreenProps} from '../../../navigation/types';
import {radii, sizes} from '../../../theme/tokens';
import {CODE_LENGTH, CodeInput} from './CodeInput';
import {ResendButton} from './ResendButton';

const BADGE_SIZE = 64;

export function CodeEntryScreen({navigation, route}: ScreenProps<'CodeEntry'>) {
  const {t} = useTranslation();
  const showToast = useToast();
  const {email, resendAt} = route.params;
  const [code, setCode] = useState('');
  const verify = useVerifyCode(email);
  const resend = useRequestCode(nextResendAt => {
    navigation.setParams({resendAt: nextResendAt});
    setCode('');
    showToast(t('account.code.resent'), 'success');
  });

  function submitCode(digits: string): void {
    verify.mutate(digits, {
      onError: error => setCode(isTransient(error) ? digits : ''),
    });
  }

  function handleChange(digits: string): void {
    // A seventh digit changes nothing, and must not use up a second attempt.
    if (verify.isPending || digits === code) {
      return;
    }
    setCode(digits);
    verify.reset();
    resend.reset();
    if (digits.length === CODE_LENGTH) {
      submitCode(digits);
    }
  }

  function resendCode(): void {
    verify.reset();
    resend.mutate(email);
  }

  return (
    <Screen header={<Header title={t('account.code.header')} />}>
      <Card style={styles.card}>
        <Column align="center" gap="xs" style={styles.intro}>
          <IconBadge name="mail-unread-outline" size={BADGE_SIZE} />
          <Text
            variant="title"
            align="center"
            role="heading"
            maxFontSizeMultiplier={1.2}>
            {t('account.code.title')}
          </Text>
          <Text color="secondary" align="center" maxFontSizeMultiplier={1.5}>
            {t('account.code.body')}
          </Text>
          <Button
            variant="link"
            label={email}
            aria-label={t('account.code.changeEmail', {email})}
            trailingIcon="create-outline"
            onPress={() => navigation.goBack()}
          />
        </Column>
        <CodeInput
          code={code}
          hasError={verify.isError}
          onChange={handleChange}
        />
        <ErrorNotice error={verify.error} onRetry={() => submitCode(code)} />
        <ErrorNotice error={resend.error} />
        {verify.isPending ? (
          <ActivityIndicator
            aria-label={t('common.loading')}
            style={styles.spinner}
          />
        ) : (
          <ResendButton
            resendAt={resendAt}
            isLoading={resend.isPending}
            onPress={resendCode}
          />
        )}
      </Card>
      <Text variant="caption" color="secondary" align="center">
        {t('account.code.hint')}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: {marginTop: BADGE_SIZE / 2, paddingTop: 0, borderRadius: radii.sheet},
  intro: {marginTop: -BADGE_SIZE / 2},
  spinner: {height: sizes.touchTarget},
});

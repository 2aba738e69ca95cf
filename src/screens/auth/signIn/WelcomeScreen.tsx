import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useRequestCode} from '../../../api/auth';
import {Button} from '../../../components/Button';
import {Chip} from '../../../components/Chip';
import {EmailField} from '../../../components/EmailField';
import {Icon} from '../../../components/Icon';
import {LanguageSheet} from '../../../components/LanguageSheet';
import {Column, Row} from '../../../components/Layout';
import {ErrorNotice} from '../../../components/Notice';
import {Screen} from '../../../components/Screen';
import {Text} from '../../../components/Text';
import {useLanguage} from '../../../context/LanguageContext';
import {useFormSubmit} from '../../../hooks/useFormSubmit';
import {
  useIsNarrowScreen,
  useIsShortScreen,
} from '../../../hooks/useScreenSize';
import {LANGUAGE_NAMES} from '../../../i18n';
import type {ScreenProps} from '../../../navigation/types';
import {BrandHeader} from '../components/BrandHeader';
import {WelcomeIllustration} from '../components/WelcomeIllustration';
import {LegalConsent} from './LegalConsent';
import {useIsKeyboardVisible} from './useIsKeyboardVisible';

function LanguagePicker() {
  const {t} = useTranslation();
  const {language, setLanguage} = useLanguage();
  const [isOpen, setIsOpen] = useState(false);
  const name = LANGUAGE_NAMES[language];
  return (
    <>
      <Chip
        icon="globe-outline"
        label={name}
        accessibilityLabel={`${t('account.language.title')}: ${name}`}
        onPress={() => setIsOpen(true)}
      />
      <LanguageSheet
        isVisible={isOpen}
        onSelect={selected => {
          setLanguage(selected);
          setIsOpen(false);
        }}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

function Introduction() {
  const {t} = useTranslation();
  const isShortScreen = useIsShortScreen();
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <>
      {!isNarrowScreen && <WelcomeIllustration isCropped={isShortScreen} />}
      <Column gap="xs">
        <Text variant="hero" role="heading">
          {t('account.welcome.title')}
          {'\n'}
          <Text variant="hero" color="accent">
            {t('account.welcome.titleAccent')}
          </Text>
        </Text>
        <Text variant="lead" color="secondary" maxFontSizeMultiplier={1.4}>
          {t('account.welcome.body')}
        </Text>
      </Column>
    </>
  );
}

export function WelcomeScreen({navigation}: ScreenProps<'Welcome'>) {
  const {t} = useTranslation();
  const isKeyboardVisible = useIsKeyboardVisible();
  const form = useForm({defaultValues: {email: ''}});
  const requestCode = useRequestCode((resendAt, email) =>
    navigation.navigate('CodeEntry', {email, resendAt}),
  );
  const {submit, error, isPending} = useFormSubmit(form, requestCode, values =>
    values.email.trim().toLowerCase(),
  );

  return (
    <Screen
      header={
        <BrandHeader>
          <LanguagePicker />
        </BrandHeader>
      }>
      {!isKeyboardVisible && <Introduction />}
      <Column gap="md">
        <EmailField
          control={form.control}
          name="email"
          label={t('account.welcome.email')}
          returnKeyType="send"
          onSubmitEditing={submit}
        />
        <ErrorNotice error={error} />
        <Button
          label={t('account.welcome.sendCode')}
          trailingIcon="arrow-forward"
          isLoading={isPending}
          onPress={submit}
        />
        <Row gap="xs" justify="center">
          <Icon name="lock-closed-outline" size={14} color="secondary" />
          <Text variant="caption" color="secondary">
            {t('account.welcome.noPassword')}
          </Text>
        </Row>
      </Column>
      <LegalConsent />
    </Screen>
  );
}

import type {ComponentProps} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormField} from './FormField';

// The server validates the address fully; this catches a typing error without a call.
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

export function EmailField<Values extends FieldValues>(
  props: ComponentProps<typeof FormField<Values>>,
) {
  const {t} = useTranslation();
  return (
    <FormField
      icon="mail-outline"
      placeholder={t('account.welcome.emailPlaceholder')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      validate={text =>
        EMAIL_PATTERN.test(text.trim()) ? undefined : t('errors.email_invalid')
      }
      {...props}
    />
  );
}

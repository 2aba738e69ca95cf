import type {UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {LIMITS} from '../lib/limits';
import {FormField} from './FormField';

interface ContactFieldsProps {
  form: UseFormReturn<{name: string; phone: string}>;
  onSubmit: () => void;
}

export function ContactFields({form, onSubmit}: ContactFieldsProps) {
  const {t} = useTranslation();
  return (
    <>
      <FormField
        control={form.control}
        name="name"
        label={t('account.contact.name')}
        hint={t('account.contact.nameHint')}
        icon="person-outline"
        isRequired
        lengthLimit={LIMITS.nameLength}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('phone')}
      />
      <FormField
        control={form.control}
        name="phone"
        label={t('account.contact.phone')}
        hint={t('account.contact.phoneHint')}
        placeholder="040 123 4567"
        icon="call-outline"
        isRequired
        autoComplete="tel"
        inputMode="tel"
        returnKeyType="done"
        onSubmitEditing={onSubmit}
      />
    </>
  );
}

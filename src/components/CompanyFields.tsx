import type {Path, UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {LIMITS} from '../lib/limits';
import {EmailField} from './EmailField';
import {FormField} from './FormField';

interface CompanyValues {
  name: string;
  businessId?: string;
  address: string;
  licenseNumber: string;
  billingEmail: string;
}

interface CompanyFieldsProps<Values extends CompanyValues> {
  form: UseFormReturn<Values>;
  /** The business ID is given once, at registration. */
  hasBusinessId?: boolean;
  onSubmit: () => void;
}

export function CompanyFields<Values extends CompanyValues>({
  form,
  hasBusinessId,
  onSubmit,
}: CompanyFieldsProps<Values>) {
  const {t} = useTranslation();

  function bindField(name: keyof CompanyValues, next?: keyof CompanyValues) {
    return {
      control: form.control,
      name: name as Path<Values>,
      label: t(`company.field.${name}`),
      isRequired: true,
      autoCorrect: false,
      returnKeyType: next ? 'next' : 'done',
      submitBehavior: 'submit',
      onSubmitEditing: next
        ? () => form.setFocus(next as Path<Values>)
        : onSubmit,
    } as const;
  }

  return (
    <>
      <FormField
        {...bindField('name', hasBusinessId ? 'businessId' : 'address')}
        lengthLimit={LIMITS.companyNameLength}
        autoCapitalize="words"
        textContentType="organizationName"
      />
      {hasBusinessId && (
        <FormField
          {...bindField('businessId', 'address')}
          placeholder="1234567-8"
          keyboardType="numbers-and-punctuation"
        />
      )}
      <FormField
        {...bindField('address', 'licenseNumber')}
        hint={t('company.field.addressHint')}
        lengthLimit={LIMITS.addressLength}
        autoCapitalize="words"
        autoComplete="street-address"
      />
      <FormField
        {...bindField('licenseNumber', 'billingEmail')}
        hint={t('company.field.licenseNumberHint')}
        lengthLimit={LIMITS.licenseNumberLength}
        autoCapitalize="characters"
      />
      <EmailField
        {...bindField('billingEmail')}
        hint={t('company.field.billingEmailHint')}
      />
    </>
  );
}

import type {UseMutationResult} from '@tanstack/react-query';
import type {FieldValues, Path, UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ApiError} from '../api/ApiError';
import type {ErrorCode, Schemas} from '../api/types';

/** Refusals that concern one field of a form. */
const FIELDS_BY_ERROR_CODE: Partial<Record<ErrorCode, string>> = {
  business_id_taken: 'businessId',
  invite_code_invalid: 'inviteCode',
  mailbox_rejected: 'email',
  plate_taken: 'plate',
};

function getFieldErrors(error: unknown): Schemas['FieldError'][] {
  if (!(error instanceof ApiError)) {
    return [];
  }
  const field = FIELDS_BY_ERROR_CODE[error.code as ErrorCode];
  return field ? [{field, code: error.code}] : error.fields;
}

export interface FormSubmission {
  submit: () => void;
  /** A failure that no field shows. */
  error: Error | null;
  isDirty: boolean;
  isPending: boolean;
  isSuccess: boolean;
}

/** Validates `form`, sends it with `write`, and shows the server's field errors beside their fields. */
export function useFormSubmit<Values extends FieldValues, Result, Variables>(
  form: UseFormReturn<Values>,
  write: UseMutationResult<Result, Error, Variables>,
  buildVariables: (values: Values) => Variables,
): FormSubmission {
  const {t} = useTranslation();

  function findOwnErrors(error: unknown): Schemas['FieldError'][] {
    return getFieldErrors(error).filter(({field}) => field in form.getValues());
  }

  function showFieldErrors(error: unknown): void {
    findOwnErrors(error).forEach(({field, code}, index) => {
      const message = t(`errors.${code}`, {
        defaultValue: t('errors.validation_failed'),
      });
      form.setError(field as Path<Values>, {message}, {shouldFocus: !index});
    });
  }

  const submit = form.handleSubmit(values => {
    if (!write.isPending) {
      write.mutate(buildVariables(values), {onError: showFieldErrors});
    }
  });

  return {
    submit: () => submit(),
    error: findOwnErrors(write.error).length > 0 ? null : write.error,
    isDirty: form.formState.isDirty,
    isPending: write.isPending,
    isSuccess: write.isSuccess,
  };
}

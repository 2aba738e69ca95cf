import {
  useController,
  type FieldPath,
  type FieldValues,
  type UseControllerProps,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {countCharacters} from '../lib/text';
import {TextField, type TextFieldProps} from './TextField';

interface FormFieldProps<Values extends FieldValues>
  extends
    TextFieldProps,
    Pick<UseControllerProps<Values, FieldPath<Values>>, 'control' | 'name'> {
  isRequired?: boolean;
  /** A length limit that shows no counter. */
  lengthLimit?: number;
  /** Returns an error message, or undefined for valid text. */
  validate?: (text: string) => string | undefined;
}

/** A TextField bound to react-hook-form. */
export function FormField<Values extends FieldValues>({
  control,
  name,
  isRequired,
  lengthLimit,
  validate,
  ...props
}: FormFieldProps<Values>) {
  const {t} = useTranslation();
  const limit = lengthLimit ?? props.characterLimit ?? Infinity;

  function findError(text: string): string | undefined {
    if (isRequired && text.trim() === '') {
      return t('common.form.required');
    }
    return countCharacters(text) > limit
      ? t('common.form.tooLong', {limit})
      : validate?.(text);
  }

  const {field, fieldState} = useController({
    control,
    name,
    rules: {validate: text => findError(text ?? '')},
  });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

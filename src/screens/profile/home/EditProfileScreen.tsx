import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useMe, useUpdateMe} from '../../../api/me';
import {Card} from '../../../components/Card';
import {ContactFields} from '../../../components/ContactFields';
import {FormScreen} from '../../../components/FormScreen';
import {ValueRow} from '../../../components/ValueRow';
import {useFormSubmit} from '../../../hooks/useFormSubmit';

export function EditProfileScreen() {
  const {t} = useTranslation();
  const {name, phone, email} = useMe();
  const form = useForm({defaultValues: {name, phone}});
  const submission = useFormSubmit(form, useUpdateMe(), values => values);
  return (
    <FormScreen title={t('account.profile.edit')} submission={submission}>
      <ContactFields form={form} onSubmit={submission.submit} />
      <Card variant="inset">
        <ValueRow label={t('account.welcome.email')} value={email} />
      </Card>
    </FormScreen>
  );
}

import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useMe, useUpdateMe} from '../../../api/me';
import {Button} from '../../../components/Button';
import {ContactFields} from '../../../components/ContactFields';
import {ErrorNotice} from '../../../components/Notice';
import {Screen} from '../../../components/Screen';
import {useFormSubmit} from '../../../hooks/useFormSubmit';
import {BrandHeader} from '../components/BrandHeader';
import {StepIntro} from './StepIntro';

export function ProfileSetupScreen() {
  const {t} = useTranslation();
  const {name, phone} = useMe();
  const form = useForm({defaultValues: {name, phone}});
  const {submit, error, isPending} = useFormSubmit(
    form,
    useUpdateMe(),
    values => values,
  );

  return (
    <Screen
      header={<BrandHeader />}
      footer={
        <>
          <ErrorNotice error={error} onRetry={submit} />
          <Button
            label={t('account.setup.continue')}
            trailingIcon="arrow-forward"
            isLoading={isPending}
            onPress={submit}
          />
        </>
      }>
      <StepIntro
        title={t('account.setup.title')}
        body={t('account.setup.body')}
      />
      <ContactFields form={form} onSubmit={submit} />
    </Screen>
  );
}

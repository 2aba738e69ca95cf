import {Controller, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useRegisterCompany} from '../../../api/companies';
import {useMe} from '../../../api/me';
import {CompanyFields} from '../../../components/CompanyFields';
import {FormScreen} from '../../../components/FormScreen';
import {ChoiceRow} from '../../../components/ListRow';
import {ListSection} from '../../../components/ListSection';
import {Text} from '../../../components/Text';
import {useFormSubmit} from '../../../hooks/useFormSubmit';
import {RoleChangeNotice} from './RoleChangeNotice';

export function RegisterCompanyScreen() {
  const {t} = useTranslation();
  const me = useMe();
  const form = useForm({
    defaultValues: {
      name: '',
      businessId: '',
      address: '',
      licenseNumber: '',
      billingEmail: me.email,
      isDriver: false,
    },
  });
  const submission = useFormSubmit(
    form,
    useRegisterCompany(),
    values => values,
  );

  return (
    <FormScreen
      title={t('account.role.company.title')}
      submission={submission}
      submitLabel={t('company.register.submit')}
      isReplacedOnSuccess>
      <Text color="secondary">{t('company.register.body')}</Text>
      <RoleChangeNotice />
      <Controller
        control={form.control}
        name="isDriver"
        render={({field}) => (
          <ListSection>
            <ChoiceRow
              role="checkbox"
              icon="car-sport-outline"
              title={t('company.alsoDrive.title')}
              subtitle={t('company.alsoDrive.body')}
              isChecked={field.value}
              onPress={() => field.onChange(!field.value)}
            />
          </ListSection>
        )}
      />
      <CompanyFields form={form} onSubmit={submission.submit} hasBusinessId />
    </FormScreen>
  );
}

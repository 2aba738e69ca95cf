import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  useCompany,
  useUpdateCompany,
  type Company,
} from '../../../api/companies';
import {Card} from '../../../components/Card';
import {CompanyFields} from '../../../components/CompanyFields';
import {FormScreen} from '../../../components/FormScreen';
import {QueryScreen} from '../../../components/QueryScreen';
import {ValueRow} from '../../../components/ValueRow';
import {useFormSubmit} from '../../../hooks/useFormSubmit';

function DetailsForm({company}: {company: Company}) {
  const {t} = useTranslation();
  const form = useForm({
    defaultValues: {
      name: company.name,
      address: company.address,
      licenseNumber: company.licenseNumber,
      billingEmail: company.billingEmail ?? '',
    },
  });
  const submission = useFormSubmit(form, useUpdateCompany(), values => values);
  return (
    <FormScreen title={t('company.details.title')} submission={submission}>
      <Card variant="inset">
        <ValueRow
          label={t('company.field.businessId')}
          value={company.businessId}
        />
      </Card>
      <CompanyFields form={form} onSubmit={submission.submit} />
    </FormScreen>
  );
}

export function CompanyDetailsScreen() {
  const {t} = useTranslation();
  return (
    <QueryScreen query={useCompany()} title={t('company.details.title')}>
      {company => <DetailsForm company={company} />}
    </QueryScreen>
  );
}

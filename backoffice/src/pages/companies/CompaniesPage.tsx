import {Anchor, Group} from '@mantine/core';
import {Link} from 'react-router';
import type {Schemas} from '../../../../src/api/types';
import {DataTable, TwoLines, type Column} from '../../components/DataTable';
import {ChipFilter, SearchFilter} from '../../components/Filters';
import {Page} from '../../components/Page';
import {useApiQuery} from '../../hooks/useApiQuery';
import {useFilters} from '../../hooks/useFilters';
import {t} from '../../i18n';
import {formatDate} from '../../lib/format';
import {COMPANY_STATUSES, CompanyStatusTag} from './CompanyStatusTag';

const COLUMNS: Column<Schemas['CompanyDetail']>[] = [
  {
    title: t('common.company'),
    render: company => (
      <TwoLines caption={company.address}>
        <Anchor component={Link} to={company.id}>
          {company.name}
        </Anchor>
      </TwoLines>
    ),
  },
  {title: t('companies.businessId'), render: company => company.businessId},
  {
    title: t('companies.license'),
    render: company => (
      <TwoLines
        caption={
          company.hasLicenseFile
            ? t('companies.hasDocument')
            : t('companies.noDocument')
        }>
        {company.licenseNumber}
      </TwoLines>
    ),
  },
  {
    title: t('companies.registered'),
    render: company => formatDate(company.createdAt),
  },
  {
    title: t('common.status'),
    render: company => <CompanyStatusTag company={company} />,
  },
];

export function CompaniesPage() {
  const {cursor, getText, getOption} = useFilters();
  const query = useApiQuery('/operator/companies', {
    query: {
      cursor,
      q: getText('q'),
      status: getOption('status', COMPANY_STATUSES),
    },
  });
  return (
    <Page
      title={t('navigation.companies')}
      description={t('companies.description')}>
      <Group gap="xs">
        <ChipFilter
          name="status"
          label={t('common.status')}
          options={COMPANY_STATUSES}
        />
        <SearchFilter placeholder={t('companies.searchHint')} />
      </Group>
      <DataTable
        query={query}
        columns={COLUMNS}
        empty={{
          icon: 'business-outline',
          title: t('companies.empty'),
          description: t('companies.emptyHint'),
        }}
      />
    </Page>
  );
}

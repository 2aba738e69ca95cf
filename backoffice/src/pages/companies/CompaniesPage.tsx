import {Anchor, Group} from '@mantine/core';
import {Link} from 'react-router';
import type {Schemas} from '../../../../src/api/types';
import {DataTable, TwoLines, type Column} from '../../components/DataTable';
import {ChipFilter, SearchFilter} from '../../components/Filters';
import {Page} from '../../components/Page';
import {useApiQuery} from '../../hooks/useApiQuery';
import {useFilters} from '../../hooks/useFilters';
import {formatDate} from '../../lib/format';
import {COMPANY_STATUSES, CompanyStatusTag} from './CompanyStatusTag';

const COLUMNS: Column<Schemas['CompanyDetail']>[] = [
  {
    title: 'Company',
    render: company => (
      <TwoLines caption={company.address}>
        <Anchor component={Link} to={company.id}>
          {company.name}
        </Anchor>
      </TwoLines>
    ),
  },
  {title: 'Business ID', render: company => company.businessId},
  {
    title: 'Licence',
    render: company => (
      <TwoLines
        caption={company.hasLicenseFile ? 'Document attached' : 'No document'}>
        {company.licenseNumber}
      </TwoLines>
    ),
  },
  {title: 'Registered', render: company => formatDate(company.createdAt)},
  {title: 'Status', render: company => <CompanyStatusTag company={company} />},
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
      title="Companies"
      description="A company can take rides once you have approved it.">
      <Group gap="xs">
        <ChipFilter name="status" label="Status" options={COMPANY_STATUSES} />
        <SearchFilter placeholder="Name or business ID" />
      </Group>
      <DataTable
        query={query}
        columns={COLUMNS}
        empty={{
          icon: 'business-outline',
          title: 'No companies yet',
          description:
            'A company appears here as soon as it registers in the app.',
        }}
      />
    </Page>
  );
}

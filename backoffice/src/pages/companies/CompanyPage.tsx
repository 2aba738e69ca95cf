import {Anchor, Grid, Group, SimpleGrid, Stack, Text} from '@mantine/core';
import {Link, useParams} from 'react-router';
import type {Schemas} from '../../../../src/api/types';
import {DownloadButton} from '../../components/DownloadButton';
import {Notice} from '../../components/Notice';
import {Page} from '../../components/Page';
import {ContactField, Field, Panel} from '../../components/Panel';
import {QueryView} from '../../components/QueryView';
import {useApiQuery} from '../../hooks/useApiQuery';
import {formatDateTime} from '../../lib/format';
import {AuditTrail} from '../audit/AuditTrail';
import {CompanyActions} from './CompanyActions';
import {CompanyStatusTag} from './CompanyStatusTag';

interface CompanyProps {
  company: Schemas['OperatorCompanyDetail'];
}

export function CompanyPage() {
  const {id = ''} = useParams();
  const query = useApiQuery('/operator/companies/{company_id}', {
    path: {company_id: id},
  });
  return (
    <QueryView query={query} skeletonHeights={[96, 240, 160]}>
      {company => (
        <Page
          title={company.name}
          tag={<CompanyStatusTag company={company} />}
          description={`Registered ${formatDateTime(company.createdAt)}`}
          parent={{label: 'Companies', to: '/companies'}}
          actions={<CompanyActions key={company.status} company={company} />}>
          <CompanyNotices company={company} />
          <Grid>
            <Grid.Col span={{base: 12, lg: 8}}>
              <Stack>
                <DetailsPanel company={company} />
                <LicensePanel company={company} />
              </Stack>
            </Grid.Col>
            <Grid.Col span={{base: 12, lg: 4}}>
              <AuditTrail targetId={company.id} />
            </Grid.Col>
          </Grid>
        </Page>
      )}
    </QueryView>
  );
}

function CompanyNotices({company}: CompanyProps) {
  return (
    <>
      {company.isBusinessIdTaken && (
        <Notice tone="error">
          Another company already has this business ID, so this one cannot be
          approved.
        </Notice>
      )}
      {company.billingEmail === null && (
        <Notice tone="neutral">
          This company was closed when its admin’s data was deleted. Its
          statements remain.
        </Notice>
      )}
      {company.statusReason && (
        <Notice tone="warning">
          <strong>
            {company.status === 'pending' ? 'Changes requested' : 'Suspended'}:
          </strong>{' '}
          {company.statusReason}
        </Notice>
      )}
    </>
  );
}

function DetailsPanel({company}: CompanyProps) {
  return (
    <Panel
      title="Details"
      aside={
        <Anchor component={Link} to={`/statements?q=${company.businessId}`}>
          See statements
        </Anchor>
      }>
      <SimpleGrid cols={{base: 1, xs: 2}}>
        <Field label="Business ID">{company.businessId}</Field>
        <Field label="Address">{company.address}</Field>
        <Field label="Drivers">{String(company.driverCount)}</Field>
        <Field label="Vehicles">{String(company.vehicleCount)}</Field>
        <Field label="Billing email">{company.billingEmail}</Field>
        {company.admins.map(admin => (
          <ContactField key={admin.email} label="Admin" contact={admin} />
        ))}
      </SimpleGrid>
    </Panel>
  );
}

function LicensePanel({company}: CompanyProps) {
  const extension = company.licenseContentType?.split('/')[1];
  return (
    <Panel title="Taxi licence">
      <Group justify="space-between">
        <Field label="Licence number">{company.licenseNumber}</Field>
        {extension ? (
          <DownloadButton
            label="Download document"
            fileName={`licence-${company.businessId}.${extension}`}
            fetchFile={(api, options) =>
              api.get('/operator/companies/{company_id}/license', {
                path: {company_id: company.id},
                ...options,
              })
            }
          />
        ) : (
          <Text c="dimmed">No document uploaded</Text>
        )}
      </Group>
    </Panel>
  );
}

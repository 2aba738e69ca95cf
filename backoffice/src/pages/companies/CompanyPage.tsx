import {Anchor, Grid, Group, SimpleGrid, Stack, Text} from '@mantine/core';
import {Link, useParams} from 'react-router';
import type {Schemas} from '../../../../src/api/types';
import {DownloadButton} from '../../components/DownloadButton';
import {Notice} from '../../components/Notice';
import {Page} from '../../components/Page';
import {ContactField, Field, Panel} from '../../components/Panel';
import {QueryView} from '../../components/QueryView';
import {useApiQuery} from '../../hooks/useApiQuery';
import {t} from '../../i18n';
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
          description={t('companies.registeredAt', {
            time: formatDateTime(company.createdAt),
          })}
          parent={{label: t('navigation.companies'), to: '/companies'}}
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
        <Notice tone="error">{t('companies.businessIdTaken')}</Notice>
      )}
      {company.billingEmail === null && (
        <Notice tone="neutral">{t('companies.closed')}</Notice>
      )}
      {company.statusReason && (
        <Notice tone="warning">
          <strong>
            {company.status === 'pending'
              ? t('actions.companyChangesRequested')
              : t('companies.suspended')}
            :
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
      title={t('companies.details')}
      aside={
        <Anchor component={Link} to={`/statements?q=${company.businessId}`}>
          {t('companies.seeStatements')}
        </Anchor>
      }>
      <SimpleGrid cols={{base: 1, xs: 2}}>
        <Field label={t('companies.businessId')}>{company.businessId}</Field>
        <Field label={t('companies.address')}>{company.address}</Field>
        <Field label={t('companies.drivers')}>
          {String(company.driverCount)}
        </Field>
        <Field label={t('companies.vehicles')}>
          {String(company.vehicleCount)}
        </Field>
        <Field label={t('companies.billingEmail')}>
          {company.billingEmail}
        </Field>
        {company.admins.map(admin => (
          <ContactField
            key={admin.email}
            label={t('companies.admin')}
            contact={admin}
          />
        ))}
      </SimpleGrid>
    </Panel>
  );
}

function LicensePanel({company}: CompanyProps) {
  const extension = company.licenseContentType?.split('/')[1];
  return (
    <Panel title={t('companies.taxiLicense')}>
      <Group justify="space-between">
        <Field label={t('companies.licenseNumber')}>
          {company.licenseNumber}
        </Field>
        {extension ? (
          <DownloadButton
            label={t('companies.download')}
            fileName={`licence-${company.businessId}.${extension}`}
            fetchFile={(api, options) =>
              api.get('/operator/companies/{company_id}/license', {
                path: {company_id: company.id},
                ...options,
              })
            }
          />
        ) : (
          <Text c="dimmed">{t('companies.notUploaded')}</Text>
        )}
      </Group>
    </Panel>
  );
}

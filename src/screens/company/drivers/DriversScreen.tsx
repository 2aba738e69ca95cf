import {useTranslation} from 'react-i18next';
import {useCreateInvite, useInvites} from '../../../api/inviteCodes';
import {useBecomeDriver, useMe} from '../../../api/me';
import {useCompanyDrivers} from '../../../api/memberships';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {Header} from '../../../components/Header';
import {Column} from '../../../components/Layout';
import {SectionTitle} from '../../../components/ListRow';
import {ListSection} from '../../../components/ListSection';
import {ErrorNotice, Notice} from '../../../components/Notice';
import {QueryView} from '../../../components/QueryView';
import {Screen} from '../../../components/Screen';
import {Skeleton} from '../../../components/Skeleton';
import {useToast} from '../../../context/ToastContext';
import {useCompanyRefresh} from '../hooks/useCompanyRefresh';
import {DriverRow} from './DriverRow';
import {InviteCard} from './InviteCard';

function StartDrivingNotice() {
  const {t} = useTranslation();
  const becomeDriver = useBecomeDriver();
  return (
    <>
      <Notice
        icon="car-sport-outline"
        message={t('company.alsoDrive.question')}
        action={{
          label: t('company.alsoDrive.title'),
          isLoading: becomeDriver.isPending,
          onPress: () => becomeDriver.mutate({}),
        }}
      />
      <ErrorNotice error={becomeDriver.error} />
    </>
  );
}

export function DriversScreen() {
  const {t} = useTranslation();
  const showToast = useToast();
  const {isDriver} = useMe();
  const driversQuery = useCompanyDrivers();
  const invitesQuery = useInvites();
  const createInvite = useCreateInvite();
  const invites = invitesQuery.data ?? [];

  function createCode(): void {
    createInvite.mutate(undefined, {
      onSuccess: () => showToast(t('company.invites.created'), 'success'),
    });
  }

  return (
    <Screen
      header={<Header title={t('company.drivers.title')} />}
      footer={
        <>
          <ErrorNotice error={createInvite.error} onRetry={createCode} />
          <Button
            icon="person-add-outline"
            label={t('company.invites.create')}
            isLoading={createInvite.isPending}
            onPress={createCode}
          />
        </>
      }
      onRefresh={useCompanyRefresh()}>
      {driversQuery.data && (
        <ErrorNotice
          error={invitesQuery.error}
          onRetry={invitesQuery.refetch}
        />
      )}
      {invites.length > 0 && (
        <Column>
          <SectionTitle title={t('company.invites.title')} />
          <Column gap="md">
            {invites.map(invite => (
              <InviteCard key={invite.code} invite={invite} />
            ))}
          </Column>
        </Column>
      )}
      <QueryView query={driversQuery} skeleton={<Skeleton shape="row" />}>
        {drivers =>
          drivers.length === 0 ? (
            <EmptyState
              icon="people-outline"
              title={t('company.drivers.emptyTitle')}
              body={t('company.drivers.emptyBody')}
            />
          ) : (
            <ListSection
              title={t('company.drivers.count', {count: drivers.length})}>
              {drivers.map(driver => (
                <DriverRow key={driver.id} driver={driver} />
              ))}
            </ListSection>
          )
        }
      </QueryView>
      {!isDriver && <StartDrivingNotice />}
    </Screen>
  );
}

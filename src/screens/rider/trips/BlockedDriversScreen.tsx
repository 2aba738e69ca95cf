import {useTranslation} from 'react-i18next';
import {useBlockedDrivers, useSetDriverBlocked} from '../../../api/blocks';
import type {Schemas} from '../../../api/types';
import {Avatar} from '../../../components/Avatar';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {Header} from '../../../components/Header';
import {Column} from '../../../components/Layout';
import {ListRow} from '../../../components/ListRow';
import {ErrorNotice} from '../../../components/Notice';
import {QueryView} from '../../../components/QueryView';
import {Screen} from '../../../components/Screen';
import {Skeleton} from '../../../components/Skeleton';
import {Text} from '../../../components/Text';

function BlockedDriverRow({driver}: {driver: Schemas['BlockedDriver']}) {
  const {t} = useTranslation();
  const blocking = useSetDriverBlocked(driver.driverId);
  return (
    <>
      <ListRow
        leading={<Avatar name={driver.firstName} />}
        title={driver.firstName}
        subtitle={driver.companyName}
        trailing={
          <Button
            variant="link"
            label={t('rider.blocks.unblock')}
            accessibilityHint={driver.firstName}
            isLoading={blocking.isPending}
            onPress={() => blocking.mutate(false)}
          />
        }
      />
      <ErrorNotice error={blocking.error} />
    </>
  );
}

export function BlockedDriversScreen() {
  const {t} = useTranslation();
  const query = useBlockedDrivers();
  return (
    <Screen
      header={<Header title={t('rider.blocks.title')} />}
      onRefresh={query.refetch}>
      <QueryView query={query} skeleton={<Skeleton shape="row" />}>
        {drivers =>
          drivers.length === 0 ? (
            <EmptyState
              icon="shield-checkmark-outline"
              title={t('rider.blocks.emptyTitle')}
              body={t('rider.blocks.emptyBody')}
            />
          ) : (
            <Column gap="sm">
              <Text color="secondary">{t('rider.blocks.intro')}</Text>
              {drivers.map(driver => (
                <BlockedDriverRow key={driver.driverId} driver={driver} />
              ))}
            </Column>
          )
        }
      </QueryView>
    </Screen>
  );
}

import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {useBlockedDrivers, useSetDriverBlocked} from '../../../api/blocks';
import type {Schemas} from '../../../api/types';
import {Avatar} from '../../../components/Avatar';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {Header} from '../../../components/Header';
import {Column, Row} from '../../../components/Layout';
import {ListRow} from '../../../components/ListRow';
import {ErrorNotice} from '../../../components/Notice';
import {QueryView} from '../../../components/QueryView';
import {Screen} from '../../../components/Screen';
import {Skeleton} from '../../../components/Skeleton';
import {Text} from '../../../components/Text';
import {spacing} from '../../../theme/tokens';

const MIN_NAME_WIDTH = 150;

function BlockedDriverCard({driver}: {driver: Schemas['BlockedDriver']}) {
  const {t} = useTranslation();
  const blocking = useSetDriverBlocked(driver.driverId);
  const {fontScale} = useWindowDimensions();
  return (
    <Card style={styles.card}>
      <Row wrap gap="none" justify="flex-end">
        <Column style={[styles.name, {flexBasis: MIN_NAME_WIDTH * fontScale}]}>
          <ListRow
            leading={<Avatar name={driver.firstName} />}
            title={driver.firstName}
            subtitle={driver.companyName}
          />
        </Column>
        <Button
          variant="link"
          label={t('rider.blocks.unblock')}
          accessibilityHint={driver.firstName}
          isLoading={blocking.isPending}
          onPress={() => blocking.mutate(false)}
        />
      </Row>
      <ErrorNotice error={blocking.error} />
    </Card>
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
            <Column gap="md">
              <Text color="secondary">{t('rider.blocks.intro')}</Text>
              {drivers.map(driver => (
                <BlockedDriverCard key={driver.driverId} driver={driver} />
              ))}
            </Column>
          )
        }
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: spacing.xs, paddingRight: spacing.sm},
  name: {flexGrow: 1, flexShrink: 1},
});

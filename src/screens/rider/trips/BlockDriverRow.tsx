import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useBlockedDrivers, useSetDriverBlocked} from '../../../api/blocks';
import {Dialog} from '../../../components/Dialog';
import {ListRow} from '../../../components/ListRow';
import {ErrorNotice} from '../../../components/Notice';
import type {RiderTrip} from '../../../lib/trips';

export function BlockDriverRow({driver}: Pick<RiderTrip, 'driver'>) {
  const {t} = useTranslation();
  const blocking = useSetDriverBlocked(driver.id);
  const isBlocked = useBlockedDrivers().data?.some(
    ({driverId}) => driverId === driver.id,
  );
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = () => setIsConfirming(false);

  return (
    <>
      {isBlocked ? (
        <ListRow
          icon="ban-outline"
          tone="neutral"
          title={t('rider.blocks.unblockDriver')}
          subtitle={t('rider.blocks.isBlocked')}
          disabled={blocking.isPending}
          onPress={() => blocking.mutate(false)}
        />
      ) : (
        <ListRow
          icon="ban-outline"
          tone="error"
          title={t('rider.blocks.blockDriver')}
          onPress={() => {
            blocking.reset();
            setIsConfirming(true);
          }}
        />
      )}
      {isBlocked && <ErrorNotice error={blocking.error} />}
      <Dialog
        isVisible={isConfirming}
        icon="ban-outline"
        tone="error"
        title={t('rider.blocks.confirmTitle')}
        body={t('rider.blocks.confirmBody', {name: driver.firstName})}
        action={{
          label: t('rider.blocks.confirm'),
          isLoading: blocking.isPending,
          onPress: () => blocking.mutate(true, {onSuccess: closeDialog}),
        }}
        onClose={closeDialog}>
        <ErrorNotice error={blocking.error} />
      </Dialog>
    </>
  );
}

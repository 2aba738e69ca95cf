import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {useCountdownText} from '../../../components/Countdown';
import {Dialog} from '../../../components/Dialog';
import {Text} from '../../../components/Text';
import {useStatusQueue} from '../../../context/StatusQueueContext';
import {useHasPassed} from '../../../hooks/useServerTime';
import type {DriverTrip} from '../../../lib/trips';

function WaitingNote({text}: {text: string}) {
  return (
    <Text variant="chip" color="secondary" align="center" isTabular>
      {text}
    </Text>
  );
}

function WaitingTime({deadline}: {deadline: string}) {
  const {t} = useTranslation();
  const time = useCountdownText(deadline);
  return <WaitingNote text={t('driver.noShow.wait', {time})} />;
}

export function NoShowButton({trip}: {trip: DriverTrip}) {
  const {t} = useTranslation();
  const {enqueueTap, isDelayed} = useStatusQueue();
  const {noShowAllowedAt} = trip;
  const isAllowed = useHasPassed(noShowAllowedAt);
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const markNoShow = () =>
    enqueueTap(trip.id, {status: 'noShow', expectedStatus: trip.status});

  // The server counts the wait from when it receives the arrival.
  if (noShowAllowedAt === null) {
    return (
      isDelayed && <WaitingNote text={t('driver.noShow.waitNotStarted')} />
    );
  }
  if (!isAllowed) {
    return <WaitingTime deadline={noShowAllowedAt} />;
  }
  return (
    <>
      <Button
        variant="dangerLink"
        label={t('driver.noShow.button')}
        onPress={() => setIsDialogVisible(true)}
      />
      <Dialog
        isVisible={isDialogVisible}
        icon="person-remove-outline"
        tone="error"
        title={t('driver.noShow.title')}
        body={t('driver.noShow.body')}
        action={{label: t('driver.noShow.confirm'), onPress: markNoShow}}
        closeLabel={t('driver.noShow.keepWaiting')}
        onClose={() => setIsDialogVisible(false)}
      />
    </>
  );
}

import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {useCountdownText} from '../../../components/Countdown';
import {Dialog} from '../../../components/Dialog';
import {Text} from '../../../components/Text';
import {useHasPassed} from '../../../hooks/useServerTime';

function WaitingTime({deadline}: {deadline: string}) {
  const {t} = useTranslation();
  const time = useCountdownText(deadline);
  return (
    <Text variant="chip" color="secondary" align="center" isTabular>
      {t('driver.noShow.wait', {time})}
    </Text>
  );
}

interface NoShowButtonProps {
  /** Null until the server has received the arrival, from which it counts the wait. */
  allowedAt: string | null;
  onConfirm: () => void;
}

export function NoShowButton({allowedAt, onConfirm}: NoShowButtonProps) {
  const {t} = useTranslation();
  const isAllowed = useHasPassed(allowedAt);
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  if (!isAllowed) {
    return allowedAt && <WaitingTime deadline={allowedAt} />;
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
        action={{label: t('driver.noShow.confirm'), onPress: onConfirm}}
        closeLabel={t('driver.noShow.keepWaiting')}
        onClose={() => setIsDialogVisible(false)}
      />
    </>
  );
}

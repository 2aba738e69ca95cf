import {useContext, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSession} from '../context/SessionContext';
import {StatusQueueContext} from '../context/StatusQueueContext';
import {Button, type ButtonProps} from './Button';
import {Dialog} from './Dialog';

export function SignOutButton(props: Pick<ButtonProps, 'variant' | 'icon'>) {
  const {t} = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  // Only the driver's navigator has a queue.
  const queue = useContext(StatusQueueContext);
  const pendingCount = queue?.taps.length ?? 0;
  const {signOut} = useSession();
  const hasUnsentTaps = pendingCount > 0;

  async function confirmSignOut(): Promise<void> {
    await queue?.dropQueue();
    await signOut();
  }

  return (
    <>
      <Button
        variant="link"
        label={t('account.signOut.label')}
        onPress={() => setIsConfirming(true)}
        {...props}
      />
      <Dialog
        isVisible={isConfirming}
        icon={hasUnsentTaps ? 'warning-outline' : 'log-out-outline'}
        tone={hasUnsentTaps ? 'error' : 'accent'}
        title={t('account.signOut.title')}
        body={
          hasUnsentTaps
            ? t('account.signOut.unsentTaps', {count: pendingCount})
            : t('account.signOut.body')
        }
        action={{
          label: t('account.signOut.confirm'),
          onPress: confirmSignOut,
        }}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

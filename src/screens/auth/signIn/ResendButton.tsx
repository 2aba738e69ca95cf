import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {useCountdownText} from '../../../components/Countdown';
import {useHasPassed} from '../../../hooks/useServerTime';

interface ResendButtonProps {
  resendAt: string;
  isLoading: boolean;
  onPress: () => void;
}

export function ResendButton({resendAt, ...props}: ResendButtonProps) {
  const {t} = useTranslation();
  const time = useCountdownText(resendAt);
  const canResend = useHasPassed(resendAt);
  return (
    <Button
      variant="link"
      label={
        canResend
          ? t('account.code.resend')
          : t('account.code.resendIn', {time})
      }
      disabled={!canResend}
      {...props}
    />
  );
}

import {useTranslation} from 'react-i18next';
import {isTransient} from '../../../api/ApiError';
import {ErrorNotice, Notice} from '../../../components/Notice';
import type {CurrentPlace} from '../hooks/useCurrentPlace';

interface PickupHelpProps {
  currentPlace: CurrentPlace;
  onLocate: () => void;
}

/** Says why the current location has not filled the pickup. */
export function PickupHelp({currentPlace, onLocate}: PickupHelpProps) {
  const {t} = useTranslation();
  const {access, hasNoFix, namingError} = currentPlace;
  if (access === 'requestable') {
    return (
      <Notice
        icon="locate-outline"
        message={t('rider.home.locationHint')}
        action={{label: t('rider.home.useLocation'), onPress: onLocate}}
      />
    );
  }
  if (hasNoFix) {
    return (
      <Notice
        tone="warning"
        icon="locate-outline"
        message={t('rider.home.noFix')}
      />
    );
  }
  // The connection banner already explains a transient failure.
  return <ErrorNotice error={!isTransient(namingError) && namingError} />;
}

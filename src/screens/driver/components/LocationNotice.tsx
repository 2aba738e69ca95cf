import {useTranslation} from 'react-i18next';
import {LocationAccessDialog} from '../../../components/LocationAccessDialog';
import {Notice} from '../../../components/Notice';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {useLocationAccess} from '../../../hooks/useLocationAccess';

/** Tells a driver who should be tracked that the position is not being sent. */
export function LocationNotice({message}: {message: string}) {
  const {t} = useTranslation();
  const {access, ensureAccess, dialogProps} = useLocationAccess('driver');
  const isMissing = access !== undefined && access !== 'granted';
  const title = t('driver.tracking.stopped');
  useAnnouncement(isMissing ? title : undefined);
  return (
    <>
      {isMissing && (
        <Notice
          tone="warning"
          icon="location-outline"
          title={title}
          message={message}
          action={{
            label: t('driver.tracking.resume'),
            onPress: () => ensureAccess(),
          }}
        />
      )}
      <LocationAccessDialog {...dialogProps} />
    </>
  );
}

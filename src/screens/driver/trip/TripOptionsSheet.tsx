import {useTranslation} from 'react-i18next';
import {Column} from '../../../components/Layout';
import {ListRow} from '../../../components/ListRow';
import {Sheet} from '../../../components/Sheet';

interface TripOptionsSheetProps {
  canCancel: boolean;
  onCancel: () => void;
  onReport: () => void;
  onClose: () => void;
}

export function TripOptionsSheet({
  canCancel,
  onCancel,
  onReport,
  onClose,
}: TripOptionsSheetProps) {
  const {t} = useTranslation();
  return (
    <Sheet isVisible title={t('driver.trip.options')} onClose={onClose}>
      <Column>
        <ListRow
          icon="flag-outline"
          title={t('driver.trip.report')}
          onPress={onReport}
        />
        {canCancel && (
          <ListRow
            icon="close-circle-outline"
            tone="error"
            title={t('driver.trip.cancel')}
            onPress={onCancel}
          />
        )}
      </Column>
    </Sheet>
  );
}

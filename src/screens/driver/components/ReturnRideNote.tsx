import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../api/types';
import {Icon} from '../../../components/Icon';
import {Row} from '../../../components/Layout';
import {Text} from '../../../components/Text';

export function ReturnRideNote({
  detourKm,
  emptyKmSaved,
}: Schemas['ReturnRide']) {
  const {t} = useTranslation();
  return (
    <Row gap="xs">
      <Icon name="leaf-outline" size={14} color="success" />
      <Text variant="tag" color="success">
        {t('driver.request.returnRideGain', {detourKm, emptyKmSaved})}
      </Text>
    </Row>
  );
}

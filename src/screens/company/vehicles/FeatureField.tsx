import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../api/types';
import {Column} from '../../../components/Layout';
import {Text} from '../../../components/Text';
import {FeaturePicker} from '../../../components/VehicleFeatures';

interface FeatureFieldProps {
  value: Schemas['VehicleFeature'][];
  onChange: (features: Schemas['VehicleFeature'][]) => void;
}

export function FeatureField(props: FeatureFieldProps) {
  const {t} = useTranslation();
  return (
    <Column gap="xs">
      <Text variant="label">{t('company.vehicles.features')}</Text>
      <Text variant="caption" color="secondary">
        {t('company.vehicles.featuresHint')}
      </Text>
      <FeaturePicker {...props} />
    </Column>
  );
}

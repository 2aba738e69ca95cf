import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Column} from '../../../components/Layout';
import {SectionTitle} from '../../../components/ListRow';
import {Sheet} from '../../../components/Sheet';
import {Stepper} from '../../../components/Stepper';
import {Text} from '../../../components/Text';
import {FeaturePicker} from '../../../components/VehicleFeatures';
import {LIMITS} from '../../../lib/limits';
import {useDraftForm, useDraftValue} from '../RequestDraftContext';

export function PassengerSheet({onClose}: {onClose: () => void}) {
  const {t} = useTranslation();
  const {setValue} = useDraftForm();
  const passengers = useDraftValue('passengers');
  const requiredFeatures = useDraftValue('requiredFeatures');
  return (
    <Sheet
      isVisible
      title={t('rider.passengers.title')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}>
      <Stepper
        label={t('rider.passengers.count')}
        value={passengers}
        range={LIMITS.passengers}
        onChange={count => setValue('passengers', count)}
      />
      <Column>
        <SectionTitle title={t('rider.passengers.features')} />
        <FeaturePicker
          value={requiredFeatures}
          onChange={features => setValue('requiredFeatures', features)}
        />
        <Text variant="caption" color="secondary">
          {t('rider.passengers.featuresHint')}
        </Text>
      </Column>
    </Sheet>
  );
}

import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useUpdateDriverSettings} from '../../../api/driverSettings';
import {Button} from '../../../components/Button';
import {ChipGroup} from '../../../components/Chip';
import {ErrorNotice} from '../../../components/Notice';
import {Sheet} from '../../../components/Sheet';
import {Stepper} from '../../../components/Stepper';
import {Text} from '../../../components/Text';
import {LIMITS} from '../../../lib/limits';

const PRESETS_KM = [10, 20, 50, 100];
const STEP_KM = 5;

export function RadiusSheet({
  initialKm,
  onClose,
}: {
  initialKm: number;
  onClose: () => void;
}) {
  const {t} = useTranslation();
  const update = useUpdateDriverSettings();
  const [radiusKm, setRadiusKm] = useState(initialKm);
  const formatKm = (km: number) => t('driver.radius.km', {km});
  const saveRadius = () => update.mutate({radiusKm}, {onSuccess: onClose});

  return (
    <Sheet
      isVisible
      title={t('driver.radius.title')}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={update.error} onRetry={saveRadius} />
          <Button
            label={t('common.save')}
            isLoading={update.isPending}
            onPress={saveRadius}
          />
        </>
      }>
      <Text color="secondary">{t('driver.radius.body')}</Text>
      <Stepper
        label={t('driver.radius.label')}
        value={radiusKm}
        range={LIMITS.radiusKm}
        step={STEP_KM}
        formatValue={formatKm}
        onChange={setRadiusKm}
      />
      <ChipGroup
        options={PRESETS_KM.map(km => ({value: km, label: formatKm(km)}))}
        value={radiusKm}
        onChange={setRadiusKm}
      />
    </Sheet>
  );
}

import {useState} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useRemoveVehicle, useUpdateVehicle} from '../../../api/vehicles';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {ConfirmWriteDialog} from '../../../components/ConfirmWriteDialog';
import {FormScreen} from '../../../components/FormScreen';
import {useFormSubmit} from '../../../hooks/useFormSubmit';
import type {ScreenProps} from '../../../navigation/types';
import {FeatureField} from './FeatureField';
import {VehicleSummary} from './VehicleSummary';

export function EditVehicleScreen({route}: ScreenProps<'EditVehicle'>) {
  const {t} = useTranslation();
  const {vehicle} = route.params;
  const [isConfirming, setIsConfirming] = useState(false);
  const form = useForm({defaultValues: {features: vehicle.features}});
  const {field} = useController({control: form.control, name: 'features'});
  const update = useUpdateVehicle(vehicle.id);
  const submission = useFormSubmit(form, update, values => values);
  const remove = useRemoveVehicle(vehicle.id);

  return (
    <FormScreen
      title={t('company.vehicles.edit')}
      submission={{
        ...submission,
        isSuccess: update.isSuccess || remove.isSuccess,
      }}
      successMessage={
        remove.isSuccess ? t('company.vehicles.removed') : undefined
      }>
      <Card>
        <VehicleSummary vehicle={vehicle} />
      </Card>
      <FeatureField value={field.value} onChange={field.onChange} />
      <Button
        variant="dangerLink"
        icon="trash-outline"
        label={t('company.vehicles.remove')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmWriteDialog
        isVisible={isConfirming}
        icon="trash-outline"
        title={t('company.vehicles.removeTitle', {plate: vehicle.plate})}
        body={t('company.vehicles.removeBody')}
        confirmLabel={t('company.remove')}
        write={remove}
        onClose={() => setIsConfirming(false)}
      />
    </FormScreen>
  );
}

import {Controller, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useCreateVehicle, type Vehicle} from '../../../api/vehicles';
import {FormField} from '../../../components/FormField';
import {FormScreen} from '../../../components/FormScreen';
import {Stepper} from '../../../components/Stepper';
import {useFormSubmit} from '../../../hooks/useFormSubmit';
import {LIMITS} from '../../../lib/limits';
import {FeatureField} from './FeatureField';

export function AddVehicleScreen() {
  const {t} = useTranslation();
  const form = useForm<Omit<Vehicle, 'id'>>({
    defaultValues: {plate: '', model: '', seats: 4, features: []},
  });
  const submission = useFormSubmit(form, useCreateVehicle(), values => values);

  return (
    <FormScreen
      title={t('company.vehicles.add')}
      submission={submission}
      submitLabel={t('company.vehicles.save')}
      successMessage={t('company.vehicles.added')}>
      <FormField
        control={form.control}
        name="plate"
        label={t('company.vehicles.plate')}
        placeholder="ABC-123"
        isRequired
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('model')}
      />
      <FormField
        control={form.control}
        name="model"
        label={t('company.vehicles.model')}
        placeholder="Škoda Superb"
        isRequired
        lengthLimit={LIMITS.vehicleModelLength}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      <Controller
        control={form.control}
        name="seats"
        render={({field: {value, onChange}}) => (
          <Stepper
            label={t('company.vehicles.seats')}
            range={LIMITS.seats}
            value={value}
            onChange={onChange}
          />
        )}
      />
      <Controller
        control={form.control}
        name="features"
        render={({field: {value, onChange}}) => (
          <FeatureField value={value} onChange={onChange} />
        )}
      />
    </FormScreen>
  );
}

import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../api/types';
import {Column} from '../../../components/Layout';
import {ChoiceRow} from '../../../components/ListRow';
import {Sheet} from '../../../components/Sheet';

type Vehicle = Schemas['CompanyVehicle'];

export function formatVehicle({model, plate}: Vehicle): string {
  return `${model} · ${plate}`;
}

interface VehicleSheetProps extends PropsWithChildren {
  isVisible: boolean;
  vehicles: Vehicle[];
  selectedId: string | undefined;
  onSelect: (vehicleId: string) => void;
  onClose: () => void;
}

export function VehicleSheet({
  vehicles,
  selectedId,
  onSelect,
  children,
  ...props
}: VehicleSheetProps) {
  const {t} = useTranslation();
  const title = t('driver.vehicle.choose');
  return (
    <Sheet title={title} {...props}>
      <Column role="radiogroup" aria-label={title}>
        {vehicles.map(vehicle => (
          <ChoiceRow
            key={vehicle.id}
            icon="car-sport-outline"
            title={vehicle.model}
            subtitle={[
              vehicle.plate,
              t('common.seats', {count: vehicle.seats}),
              ...vehicle.features.map(name => t(`common.feature.${name}`)),
            ].join(' · ')}
            isChecked={vehicle.id === selectedId}
            onPress={() => onSelect(vehicle.id)}
          />
        ))}
      </Column>
      {children}
    </Sheet>
  );
}

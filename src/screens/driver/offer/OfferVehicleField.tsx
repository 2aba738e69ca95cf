import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../api/types';
import {ListRow} from '../../../components/ListRow';
import {Notice} from '../../../components/Notice';
import {formatVehicle, VehicleSheet} from '../components/VehicleSheet';

interface OfferVehicleFieldProps {
  /** The vehicles that suit the request. */
  vehicles: Schemas['CompanyVehicle'][];
  vehicle: Schemas['CompanyVehicle'] | undefined;
  onChange: (vehicleId: string) => void;
}

export function OfferVehicleField({
  vehicles,
  vehicle,
  onChange,
}: OfferVehicleFieldProps) {
  const {t} = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  if (!vehicle) {
    return <Notice tone="warning" message={t('driver.offer.noVehicle')} />;
  }

  function selectVehicle(vehicleId: string): void {
    onChange(vehicleId);
    setIsSheetVisible(false);
  }

  return (
    <>
      <ListRow
        icon="car-sport-outline"
        title={formatVehicle(vehicle)}
        subtitle={t('common.seats', {count: vehicle.seats})}
        onPress={
          vehicles.length > 1 ? () => setIsSheetVisible(true) : undefined
        }
      />
      <VehicleSheet
        isVisible={isSheetVisible}
        vehicles={vehicles}
        selectedId={vehicle.id}
        onSelect={selectVehicle}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

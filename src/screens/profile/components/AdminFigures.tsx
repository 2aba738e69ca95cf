import {useTranslation} from 'react-i18next';
import {useCompanyDrivers} from '../../../api/memberships';
import {useVehicles} from '../../../api/vehicles';
import {FigureTiles} from './FigureTiles';

export function AdminFigures() {
  const {t} = useTranslation();
  const driverCount = useCompanyDrivers().data?.length;
  const vehicleCount = useVehicles().data?.length;
  return (
    <FigureTiles
      figures={[
        {label: t('company.drivers.title'), value: driverCount},
        {label: t('company.vehicles.title'), value: vehicleCount},
      ]}
    />
  );
}

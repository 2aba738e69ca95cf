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
        {
          label: t('account.profile.driverCount', {count: driverCount ?? 0}),
          value: driverCount,
        },
        {
          label: t('account.profile.vehicleCount', {count: vehicleCount ?? 0}),
          value: vehicleCount,
        },
      ]}
    />
  );
}

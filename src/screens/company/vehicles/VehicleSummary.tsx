import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Vehicle} from '../../../api/vehicles';
import {IconBadge} from '../../../components/IconBadge';
import {Column, Row} from '../../../components/Layout';
import {Text} from '../../../components/Text';
import {useIsNarrowScreen} from '../../../hooks/useScreenSize';

interface VehicleSummaryProps {
  vehicle: Vehicle;
  trailing?: ReactNode;
}

export function VehicleSummary({vehicle, trailing}: VehicleSummaryProps) {
  const {t} = useTranslation();
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <Row gap="md">
      {!isNarrowScreen && <IconBadge name="car-sport" size={44} />}
      <Column fill>
        <Text variant="heading">{vehicle.plate}</Text>
        <Text variant="caption" color="secondary">
          {`${vehicle.model} · ${t('company.vehicles.seatCount', {count: vehicle.seats})}`}
        </Text>
      </Column>
      {trailing}
    </Row>
  );
}

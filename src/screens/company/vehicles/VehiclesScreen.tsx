import {useTranslation} from 'react-i18next';
import {useVehicles} from '../../../api/vehicles';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {Header} from '../../../components/Header';
import {Icon} from '../../../components/Icon';
import {Column, Row} from '../../../components/Layout';
import {QueryView} from '../../../components/QueryView';
import {Screen} from '../../../components/Screen';
import {FeatureTags} from '../../../components/VehicleFeatures';
import type {ScreenProps} from '../../../navigation/types';
import {VehicleSummary} from './VehicleSummary';

export function VehiclesScreen({navigation}: ScreenProps<'Vehicles'>) {
  const {t} = useTranslation();
  const query = useVehicles();

  return (
    <Screen
      header={<Header title={t('company.vehicles.title')} />}
      footer={
        <Button
          icon="add"
          label={t('company.vehicles.add')}
          onPress={() => navigation.navigate('AddVehicle')}
        />
      }
      onRefresh={query.refetch}>
      <QueryView query={query}>
        {vehicles =>
          vehicles.length === 0 ? (
            <EmptyState
              icon="car-sport-outline"
              title={t('company.vehicles.emptyTitle')}
              body={t('company.vehicles.emptyBody')}
            />
          ) : (
            <Column gap="md">
              {vehicles.map(vehicle => (
                <Card
                  key={vehicle.id}
                  onPress={() => navigation.navigate('EditVehicle', {vehicle})}>
                  <VehicleSummary
                    vehicle={vehicle}
                    trailing={<Icon name="chevron-forward" color="secondary" />}
                  />
                  {vehicle.features.length > 0 && (
                    <Row wrap>
                      <FeatureTags features={vehicle.features} />
                    </Row>
                  )}
                </Card>
              ))}
            </Column>
          )
        }
      </QueryView>
    </Screen>
  );
}

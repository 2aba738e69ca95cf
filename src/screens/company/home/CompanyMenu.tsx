import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {Company} from '../../../api/companies';
import {useMe} from '../../../api/me';
import {useCompanyDrivers} from '../../../api/memberships';
import {useVehicles} from '../../../api/vehicles';
import {ListRow} from '../../../components/ListRow';
import {ListSection} from '../../../components/ListSection';
import {useFormatter} from '../../../hooks/useFormatter';

export function CompanyMenu({company}: {company: Company}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatAmount} = useFormatter();
  const {isDriver} = useMe();
  const {data: drivers} = useCompanyDrivers();
  const {data: vehicles} = useVehicles();
  const {tariff} = company;

  return (
    <>
      <ListSection title={t('company.menu.fleet')}>
        <ListRow
          icon="people-outline"
          title={t('company.drivers.title')}
          subtitle={
            drivers && t('company.drivers.count', {count: drivers.length})
          }
          onPress={() => navigation.navigate('Drivers')}
        />
        <ListRow
          icon="car-sport-outline"
          title={t('company.vehicles.title')}
          subtitle={
            vehicles && t('company.vehicles.count', {count: vehicles.length})
          }
          onPress={() => navigation.navigate('Vehicles')}
        />
        <ListRow
          icon="pricetag-outline"
          title={t('company.tariff.title')}
          subtitle={
            tariff
              ? t('company.tariff.summary', {
                  base: formatAmount(tariff.baseCents),
                  perKm: formatAmount(tariff.perKmCents),
                  perMinute: formatAmount(tariff.perMinuteCents),
                })
              : t('company.tariff.unset')
          }
          onPress={() => navigation.navigate('Tariff')}
        />
      </ListSection>
      {isDriver && (
        <ListSection title={t('company.menu.accounting')}>
          <ListRow
            icon="receipt-outline"
            title={t('company.trips.title')}
            onPress={() => navigation.navigate('CompanyTrips')}
          />
          <ListRow
            icon="document-text-outline"
            title={t('company.fees.title')}
            onPress={() => navigation.navigate('Fees')}
          />
        </ListSection>
      )}
      <ListSection title={t('company.menu.details')}>
        <ListRow
          icon="business-outline"
          title={t('company.details.title')}
          subtitle={company.address}
          onPress={() => navigation.navigate('CompanyDetails')}
        />
        <ListRow
          icon="document-attach-outline"
          title={t('company.license.title')}
          subtitle={company.licenseNumber}
          onPress={() => navigation.navigate('License')}
        />
      </ListSection>
    </>
  );
}

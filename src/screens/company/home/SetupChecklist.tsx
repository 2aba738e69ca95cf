import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {Company} from '../../../api/companies';
import {useCompanyDrivers} from '../../../api/memberships';
import {useVehicles} from '../../../api/vehicles';
import {ListRow} from '../../../components/ListRow';
import {ListSection} from '../../../components/ListSection';

/** The steps to a company's first offer. Renders nothing once all are done. */
export function SetupChecklist({company}: {company: Company}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {data: vehicles} = useVehicles();
  const {data: drivers} = useCompanyDrivers();
  if (!vehicles || !drivers || company.status === 'suspended') {
    return null;
  }

  const isApproved = company.status === 'approved';
  const steps = [
    {
      name: 'license',
      icon: 'document-attach-outline',
      isDone: company.hasLicenseFile || isApproved,
      onPress: () => navigation.navigate('License'),
    },
    {
      name: 'vehicle',
      icon: 'car-sport-outline',
      isDone: vehicles.length > 0,
      onPress: () => navigation.navigate('AddVehicle'),
    },
    {
      name: 'driver',
      icon: 'person-add-outline',
      isDone: drivers.length > 0,
      onPress: () => navigation.navigate('Drivers'),
    },
    {
      name: 'approval',
      icon: 'shield-checkmark-outline',
      isDone: isApproved,
      onPress: undefined,
    },
  ] as const;
  const doneCount = steps.filter(step => step.isDone).length;
  if (doneCount === steps.length) {
    return null;
  }

  return (
    <ListSection
      title={t('company.setup.title', {doneCount, stepCount: steps.length})}>
      {steps.map(({name, icon, isDone, onPress}) => (
        <ListRow
          key={name}
          icon={isDone ? 'checkmark' : icon}
          tone={isDone ? 'success' : 'accent'}
          title={t(`company.setup.${name}.title`)}
          subtitle={t(isDone ? 'common.done' : `company.setup.${name}.body`)}
          onPress={isDone ? undefined : onPress}
        />
      ))}
    </ListSection>
  );
}

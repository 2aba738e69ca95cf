import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {DriverSettings} from '../../../api/driverSettings';
import {useMe} from '../../../api/me';
import type {ButtonProps} from '../../../components/Button';
import type {IconName} from '../../../components/Icon';

/** Keyed by the server's error code. `route` is where an admin resolves the refusal. */
const REFUSALS = {
  company_pending: {icon: 'hourglass-outline', route: 'Company'},
  company_suspended: {icon: 'pause-circle-outline', route: 'Company'},
  vehicle_required: {icon: 'car-sport-outline', route: 'AddVehicle'},
} as const;

/** Why the driver cannot go available. */
export type Refusal = keyof typeof REFUSALS;

export function isRefusal(code: string): code is Refusal {
  return code in REFUSALS;
}

export function findRefusal(settings: DriverSettings): Refusal | undefined {
  if (settings.companyStatus !== 'approved') {
    return `company_${settings.companyStatus}`;
  }
  return settings.vehicles.length === 0 ? 'vehicle_required' : undefined;
}

interface RefusalContent {
  icon: IconName;
  title: string;
  body: string;
  /** Only an admin can act; other drivers are told whom to ask. */
  action: ButtonProps | undefined;
}

export function useRefusalContent(
  refusal: Refusal,
  onNavigate?: () => void,
): RefusalContent {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useMe().role === 'companyAdmin';
  const {icon, route} = REFUSALS[refusal];

  function openRoute(): void {
    onNavigate?.();
    navigation.navigate(route);
  }

  return {
    icon,
    title: t(`driver.refusal.${refusal}.title`),
    body: t(`driver.refusal.${refusal}.${isAdmin ? 'admin' : 'driver'}`),
    action: isAdmin
      ? {label: t(`driver.refusal.open.${route}`), onPress: openRoute}
      : undefined,
  };
}

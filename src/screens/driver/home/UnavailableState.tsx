import {useTranslation} from 'react-i18next';
import type {DriverSettings} from '../../../api/driverSettings';
import {EmptyState} from '../../../components/EmptyState';
import {
  findRefusal,
  useRefusalContent,
  type Refusal,
} from '../availability/refusals';

function RefusalState({refusal}: {refusal: Refusal}) {
  return <EmptyState tone="warning" {...useRefusalContent(refusal)} />;
}

export function UnavailableState({settings}: {settings: DriverSettings}) {
  const {t} = useTranslation();
  const refusal = findRefusal(settings);
  return refusal ? (
    <RefusalState refusal={refusal} />
  ) : (
    <EmptyState
      icon="power"
      tone="success"
      title={t('driver.home.unavailableTitle')}
      body={t('driver.home.unavailableBody')}
    />
  );
}

import {useTranslation} from 'react-i18next';
import type {DriverSettings} from '../../../api/driverSettings';
import {useEarningsSummary} from '../../../api/earnings';
import {Column, Row} from '../../../components/Layout';
import {NotificationPrompt} from '../../../components/NotificationPrompt';
import {SummaryCard, SummaryFigures} from '../../../components/SummaryCard';
import {Tag} from '../../../components/Tag';
import {Text} from '../../../components/Text';
import {useDriverSchedule} from '../../../hooks/useDriverSchedule';
import {useFormatter} from '../../../hooks/useFormatter';
import {findRefusal} from '../availability/refusals';
import {LocationNotice} from '../components/LocationNotice';
import {QueueNotice} from '../components/QueueNotice';
import {Greeting} from './Greeting';
import {NextTripCard} from './NextTripCard';
import {ServiceAreaChips} from './ServiceAreaChips';

function TodayFigures({ratingAvg}: {ratingAvg: number | null}) {
  const {t} = useTranslation();
  const {formatPrice, formatRating} = useFormatter();
  const {data: today} = useEarningsSummary('day');
  return (
    <SummaryCard>
      <SummaryFigures
        figures={[
          {
            label: t('common.time.today'),
            // Whole euros, because a third of a narrow card has no room for cents.
            value: today
              ? formatPrice(Math.round(today.fareTotalCents / 100) * 100)
              : '–',
          },
          {
            label: t('driver.home.trips'),
            value: today ? String(today.tripCount) : '–',
          },
          {
            label: t('driver.home.rating'),
            value: formatRating(ratingAvg),
          },
        ]}
      />
    </SummaryCard>
  );
}

export function HomeHeader({
  settings,
  requestCount,
}: {
  settings: DriverSettings;
  requestCount: number;
}) {
  const {t} = useTranslation();
  const [nextTrip] = useDriverSchedule().trips;
  return (
    <Column gap="md">
      <Greeting settings={settings} />
      {settings.available && (
        <LocationNotice message={t('driver.tracking.stoppedOnHome')} />
      )}
      <QueueNotice />
      {nextTrip && <NextTripCard trip={nextTrip} />}
      {!findRefusal(settings) && (
        <TodayFigures ratingAvg={settings.ratingAvg} />
      )}
      <ServiceAreaChips settings={settings} />
      {settings.available && (
        <>
          <NotificationPrompt />
          <Row>
            <Text variant="heading" role="heading">
              {t('driver.home.requests')}
            </Text>
            {requestCount > 0 && <Tag label={String(requestCount)} />}
          </Row>
        </>
      )}
    </Column>
  );
}

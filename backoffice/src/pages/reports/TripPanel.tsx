import {Anchor, SimpleGrid} from '@mantine/core';
import {Link} from 'react-router';
import type {Schemas} from '../../../../src/api/types';
import {ContactField, Field, Panel} from '../../components/Panel';
import {Tag} from '../../components/Tag';
import {t} from '../../i18n';
import {formatAmount, formatDateTime} from '../../lib/format';

export const TRIP_EVENT_LABELS: Record<Schemas['TripEvent']['type'], string> = {
  requested: t('trip.events.requested'),
  offered: t('trip.events.offered'),
  assigned: t('trip.events.assigned'),
  confirmed: t('trip.events.confirmed'),
  arrived: t('trip.events.arrived'),
  onboard: t('trip.events.onboard'),
  completed: t('trip.events.completed'),
  cancelledByRider: t('trip.events.cancelledByRider'),
  cancelledByDriver: t('trip.events.cancelledByDriver'),
  noShow: t('trip.events.noShow'),
};

export function TripPanel({report}: {report: Schemas['OperatorReportDetail']}) {
  const {trip} = report;
  const offered = formatAmount(trip.priceCents);
  return (
    <Panel
      title={t('trip.title')}
      aside={
        <Tag
          label={TRIP_EVENT_LABELS[trip.status]}
          tone={trip.status === 'completed' ? 'success' : 'neutral'}
        />
      }>
      <SimpleGrid cols={{base: 1, xs: 2}}>
        <Field label={t('trip.pickup')}>{trip.pickupLabel}</Field>
        <Field label={t('trip.destination')}>{trip.dropLabel}</Field>
        <Field label={t('trip.pickupTime')}>
          {formatDateTime(trip.promisedPickupAt)}
        </Field>
        <Field label={t('trip.price')}>
          {trip.finalPriceCents === null
            ? t('trip.offeredPrice', {offered})
            : t('trip.finalPrice', {
                offered,
                final: formatAmount(trip.finalPriceCents),
              })}
        </Field>
        <Field label={t('common.company')}>
          <Anchor component={Link} to={`/companies/${report.companyId}`}>
            {report.companyName}
          </Anchor>
        </Field>
        <Field label={t('trip.vehicle')}>{trip.plate}</Field>
        <ContactField label={t('common.rider')} contact={trip.rider} />
        <ContactField label={t('common.driver')} contact={trip.driver} />
        {trip.cancellationReason && (
          <Field label={t('trip.cancellationReason')}>
            {trip.cancellationReason}
          </Field>
        )}
      </SimpleGrid>
    </Panel>
  );
}

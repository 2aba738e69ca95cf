import {Anchor, SimpleGrid} from '@mantine/core';
import {Link} from 'react-router';
import type {Schemas} from '../../../../src/api/types';
import {ContactField, Field, Panel} from '../../components/Panel';
import {Tag} from '../../components/Tag';
import {formatAmount, formatDateTime} from '../../lib/format';

export const TRIP_EVENT_LABELS: Record<Schemas['TripEvent']['type'], string> = {
  requested: 'Requested',
  offered: 'Offer sent',
  assigned: 'Offer accepted',
  confirmed: 'Booking confirmed',
  arrived: 'Driver arrived',
  onboard: 'Passenger on board',
  completed: 'Completed',
  cancelledByRider: 'Cancelled by the rider',
  cancelledByDriver: 'Cancelled by the driver or an operator',
  noShow: 'No-show',
};

export function TripPanel({report}: {report: Schemas['OperatorReportDetail']}) {
  const {trip} = report;
  return (
    <Panel
      title="Trip"
      aside={
        <Tag
          label={TRIP_EVENT_LABELS[trip.status]}
          tone={trip.status === 'completed' ? 'success' : 'neutral'}
        />
      }>
      <SimpleGrid cols={{base: 1, xs: 2}}>
        <Field label="Pickup">{trip.pickupLabel}</Field>
        <Field label="Destination">{trip.dropLabel}</Field>
        <Field label="Pickup time">
          {formatDateTime(trip.promisedPickupAt)}
        </Field>
        <Field label="Price">
          {formatAmount(trip.priceCents)} offered
          {trip.finalPriceCents !== null &&
            `, ${formatAmount(trip.finalPriceCents)} final`}
        </Field>
        <Field label="Company">
          <Anchor component={Link} to={`/companies/${report.companyId}`}>
            {report.companyName}
          </Anchor>
        </Field>
        <Field label="Vehicle">{trip.plate}</Field>
        <ContactField label="Rider" contact={trip.rider} />
        <ContactField label="Driver" contact={trip.driver} />
        {trip.cancellationReason && (
          <Field label="Reason for cancelling">{trip.cancellationReason}</Field>
        )}
      </SimpleGrid>
    </Panel>
  );
}

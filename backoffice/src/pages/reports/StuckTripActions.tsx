import type {ApiClient} from '../../../../src/api/client';
import type {Schemas} from '../../../../src/api/types';
import {ActionButton} from '../../components/ActionButton';
import {createPriceField, readCents} from '../../lib/actionFields';
import {formatAmount} from '../../lib/format';

type Report = Schemas['OperatorReportDetail'];

export function isStuck({kind, trip}: Report): boolean {
  return (
    kind === 'stuckTrip' &&
    ['assigned', 'arrived', 'onboard'].includes(trip.status)
  );
}

export function StuckTripActions({report}: {report: Report}) {
  function closeTrip(api: ApiClient, finalPriceCents: number | null) {
    return api.post('/operator/reports/{report_id}/close-trip', {
      path: {report_id: report.id},
      body: {finalPriceCents},
    });
  }

  return (
    <>
      <ActionButton
        label="Cancel trip"
        variant="default"
        icon="close-circle-outline"
        isDestructive
        title="Cancel this trip?"
        description="Choose this if the ride did not take place. No fee is charged."
        successMessage="Trip cancelled"
        send={api => closeTrip(api, null)}
      />
      <ActionButton
        label="Complete trip"
        icon="checkmark-circle-outline"
        title="Complete this trip?"
        description={`The offer was ${formatAmount(report.trip.priceCents)}. The company is charged its fee on the final price.`}
        field={createPriceField(report.trip.priceCents)}
        successMessage="Trip completed"
        send={(api, text) => closeTrip(api, readCents(text))}
      />
    </>
  );
}

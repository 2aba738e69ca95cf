import type {ApiClient} from '../../../../src/api/client';
import type {Schemas} from '../../../../src/api/types';
import {ActionButton} from '../../components/ActionButton';
import {t} from '../../i18n';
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
        label={t('trip.cancel')}
        variant="default"
        icon="close-circle-outline"
        isDestructive
        title={t('trip.cancelTitle')}
        description={t('trip.cancelDescription')}
        successMessage={t('trip.cancelled')}
        send={api => closeTrip(api, null)}
      />
      <ActionButton
        label={t('trip.complete')}
        icon="checkmark-circle-outline"
        title={t('trip.completeTitle')}
        description={t('trip.completeDescription', {
          price: formatAmount(report.trip.priceCents),
        })}
        field={createPriceField(report.trip.priceCents)}
        successMessage={t('trip.completed')}
        send={(api, text) => closeTrip(api, readCents(text))}
      />
    </>
  );
}

import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useStatusQueue} from '../../../context/StatusQueueContext';
import type {DriverTrip, TripStatus} from '../../../lib/trips';
import {FinalPriceSheet} from './FinalPriceSheet';
import {SwipeToConfirm} from './SwipeToConfirm';

function getNextStatus(
  status: TripStatus,
): 'arrived' | 'onboard' | 'completed' {
  if (status === 'assigned') {
    return 'arrived';
  }
  return status === 'arrived' ? 'onboard' : 'completed';
}

/** Moves an active trip forward. Every change goes through the status queue. */
export function StatusControls({trip}: {trip: DriverTrip}) {
  const {t} = useTranslation();
  const {enqueueTap} = useStatusQueue();
  const [isPriceVisible, setIsPriceVisible] = useState(false);
  const nextStatus = getNextStatus(trip.status);

  function changeStatus(status: TripStatus, finalPriceCents?: number): void {
    enqueueTap(trip.id, {status, expectedStatus: trip.status, finalPriceCents});
  }

  return (
    <>
      <SwipeToConfirm
        label={t(`driver.trip.confirm.${nextStatus}`)}
        onConfirm={() =>
          nextStatus === 'completed'
            ? setIsPriceVisible(true)
            : changeStatus(nextStatus)
        }
      />
      {isPriceVisible && (
        <FinalPriceSheet
          offerCents={trip.priceCents}
          onComplete={cents => changeStatus('completed', cents)}
          onClose={() => setIsPriceVisible(false)}
        />
      )}
    </>
  );
}

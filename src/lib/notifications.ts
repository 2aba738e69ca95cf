import type {TFunction} from 'i18next';
import type {Schemas} from '../api/types';
import type {LocalNotification} from '../services/notifications';
import type {Formatter} from './format';
import {getServerTime} from './serverClock';
import {isBooking, type Trip} from './trips';

type Channel = LocalNotification['channel'];

const CHANNEL_IDS: Record<Schemas['NotificationType'], Channel['id']> = {
  newOffer: 'offers',
  offerAccepted: 'trips',
  driverArrived: 'trips',
  tripCancelled: 'trips',
  confirmationMissing: 'trips',
  confirmationReminder: 'reminders',
  ratingPrompt: 'reminders',
};

function buildChannel(id: Channel['id'], t: TFunction): Channel {
  return {id, name: t(`notifications.channel.${id}`)};
}

/** Notifications of one type and subject share an ID, so ten offers leave one entry in the tray. */
export function buildLocalNotification(
  {type, requestId, tripId}: Schemas['PushNotification'],
  t: TFunction,
): LocalNotification {
  return {
    id: `${type}-${tripId ?? requestId}`,
    title: t(`notifications.type.${type}.title`),
    body: t(`notifications.type.${type}.body`),
    channel: buildChannel(CHANNEL_IDS[type], t),
    target: {
      type,
      requestId: requestId ?? undefined,
      tripId: tripId ?? undefined,
    },
  };
}

/** One reminder per booking, due when the trip becomes active. */
export function buildPickupReminders(
  trips: Trip[],
  t: TFunction,
  {formatTime}: Formatter,
): (LocalNotification & {displayAt: number})[] {
  const serverTime = getServerTime();
  // The system schedules by the phone's clock.
  const phoneClockOffsetMs = Date.now() - serverTime;
  return trips
    .filter(trip => isBooking(trip, serverTime))
    .map(trip => ({
      id: `pickupReminder-${trip.id}`,
      title: t('notifications.pickupReminder.title', {
        time: formatTime(trip.promisedPickupAt),
      }),
      body: t(`notifications.pickupReminder.${trip.audience}`),
      channel: buildChannel('reminders', t),
      target: {type: 'pickupReminder', tripId: trip.id},
      displayAt: Date.parse(trip.activeFrom) + phoneClockOffsetMs,
    }));
}

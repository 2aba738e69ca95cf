import type {TFunction} from 'i18next';
import {LANGUAGE_NAMES} from '../i18n';

export const CANCELLATIONS = {
  rider: {
    status: 'cancelledByRider',
    reasons: ['plansChanged', 'driverLate', 'wrongAddress', 'other'],
  },
  driver: {
    status: 'cancelledByDriver',
    reasons: ['vehicleProblem', 'cannotArrive', 'riderAsked', 'other'],
  },
} as const;

/** A listed reason is stored in its author's language, which the reader may not know. Typed text stays as it is. */
export function translateReason(text: string, t: TFunction): string {
  const reason = [
    ...CANCELLATIONS.rider.reasons,
    ...CANCELLATIONS.driver.reasons,
  ].find(name =>
    Object.keys(LANGUAGE_NAMES).some(
      lng => t(`trips.cancel.reasons.${name}`, {lng}) === text,
    ),
  );
  return reason ? t(`trips.cancel.reasons.${reason}`) : text;
}

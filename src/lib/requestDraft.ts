import type {Schemas} from '../api/types';
import {findLeadTimeError} from './pickupTime';
import {getStopPoint} from './stops';
import type {RiderTrip} from './trips';

type Place = Schemas['Location'];

/** The request form. */
export interface RequestDraft {
  /** null follows the phone's position. */
  pickup: Place | null;
  drop: Place | null;
  /** null is now. */
  pickupTime: string | null;
  passengers: number;
  notes: string;
  requiredFeatures: Schemas['VehicleFeature'][];
}

export const EMPTY_DRAFT: RequestDraft = {
  pickup: null,
  drop: null,
  pickupTime: null,
  passengers: 1,
  notes: '',
  requiredFeatures: [],
};

function convertStopToPlace(stop: Schemas['Stop']): Place | null {
  const point = getStopPoint(stop);
  return point ? {label: stop.label, ...point} : null;
}

/** Keeps the pickup time only while it can still be booked. */
export function buildDraftFromRequest(
  request: Schemas['RiderRequest'],
  now: number,
): RequestDraft & {pickup: Place; drop: Place} {
  const {pickupTime, passengers, notes, requiredFeatures} = request;
  return {
    pickup: {
      label: request.pickupLabel,
      lat: request.pickupLat,
      lng: request.pickupLng,
    },
    drop: {
      label: request.dropLabel,
      lat: request.dropLat,
      lng: request.dropLng,
    },
    pickupTime:
      pickupTime && !findLeadTimeError(pickupTime, now) ? pickupTime : null,
    passengers,
    notes,
    requiredFeatures,
  };
}

/** The time and the notes belonged to the earlier trip, so they start empty. */
export function buildDraftFromTrip(trip: RiderTrip): RequestDraft {
  return {
    ...EMPTY_DRAFT,
    pickup: convertStopToPlace(trip.pickup),
    drop: convertStopToPlace(trip.drop),
    passengers: trip.passengers,
    requiredFeatures: trip.requiredFeatures,
  };
}

export function buildRequestBody({
  pickup,
  drop,
  ...details
}: RequestDraft & {pickup: Place; drop: Place}): Schemas['CreateRequestBody'] {
  return {
    pickupLat: pickup.lat,
    pickupLng: pickup.lng,
    pickupLabel: pickup.label,
    dropLat: drop.lat,
    dropLng: drop.lng,
    dropLabel: drop.label,
    ...details,
  };
}

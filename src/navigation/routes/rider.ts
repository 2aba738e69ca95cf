import type {Schemas} from '../../api/types';

export type StopName = 'pickup' | 'drop';

export type RiderRoutes = {
  StopSearch: {stop: StopName};
  StopOnMap: {stop: StopName};
  Offers: {requestId: string};
  DriverDetail: {requestId: string; offerId: string; driverId: string};
  ActiveTrip: {tripId: string};
  Rate: {tripId: string};
  TripDetail: {tripId: string};
  SavedPlaces: undefined;
  AddSavedPlace: {kind: Schemas['SavedPlaceKind']};
  BlockedDrivers: undefined;
};

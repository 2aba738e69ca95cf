export type RiderRoutes = {
  Offers: {requestId: string};
  ActiveTrip: {tripId: string};
  Rate: {tripId: string};
  TripDetail: {tripId: string};
  SavedPlaces: undefined;
  BlockedDrivers: undefined;
};

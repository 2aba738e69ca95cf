export type DriverRoutes = {
  MakeOffer: {requestId: string};
  DriverTrip: {tripId: string};
};

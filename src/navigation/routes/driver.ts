export type DriverRoutes = {
  MakeOffer: {requestId: string};
  DriverTrip: {tripId: string};
  ReturnTo: undefined;
  DriverReviews: undefined;
};

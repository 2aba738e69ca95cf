export type CompanyRoutes = {
  Company: undefined;
  Vehicles: undefined;
};

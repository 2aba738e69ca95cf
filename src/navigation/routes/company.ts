import type {Schemas} from '../../api/types';

export type CompanyRoutes = {
  Company: undefined;
  CompanyDetails: undefined;
  License: undefined;
  Drivers: undefined;
  Vehicles: undefined;
  AddVehicle: undefined;
  EditVehicle: {vehicle: Schemas['CompanyVehicle']};
  Tariff: undefined;
  CompanyTrips: undefined;
  Fees: undefined;
  Statement: {month: string};
};

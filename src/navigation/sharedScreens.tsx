import {JoinCompanyScreen} from '../screens/auth/onboarding/JoinCompanyScreen';
import {RegisterCompanyScreen} from '../screens/auth/onboarding/RegisterCompanyScreen';
import {CompanyDetailsScreen} from '../screens/company/details/CompanyDetailsScreen';
import {LicenseScreen} from '../screens/company/details/LicenseScreen';
import {TariffScreen} from '../screens/company/details/TariffScreen';
import {DriversScreen} from '../screens/company/drivers/DriversScreen';
import {FeesScreen} from '../screens/company/fees/FeesScreen';
import {StatementScreen} from '../screens/company/fees/StatementScreen';
import {CompanyScreen} from '../screens/company/home/CompanyScreen';
import {CompanyTripsScreen} from '../screens/company/trips/CompanyTripsScreen';
import {AddVehicleScreen} from '../screens/company/vehicles/AddVehicleScreen';
import {EditVehicleScreen} from '../screens/company/vehicles/EditVehicleScreen';
import {VehiclesScreen} from '../screens/company/vehicles/VehiclesScreen';
import {EditProfileScreen} from '../screens/profile/home/EditProfileScreen';
import {CreditsScreen} from '../screens/profile/legal/CreditsScreen';
import {LegalScreen} from '../screens/profile/legal/LegalScreen';
import {PersonalDataScreen} from '../screens/profile/personalData/PersonalDataScreen';
import {Stack} from './navigators';

/** The account and company screens, which the stack of every signed-in user includes. */
export function renderSharedScreens() {
  return (
    <Stack.Group>
      <Stack.Screen name="EditProfile" component={EditProfileScreen} />
      <Stack.Screen name="PersonalData" component={PersonalDataScreen} />
      <Stack.Screen name="Legal" component={LegalScreen} />
      <Stack.Screen name="Credits" component={CreditsScreen} />
      <Stack.Screen name="JoinCompany" component={JoinCompanyScreen} />
      <Stack.Screen name="RegisterCompany" component={RegisterCompanyScreen} />
      <Stack.Screen name="Company" component={CompanyScreen} />
      <Stack.Screen name="CompanyDetails" component={CompanyDetailsScreen} />
      <Stack.Screen name="License" component={LicenseScreen} />
      <Stack.Screen name="Drivers" component={DriversScreen} />
      <Stack.Screen name="Vehicles" component={VehiclesScreen} />
      <Stack.Screen name="AddVehicle" component={AddVehicleScreen} />
      <Stack.Screen name="EditVehicle" component={EditVehicleScreen} />
      <Stack.Screen name="Tariff" component={TariffScreen} />
      <Stack.Screen name="CompanyTrips" component={CompanyTripsScreen} />
      <Stack.Screen name="Fees" component={FeesScreen} />
      <Stack.Screen name="Statement" component={StatementScreen} />
    </Stack.Group>
  );
}

import {JoinCompanyScreen} from '../screens/auth/JoinCompanyScreen';
import {RegisterCompanyScreen} from '../screens/auth/RegisterCompanyScreen';
import {AddVehicleScreen} from '../screens/company/AddVehicleScreen';
import {CompanyDetailsScreen} from '../screens/company/CompanyDetailsScreen';
import {CompanyScreen} from '../screens/company/CompanyScreen';
import {CompanyTripsScreen} from '../screens/company/CompanyTripsScreen';
import {DriversScreen} from '../screens/company/DriversScreen';
import {EditVehicleScreen} from '../screens/company/EditVehicleScreen';
import {FeesScreen} from '../screens/company/FeesScreen';
import {LicenseScreen} from '../screens/company/LicenseScreen';
import {StatementScreen} from '../screens/company/StatementScreen';
import {TariffScreen} from '../screens/company/TariffScreen';
import {VehiclesScreen} from '../screens/company/VehiclesScreen';
import {CreditsScreen} from '../screens/profile/CreditsScreen';
import {EditProfileScreen} from '../screens/profile/EditProfileScreen';
import {LegalScreen} from '../screens/profile/LegalScreen';
import {PersonalDataScreen} from '../screens/profile/PersonalDataScreen';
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

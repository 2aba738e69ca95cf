import {screen, within} from '@testing-library/react-native';
import {
  buildCompanyDriver,
  buildStatement,
} from '../dev/fakeServer/records/companies';
import {buildDriverRequest} from '../dev/fakeServer/records/driver';
import {
  buildDriverTrip,
  buildRiderTrip,
  buildVehicle,
} from '../dev/fakeServer/records/trips';
import {
  DRIVER,
  NEW_USER,
  pressText,
  renderAccount,
  renderAdmin,
  renderProfile,
} from '../dev/jest/accountScenarios';
import {
  buildCompletedTrip,
  renderOffers,
  renderWithTrips,
} from '../dev/jest/riderScenarios';

const COMPANY_RECORDS = {
  drivers: [buildCompanyDriver()],
  vehicles: [buildVehicle()],
  invites: [{code: 'ABCD2345', expiresAt: '2027-01-22T10:00:00Z'}],
  statements: [buildStatement()],
};

const renderCompany = () => renderAdmin(COMPANY_RECORDS);
const renderRoleChoice = () => renderAccount({me: {role: null}});
const renderDriver = prepareServer =>
  renderAccount({me: DRIVER, prepareServer});

/** A screen, how to launch the app, and the texts to press from there. */
const SCREENS = [
  ['Welcome', () => renderAccount({signedIn: false}), []],
  ['name and phone', () => renderAccount({me: NEW_USER}), []],
  ['role choice', renderRoleChoice, []],
  ['invite code', renderRoleChoice, ['I drive a taxi']],
  ['registration', renderRoleChoice, ['Register a taxi company']],
  ['Profile', renderProfile, []],
  ['Rider home', renderAccount, []],
  ['Offers', () => renderOffers({offers: [{}]}), []],
  ['Driver detail', () => renderOffers({offers: [{}]}), ['Mikko']],
  ['Active trip', () => renderWithTrips(buildRiderTrip()), []],
  ['Rate', () => renderWithTrips(buildCompletedTrip()), []],
  ['Driver home', renderDriver, []],
  [
    'Make offer',
    () =>
      renderDriver(({driver}) => {
        driver.settings.available = true;
        driver.requests = [buildDriverRequest()];
      }),
    [/^Kluuvi/],
  ],
  [
    'Driver trip',
    () => renderDriver(({trips}) => trips.items.push(buildDriverTrip())),
    [],
  ],
  ['Company', renderCompany, []],
  ['Drivers', renderCompany, ['Drivers']],
  ['Add vehicle', renderCompany, ['Vehicles', 'Add vehicle']],
  ['Tariff', renderCompany, ['Tariff']],
  ['Statement', renderCompany, ['Fees', 'December 2026']],
];

function isControl({type, props}) {
  const isPressable = props.onClick !== undefined && props.accessible;
  return type === 'TextInput' || (typeof type === 'string' && isPressable);
}

function hasRoleAndName(control) {
  const {role, accessibilityLabel, 'aria-label': label} = control.props;
  const hasRole = control.type === 'TextInput' || role !== undefined;
  const texts = within(control).queryAllByText(/[\p{L}\d]/u, {
    includeHiddenElements: true,
  });
  return hasRole && Boolean(accessibilityLabel ?? label ?? texts.length);
}

test.each(SCREENS)(
  'every control of %s has a role and a name',
  async (_, launchApp, texts) => {
    await launchApp();
    for (const text of texts) {
      await pressText(text);
    }

    const controls = screen.root.findAll(isControl);

    expect(controls).not.toHaveLength(0);
    expect(
      controls
        .filter(control => !hasRoleAndName(control))
        .map(control => Object.keys(control.props)),
    ).toEqual([]);
  },
);

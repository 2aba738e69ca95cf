/** Creates accounts through the public API, as the apps do. */
import {POSITIONS} from '../../dev/standIns/positions';
import {createApiClient, type ApiClient} from '../../src/api/client';
import type {Schemas} from '../../src/api/types';
import type {Coordinates} from '../../src/services/map';
import type {TestServer} from './testServer';

export interface Account {
  id: string;
  email: string;
  token: string;
  api: ApiClient;
}

export interface AdminAccount extends Account {
  companyId: string;
}

export interface DriverAccount extends AdminAccount {
  vehicleId: string;
  position: Coordinates;
}

interface DriverOptions {
  name?: string;
  companyName?: string;
  position?: Coordinates;
  vehicle?: Partial<Schemas['CreateVehicleBody']>;
  available?: boolean;
}

const BUSINESS_IDS = [
  '9000011-8',
  '9000012-6',
  '9000013-4',
  '9000014-2',
  '9000015-0',
  '9000016-9',
  '9000017-7',
  '9000018-5',
];

export function createAccounts(server: TestServer) {
  let userCount = 0;
  let companyCount = 0;
  let operator: Promise<Omit<Account, 'id'>> | undefined;

  function createClient(token: string | null) {
    return createApiClient({
      transport: {apiUrl: server.url, httpAdapter: 'http'},
      getToken: () => token,
    });
  }
  const anonymous = createClient(null);

  async function signIn(email: string): Promise<Account> {
    const code = await server.receiveCode(email, () =>
      anonymous.post('/auth/code', {body: {email, language: 'en'}}),
    );
    const {token, user} = await anonymous.post('/auth/verify', {
      body: {email, code, language: 'en'},
    });
    return {id: user.id, email, token, api: createClient(token)};
  }

  async function signInOperator(email: string) {
    await server.addOperator(email);
    const code = await server.receiveCode(email, () =>
      anonymous.post('/operator/auth/code', {body: {email}}),
    );
    const {token} = await anonymous.post('/operator/auth/verify', {
      body: {email, code},
    });
    return {email, token, api: createClient(token)};
  }

  function getOperator() {
    operator ??= signInOperator('staff@example.com');
    return operator;
  }

  /** A user with a name and a phone, and no role unless one is given. */
  async function createUser(name: string, role?: 'rider') {
    userCount += 1;
    const account = await signIn(`user${userCount}@example.com`);
    await account.api.patch('/me', {body: {name, phone: '040 123 4567', role}});
    return account;
  }

  async function createAdmin({
    name = 'Leena Koskinen',
    companyName = 'Kallion Taksi Oy',
    isApproved = true,
  } = {}): Promise<AdminAccount> {
    const businessId = BUSINESS_IDS[companyCount];
    companyCount += 1;
    const account = await createUser(name);
    const company = await account.api.post('/companies', {
      body: {
        name: companyName,
        businessId,
        billingEmail: 'billing@example.com',
        address: 'Fleminginkatu 5, 00530 Helsinki',
        licenseNumber: 'TL-12345',
      },
    });
    if (isApproved) {
      const {api} = await getOperator();
      await api.post('/operator/companies/{company_id}/approve', {
        path: {company_id: company.id},
      });
    }
    return {...account, companyId: company.id};
  }

  /** An invited driver of a new approved company, which `admin` administers. */
  async function createDriver({
    name = 'Mikko Laine',
    companyName,
    position = POSITIONS['Helsinki, Hakaniemi'],
    vehicle,
    available = true,
  }: DriverOptions = {}): Promise<DriverAccount & {admin: AdminAccount}> {
    const admin = await createAdmin({companyName});
    const path = {company_id: admin.companyId};
    const {id: vehicleId} = await admin.api.post(
      '/companies/{company_id}/vehicles',
      {
        path,
        body: {plate: 'KTX-482', model: 'Škoda Superb', seats: 4, ...vehicle},
      },
    );
    const {code} = await admin.api.post(
      '/companies/{company_id}/invite-codes',
      {path},
    );
    const account = await createUser(name);
    await account.api.post('/me/driver', {body: {inviteCode: code}});
    await account.api.patch('/me/driver', {
      body: {
        vehicleId,
        available,
        lastLat: position.lat,
        lastLng: position.lng,
      },
    });
    return {...account, admin, companyId: admin.companyId, vehicleId, position};
  }

  /** Signs in to a driver of the demo data and makes it available. */
  async function signInDriver(
    email: string,
    position: Coordinates = POSITIONS['Helsinki, Hakaniemi'],
  ): Promise<DriverAccount> {
    const account = await signIn(email);
    const {companyId, vehicles} = await account.api.patch('/me/driver', {
      body: {available: true, lastLat: position.lat, lastLng: position.lng},
    });
    return {...account, companyId, vehicleId: vehicles[0].id, position};
  }

  return {
    signIn,
    signInDriver,
    getOperator,
    createUser,
    createAdmin,
    createDriver,
    createRider: (name = 'Aino Virtanen') => createUser(name, 'rider'),
  };
}

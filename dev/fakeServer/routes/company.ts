import type {Schemas} from '../../../src/api/types';
import {buildPage, getRecord, type FakeRouter} from '../fakeRouter';
import {buildCompany, buildOpenStatement} from '../records/companies';
import {buildVehicle} from '../records/trips';
import type {AccountRecords} from './account';

interface CompanyRecords {
  detail: Schemas['CompanyDetail'];
  drivers: Schemas['CompanyDriver'][];
  invites: Schemas['Invite'][];
  vehicles: Schemas['CompanyVehicle'][];
  trips: Schemas['CompanyTrip'][];
  statements: Schemas['CompanyStatement'][];
}

const COMPANY = '/companies/{company_id}';

function addDriverRoutes(router: FakeRouter, records: CompanyRecords): void {
  router.handle('get', `${COMPANY}/drivers`, () => buildPage(records.drivers));
  router.handle('delete', `${COMPANY}/drivers/{driver_id}`, ({params}) => {
    records.drivers = records.drivers.filter(({id}) => id !== params.driver_id);
  });
  router.handle('get', `${COMPANY}/invite-codes`, () =>
    buildPage(records.invites),
  );
  router.handle('post', `${COMPANY}/invite-codes`, () => {
    const invite = {code: 'K7MPX4QD', expiresAt: '2027-01-22T10:00:00Z'};
    records.invites.push(invite);
    return invite;
  });
  router.handle('delete', `${COMPANY}/invite-codes/{code}`, ({params}) => {
    records.invites = records.invites.filter(({code}) => code !== params.code);
  });
}

function addVehicleRoutes(router: FakeRouter, records: CompanyRecords): void {
  const vehiclePath = `${COMPANY}/vehicles/{vehicle_id}` as const;
  router.handle('get', `${COMPANY}/vehicles`, () =>
    buildPage(records.vehicles),
  );
  router.handle('post', `${COMPANY}/vehicles`, ({body}) => {
    const vehicle = buildVehicle({id: `vehicle-${body.plate}`, ...body});
    records.vehicles.push(vehicle);
    return vehicle;
  });
  router.handle('patch', vehiclePath, ({params, body}) =>
    Object.assign(getRecord(records.vehicles, params.vehicle_id), body),
  );
  router.handle('delete', vehiclePath, ({params}) => {
    records.vehicles = records.vehicles.filter(
      ({id}) => id !== params.vehicle_id,
    );
  });
}

function addStatementRoutes(router: FakeRouter, records: CompanyRecords): void {
  router.handle('get', `${COMPANY}/statements`, () =>
    buildPage(records.statements),
  );
  router.handle(
    'get',
    `${COMPANY}/statements/{month}`,
    ({params}) =>
      records.statements.find(({month}) => month === params.month) ??
      buildOpenStatement({month: params.month}),
  );
  router.handle(
    'get',
    `${COMPANY}/statements/{month}/pdf`,
    () => new Blob(['pdf']),
  );
  router.handle(
    'get',
    `${COMPANY}/statements/{month}/csv`,
    () => new Blob(['csv']),
  );
}

export function addCompanyRoutes(
  router: FakeRouter,
  account: AccountRecords,
): CompanyRecords {
  const records: CompanyRecords = {
    detail: buildCompany(),
    drivers: [],
    invites: [],
    vehicles: [],
    trips: [],
    statements: [],
  };

  router.handle('post', '/companies', ({body}) => {
    account.me.role = 'companyAdmin';
    account.me.companyId = records.detail.id;
    return Object.assign(records.detail, body, {status: 'pending'});
  });
  router.handle('get', COMPANY, () => records.detail);
  router.handle('patch', COMPANY, ({body}) =>
    Object.assign(records.detail, body),
  );
  router.handle('post', `${COMPANY}/license`, () =>
    Object.assign(records.detail, {hasLicenseFile: true}),
  );
  router.handle(
    'get',
    `${COMPANY}/license`,
    () => new Blob(['pdf'], {type: 'application/pdf'}),
  );
  router.handle('get', `${COMPANY}/trips`, () => buildPage(records.trips));
  addDriverRoutes(router, records);
  addVehicleRoutes(router, records);
  addStatementRoutes(router, records);
  return records;
}

import type {DriverTrip} from '../../src/lib/trips';
import {createFakeServer} from '../fakeServer/createFakeServer';
import type {DriverRecords} from '../fakeServer/routes/driver';
import {createFakeDevice} from '../standIns/fakeDevice';
import {renderApp} from './renderApp';

interface DriverServerOptions extends Partial<Omit<DriverRecords, 'settings'>> {
  settings?: Partial<DriverRecords['settings']>;
  trips?: DriverTrip[];
  isAdmin?: boolean;
}

export function createDriverServer({
  settings,
  trips = [],
  isAdmin = false,
  ...records
}: DriverServerOptions = {}) {
  const server = createFakeServer();
  Object.assign(server.account.me, {
    name: 'Mikko Laine',
    role: isAdmin ? 'companyAdmin' : 'driver',
    companyId: 'company-1',
    isDriver: true,
  });
  Object.assign(server.driver, records);
  Object.assign(server.driver.settings, settings);
  server.trips.items.push(...trips);
  return server;
}

export function renderDriverApp(
  options: DriverServerOptions = {},
  deviceState: Parameters<typeof createFakeDevice>[0] = {},
) {
  return renderApp({
    server: createDriverServer(options),
    device: createFakeDevice(deviceState),
  });
}

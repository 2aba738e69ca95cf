import type {Me} from '../../src/api/me';
import {
  createFakeServer,
  type FakeServer,
} from '../fakeServer/createFakeServer';
import {createFakeDevice} from '../standIns/fakeDevice';
import {pressControl} from './interactions';
import {advanceTime, renderApp} from './renderApp';

export const NEW_USER: Partial<Me> = {name: '', phone: '', role: null};
export const DRIVER: Partial<Me> = {
  role: 'driver',
  companyId: 'company-1',
  isDriver: true,
};
export const ADMIN: Partial<Me> = {
  role: 'companyAdmin',
  companyId: 'company-1',
};

interface AccountScenario {
  me?: Partial<Me>;
  deviceState?: Parameters<typeof createFakeDevice>[0];
  signedIn?: boolean;
  prepareServer?: (server: FakeServer) => void;
}

export async function renderAccount({
  me,
  deviceState,
  signedIn,
  prepareServer,
}: AccountScenario = {}) {
  const server = createFakeServer();
  Object.assign(server.account.me, me);
  prepareServer?.(server);
  const device = createFakeDevice(deviceState);
  const app = await renderApp({server, device, signedIn});
  await advanceTime();
  return app;
}

export async function renderProfile(scenario?: AccountScenario) {
  const app = await renderAccount(scenario);
  await pressControl('Profile', 'tab');
  return app;
}

export function renderAdmin(records: Partial<FakeServer['company']> = {}) {
  return renderAccount({
    me: ADMIN,
    prepareServer: server => Object.assign(server.company, records),
  });
}

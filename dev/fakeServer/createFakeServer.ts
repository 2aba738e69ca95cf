import type {Transport} from '../../src/services/transport';
import {createFakeRouter} from './fakeRouter';
import {createFakeSocket} from './fakeSocket';
import {addAccountRoutes} from './routes/account';
import {addCompanyRoutes} from './routes/company';
import {addDriverRoutes} from './routes/driver';
import {addRiderRoutes} from './routes/rider';
import {addTripRoutes} from './routes/trips';

export type FakeServer = ReturnType<typeof createFakeServer>;

/** Stores records and returns scripted refusals. It repeats none of the real server's rules. */
export function createFakeServer() {
  let isReachable = true;
  const router = createFakeRouter(() => isReachable);
  const connection = createFakeSocket(() => isReachable);
  const transport: Transport = {
    apiUrl: 'https://api.example.com',
    httpAdapter: router.adapter,
    createSocket: () => connection.appSocket,
  };
  const account = addAccountRoutes(router);
  const trips = addTripRoutes(router);

  return {
    ...router,
    transport,
    account,
    trips,
    rider: addRiderRoutes(router, trips),
    driver: addDriverRoutes(router, trips),
    company: addCompanyRoutes(router, account),
    emit: connection.emitToApp,
    receivedEvents: connection.received,
    setReachable(value: boolean): void {
      isReachable = value;
      if (value) {
        connection.socket.connect();
      } else {
        connection.socket.disconnect('transport close');
      }
    },
  };
}

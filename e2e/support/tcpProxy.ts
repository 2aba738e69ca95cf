import {once} from 'node:events';
import {connect, createServer, type AddressInfo, type Socket} from 'node:net';
import {pipeline} from 'node:stream';

/** Forwards a loopback port to `targetUrl`, HTTP and WebSocket alike, until it is cut. */
export async function startTcpProxy(targetUrl: string) {
  const target = new URL(targetUrl);
  const clients = new Set<Socket>();
  let isReachable = true;

  const server = createServer(client => {
    if (!isReachable) {
      client.destroy();
      return;
    }
    clients.add(client);
    const upstream = connect(Number(target.port), target.hostname);
    pipeline(client, upstream, client, () => clients.delete(client));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  function cut() {
    isReachable = false;
    clients.forEach(client => client.destroy());
  }

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    cut,
    restore() {
      isReachable = true;
    },
    stop() {
      cut();
      server.close();
    },
  };
}

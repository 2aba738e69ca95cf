import type {AxiosRequestConfig} from 'axios';
import {io, type Socket} from 'socket.io-client';
import type {ClientEvents, ServerEvents} from '../api/types';

type Listeners<Events> = {
  [Name in keyof Events]: (payload: Events[Name]) => void;
};

export type AppSocket = Socket<
  Listeners<ServerEvents>,
  Listeners<ClientEvents>
>;

/** How the app reaches its server. */
export interface Transport {
  apiUrl: string;
  httpAdapter: AxiosRequestConfig['adapter'];
  /** Returns an unconnected socket that reads the token at each handshake. */
  createSocket(getToken: () => string | null): AppSocket;
}

export function createNetworkTransport(apiUrl: string): Transport {
  return {
    apiUrl,
    httpAdapter: 'xhr',
    createSocket: getToken =>
      io(apiUrl, {
        transports: ['websocket'],
        autoConnect: false,
        forceNew: true,
        timeout: 10_000,
        reconnectionDelayMax: 15_000,
        auth: sendAuth => sendAuth({token: getToken()}),
      }),
  };
}

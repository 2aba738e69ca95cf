import {EventEmitter} from 'node:events';
import type {ServerEvents} from '../../src/api/types';
import type {AppSocket} from '../../src/services/transport';

/** Both ends of one Socket.IO connection, in memory. */
export function createFakeSocket(isReachable: () => boolean) {
  const listeners = new EventEmitter();
  const received: {name: string; payload: unknown}[] = [];

  const socket = {
    connected: false,
    on: (name: string, listener: () => void) => listeners.on(name, listener),
    off: (name: string, listener: () => void) => listeners.off(name, listener),
    emit(name: string, payload: unknown): void {
      if (socket.connected) {
        received.push({name, payload});
      }
    },
    connect(): void {
      setTimeout(() => {
        if (!isReachable()) {
          listeners.emit('connect_error', new Error('websocket error'));
        } else if (!socket.connected) {
          socket.connected = true;
          listeners.emit('connect');
        }
      }, 0);
    },
    disconnect(reason = 'io client disconnect'): void {
      if (socket.connected) {
        socket.connected = false;
        listeners.emit('disconnect', reason);
      }
    },
  };

  return {
    socket,
    appSocket: socket as unknown as AppSocket,
    received,
    emitToApp<Name extends keyof ServerEvents>(
      name: Name,
      payload: ServerEvents[Name],
    ): void {
      if (socket.connected) {
        listeners.emit(name, payload);
      }
    },
  };
}

let offsetMs = 0;

/** Records the difference to the server's clock from an X-Server-Time header. */
export function synchronizeClock(serverTime: string | undefined): void {
  if (serverTime) {
    offsetMs = Date.parse(serverTime) - Date.now();
  }
}

/** The server's current time in epoch milliseconds. */
export function getServerTime(): number {
  return Date.now() + offsetMs;
}

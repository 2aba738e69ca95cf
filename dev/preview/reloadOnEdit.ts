const HMRClient = require('metro-runtime/src/modules/HMRClient');

/** Reloads the page when Metro reports a change to its bundle. */
export function reloadOnEdit(): void {
  const client = new HMRClient(`ws://${location.host}/hot`);
  const bundleUrl = document.querySelector<HTMLScriptElement>('#bundle')?.src;
  client.send(
    JSON.stringify({type: 'register-entrypoints', entryPoints: [bundleUrl]}),
  );
  client.on(
    'update',
    (update: {isInitialUpdate: boolean; modified: unknown[]}) => {
      if (!update.isInitialUpdate && update.modified.length > 0) {
        location.reload();
      }
    },
  );
}

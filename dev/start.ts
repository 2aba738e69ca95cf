/** `npm run dev`: starts the server, Metro with the preview, and the back office. */
import {spawnSync} from 'node:child_process';
import {parseArgs} from 'node:util';
import concurrently from 'concurrently';

const {values} = parseArgs({options: {lan: {type: 'boolean'}}});
const host = values.lan ? '0.0.0.0' : '127.0.0.1';

const preparation = spawnSync(
  'poetry',
  ['-C', 'server', 'run', 'python', '-m', 'dev', 'prepare'],
  {stdio: 'inherit'},
);
if (preparation.error) {
  console.error(
    'Poetry was not found. Install it, then run: poetry -C server install',
  );
}
if (preparation.status !== 0) {
  process.exit(1);
}

console.log(`
Preview      http://127.0.0.1:8081/dev/preview/index.html
Back office  http://127.0.0.1:5173
API          http://127.0.0.1:8000
`);

concurrently(
  [
    {
      name: 'server',
      command: `poetry -C server run python -m dev serve --host ${host}`,
    },
    {
      name: 'metro',
      command: `react-native start --config dev/metro.config.js --host ${host} --no-interactive`,
    },
    {name: 'office', command: 'npm run dev --silent --workspace backoffice'},
  ],
  {killOthersOn: ['failure', 'success'], prefixColors: 'auto'},
).result.catch(() => {
  process.exitCode = 1;
});

import {execFileSync} from 'node:child_process';
import {availableParallelism} from 'node:os';
import {defineConfig} from '@playwright/test';

const PREVIEW_PORT = 8091;

function findChromium(): string {
  const command = 'command -v chromium chromium-browser google-chrome; true';
  const [path] = execFileSync('bash', ['-c', command], {
    encoding: 'utf8',
  }).split('\n');
  if (!path) {
    throw new Error(
      'Chromium is not on PATH: set CHROMIUM_PATH to its executable',
    );
  }
  return path;
}

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: '../test-results',
  fullyParallel: true,
  // Each worker runs a browser and a server, so one core is left over.
  workers: Math.max(2, availableParallelism() - 1),
  forbidOnly: true,
  reporter: 'list',
  timeout: 120_000,
  expect: {timeout: 15_000},
  use: {
    baseURL: `http://127.0.0.1:${PREVIEW_PORT}`,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
    },
  },
  webServer: {
    command: `npx react-native start --config dev/metro.config.js --host 127.0.0.1 --port ${PREVIEW_PORT} --no-interactive`,
    cwd: '..',
    // Waiting for the bundle keeps its first build out of the tests' timeouts.
    url: `http://127.0.0.1:${PREVIEW_PORT}/dev/preview/phone.bundle?platform=web&dev=false&minify=false`,
    reuseExistingServer: !process.env.CI,
    timeout: 400_000,
  },
});

import {screen} from '@testing-library/react-native';
import {NETWORK_FAILURE, Refusal} from '../../dev/fakeServer/fakeRouter';
import {renderProfile} from '../../dev/jest/accountScenarios';
import {
  pressControl,
  pressText,
  replaceText,
} from '../../dev/jest/interactions';
import {advanceTime} from '../../dev/jest/renderApp';

const LONGER_THAN_ANY_BACKOFF_MS = 60_000;

async function countReads(failure) {
  const {server} = await renderProfile();
  server.failNext('get', '/places/credits', ...Array(5).fill(failure));
  await pressText('Data credits');
  await advanceTime(LONGER_THAN_ANY_BACKOFF_MS);
  return server.getRequests('get', '/places/credits').length;
}

async function failWrite(failure) {
  const {server} = await renderProfile();
  server.failNext('patch', '/me', failure);
  await pressControl('Edit profile');
  await replaceText('Name', 'Aino Laine');
  await pressControl('Save');
  return () =>
    server.getRequests('patch', '/me').map(call => call.idempotencyKey);
}

describe('a read', () => {
  test.each([NETWORK_FAILURE, new Refusal(503, 'service_unavailable')])(
    'is retried twice after %s',
    async failure => {
      expect(await countReads(failure)).toBe(3);
    },
  );

  test('is not retried after a refusal', async () => {
    expect(await countReads(new Refusal(404, 'not_found'))).toBe(1);
  });
});

describe('a write', () => {
  test('is never retried silently, and keeps the input', async () => {
    const getKeys = await failWrite(NETWORK_FAILURE);

    await advanceTime(LONGER_THAN_ANY_BACKOFF_MS);

    expect(getKeys()).toHaveLength(1);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Aino Laine');
  });

  test('reuses its idempotency key for the retry button', async () => {
    const getKeys = await failWrite(NETWORK_FAILURE);

    await pressControl('Try again');

    const [firstKey] = getKeys();
    expect(firstKey).toBeDefined();
    expect(getKeys()).toEqual([firstKey, firstKey]);
  });

  test('gets a new key when the input has changed', async () => {
    const getKeys = await failWrite(NETWORK_FAILURE);

    await replaceText('Name', 'Aino Koski');
    await pressControl('Save');

    expect(new Set(getKeys()).size).toBe(2);
  });

  test('gets a new key after a refusal', async () => {
    const getKeys = await failWrite(new Refusal(429, 'rate_limited'));

    await pressControl('Save');

    expect(new Set(getKeys()).size).toBe(2);
  });
});

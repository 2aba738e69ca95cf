import {act, render, screen, userEvent} from '@testing-library/react-native';
import {App} from '../../src/App';
import {SESSION_FLAG_KEY} from '../../src/context/SessionContext';
import {createFakeServer} from '../fakeServer/createFakeServer';
import {createFakeDevice} from '../standIns/fakeDevice';
import {findScreenDefects} from './screenDefects';
import {createTestServices} from './testServices';

export const user = userEvent.setup({
  advanceTimers: duration => jest.advanceTimersByTime(duration),
});

const RENDER_PASS_COUNT = 10;

/**
 * React renders only when `act` ends, so chains of effects and reads need several passes.
 * Every screen that a test reaches this way is also checked for defects.
 */
export async function advanceTime(durationMs = 100) {
  for (let pass = 0; pass < RENDER_PASS_COUNT; pass += 1) {
    await act(() =>
      jest.advanceTimersByTimeAsync(durationMs / RENDER_PASS_COUNT),
    );
  }
  const defects = screen.isDetached ? [] : findScreenDefects(screen.toJSON());
  if (defects.length > 0) {
    throw new Error(defects.join('\n'));
  }
}

/** Launches the whole app. Passing the `device` of an earlier launch simulates a restart. */
export async function renderApp({
  server = createFakeServer(),
  device = createFakeDevice(),
  signedIn = true,
} = {}) {
  if (signedIn) {
    await device.services.storage.setItem(SESSION_FLAG_KEY, 'true');
    await device.services.tokenStore.setToken('fake-token');
  }
  const view = render(<App services={createTestServices(server, device)} />);
  await advanceTime(100);
  return {server, device, unmount: view.unmount};
}

/** Closes the app after its cache has been stored, and launches it again on the same phone. */
export async function restartApp(
  {server, device, unmount}: Awaited<ReturnType<typeof renderApp>>,
  whileClosed?: () => void,
) {
  await advanceTime(2000);
  unmount();
  whileClosed?.();
  const app = await renderApp({server, device});
  await advanceTime();
  return app;
}

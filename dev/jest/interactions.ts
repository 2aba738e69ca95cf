import {act, screen} from '@testing-library/react-native';
import type {ServerEvents} from '../../src/api/types';
import type {FakeServer} from '../fakeServer/createFakeServer';
import {advanceTime, user} from './renderApp';

const CLOCK_REFRESH_MS = 5000;

/** Presses a control, and waits until it can be pressed again. */
export async function pressControl(name: string | RegExp, role = 'button') {
  await user.press(screen.getByRole(role, {name}));
  await advanceTime(800);
}

export async function replaceText(label: string, text: string) {
  await user.paste(screen.getByLabelText(label), text);
  await advanceTime();
}

export async function emitEvent<Name extends keyof ServerEvents>(
  server: FakeServer,
  name: Name,
  payload: ServerEvents[Name],
) {
  act(() => server.emit(name, payload));
  await advanceTime();
}

export async function setReachable(server: FakeServer, isReachable: boolean) {
  act(() => server.setReachable(isReachable));
  await advanceTime();
}

/** Presses a row or a card by one of its texts. */
export async function pressText(text: string | RegExp) {
  await user.press(screen.getByText(text));
  await advanceTime();
}

/** Moves the clock as a suspended app sees it, without running the timers in between. */
export async function skipMinutes(minutes: number) {
  jest.setSystemTime(Date.now() + minutes * 60_000 - CLOCK_REFRESH_MS);
  await advanceTime(CLOCK_REFRESH_MS);
}

import { setImmediate } from 'node:timers/promises';

import { act } from '@testing-library/react-native';

/** Runs `action`, then everything that it starts and that needs no timer. Works with fake timers. */
export async function runAndFlush(action?: () => unknown): Promise<void> {
  await act(async () => {
    action?.();
    await setImmediate();
  });
  // Effects run when the scope above ends, and may start requests of their own.
  await act(() => setImmediate());
}

/** Requires `jest.useFakeTimers()`. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await runAndFlush();
}

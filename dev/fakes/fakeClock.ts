import { createStore, type StoreApi } from 'zustand/vanilla';

/** Follows `Date.now()`, plus an offset. */
export interface FakeClock {
  state: StoreApi<{ offsetMs: number }>;
  getTime: () => number;
  /** Jumps the clock without running timers. `durationMs` may be negative. */
  advanceTime: (durationMs: number) => void;
}

export function createFakeClock(): FakeClock {
  const state = createStore(() => ({ offsetMs: 0 }));
  return {
    state,
    getTime: () => Date.now() + state.getState().offsetMs,
    advanceTime: (durationMs) =>
      state.setState({ offsetMs: state.getState().offsetMs + durationMs }),
  };
}

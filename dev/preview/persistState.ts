import type { StoreApi } from 'zustand/vanilla';

/** Keeps a stand-in's state across reloads, as a phone does. A test seeds it by the same key. */
export function persistState<State>(name: string, store: StoreApi<State>): void {
  const key = `preview.${name}`;
  store.setState(JSON.parse(sessionStorage.getItem(key) ?? '{}') as Partial<State>);
  store.subscribe((state) => sessionStorage.setItem(key, JSON.stringify(state)));
}

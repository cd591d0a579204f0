import type { ReactNode } from 'react';
import { type StoreApi, useStore } from 'zustand';

interface ModeSelectProps<State> {
  label: string;
  store: StoreApi<State>;
  modes: Record<string, Partial<NoInfer<State>>>;
  onChange: () => void;
}

export function ModeSelect<State>({
  label,
  store,
  modes,
  onChange,
}: ModeSelectProps<State>): ReactNode {
  const state = useStore(store);
  const modeNames = Object.keys(modes);
  const activeName = modeNames.find(
    (name) => JSON.stringify({ ...state, ...modes[name] }) === JSON.stringify(state),
  );
  return (
    <label>
      {label}
      <select
        value={activeName}
        onChange={({ target }) => {
          store.setState(modes[target.value] ?? {});
          onChange();
        }}
      >
        {modeNames.map((name) => (
          <option key={name}>{name}</option>
        ))}
      </select>
    </label>
  );
}

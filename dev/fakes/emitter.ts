import type { Unsubscribe } from '@/services/types';

export interface Emitter<Event> {
  addListener: (listener: (event: Event) => void) => Unsubscribe;
  /** Returns whether any listener received the event. */
  emit: (event: Event) => boolean;
}

export function createEmitter<Event = void>(): Emitter<Event> {
  const listeners = new Set<(event: Event) => void>();
  return {
    addListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit(event) {
      for (const listener of [...listeners]) listener(event);
      return listeners.size > 0;
    },
  };
}

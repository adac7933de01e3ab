import type { Unsubscribe } from '@/lib/services';

export interface ListenerList<Listener> {
  addListener(listener: Listener): Unsubscribe;
  /** Oldest first. */
  getListeners(): Listener[];
}

export function createListenerList<Listener>(): ListenerList<Listener> {
  const listeners = new Set<Listener>();
  return {
    addListener(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    getListeners: () => [...listeners],
  };
}

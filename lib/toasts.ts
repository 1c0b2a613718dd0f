import { createStore } from 'zustand/vanilla';

export interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

/** Holds the one visible toast. A new toast replaces it. */
export function createToasts() {
  const store = createStore<Toast | null>(() => null);
  return {
    store,
    showToast: (toast: Toast) => store.setState(toast, true),
    dismissToast: () => store.setState(null, true),
  };
}

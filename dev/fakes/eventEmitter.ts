import type { Unsubscribe } from '../../services/device/DeviceService';

export function createEventEmitter<Value = undefined>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    addListener: (listener: (value: Value) => void): Unsubscribe => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitEvent: (value: Value) => listeners.forEach((listener) => listener(value)),
    hasListeners: () => listeners.size > 0,
  };
}

import { useStore } from 'zustand';
import { useAppModel } from '../contexts/AppModelContext';
import type { Settings } from '../lib/settings';

export function useSettings() {
  const store = useAppModel().settings;
  return {
    settings: useStore(store),
    updateSettings: (changes: Partial<Settings>) =>
      void store.updateState((settings) => ({ ...settings, ...changes })),
  };
}

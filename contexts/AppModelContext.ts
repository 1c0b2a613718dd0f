import { createContext, use } from 'react';
import type { AppModel } from '../lib/appModel';

export const AppModelContext = createContext<AppModel | null>(null);

/** Returns the app's stores and services. Subscribe to a store with zustand's `useStore`. */
export function useAppModel(): AppModel {
  const model = use(AppModelContext);
  if (!model) throw new Error('useAppModel requires an AppModelContext provider');
  return model;
}

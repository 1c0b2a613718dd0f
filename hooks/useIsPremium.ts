import { useStore } from 'zustand';
import { useAppModel } from '../contexts/AppModelContext';
import { isPremiumActive } from '../domain/subscription';
import { useNow } from './useNow';

export function useIsPremium(): boolean {
  const now = useNow();
  return useStore(useAppModel().subscription.store, (entitlement) => isPremiumActive(entitlement, now));
}

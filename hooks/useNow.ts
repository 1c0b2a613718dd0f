import { useStore } from 'zustand';
import { useAppModel } from '../contexts/AppModelContext';

export function useNow(): Date {
  return useStore(useAppModel().clock).now;
}

import { useStore } from 'zustand';
import { useAppModel } from '../contexts/AppModelContext';
import type { IsoDate } from '../domain/primitives';
import { getLocalDate } from '../lib/calendar/localDates';

/** Returns the day in the device time zone. Unlike `useNow`, it re-renders only when the day changes. */
export function useToday(): IsoDate {
  return useStore(useAppModel().clock, ({ now }) => getLocalDate(now));
}

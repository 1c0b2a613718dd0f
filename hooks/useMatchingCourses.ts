import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useAppModel } from '../contexts/AppModelContext';
import { getIstanbulDate } from '../domain/isoDates';
import type { Licence } from '../lib/licence/licence';
import { selectMatchingCourses } from '../lib/licence/matchingCourses';
import { useNow } from './useNow';

export function useMatchingCourses(licence: Licence) {
  const { records } = useStore(useAppModel().catalog.announcements);
  const istanbulToday = getIstanbulDate(useNow());
  return useMemo(
    () => selectMatchingCourses(records, licence, istanbulToday),
    [records, licence, istanbulToday],
  );
}

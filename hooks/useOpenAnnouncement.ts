import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useAppModel } from '../contexts/AppModelContext';

/** Opens the detail, after an interstitial when one is due. */
export function useOpenAnnouncement(): (announcementId: string) => void {
  const navigation = useNavigation();
  const { interstitials } = useAppModel();
  return useCallback(
    (announcementId) =>
      void interstitials
        .showAdIfDue()
        .then(() => navigation.navigate('AnnouncementDetail', { announcementId })),
    [interstitials, navigation],
  );
}

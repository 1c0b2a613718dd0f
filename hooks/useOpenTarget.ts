import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { NotificationTarget } from '../domain/notification';
import { useOpenAnnouncement } from './useOpenAnnouncement';

/** Opens the screen that a notification or a reminder is about. */
export function useOpenTarget(): (target: NotificationTarget) => void {
  const navigation = useNavigation();
  const openAnnouncement = useOpenAnnouncement();
  return useCallback(
    (target) => {
      switch (target.type) {
        case 'announcement':
          return openAnnouncement(target.announcementId);
        case 'digest':
          return navigation.navigate(
            'Tabs',
            { screen: 'Feed', params: { filter: { categories: [], federationIds: [target.federationId] } } },
            { pop: true },
          );
        case 'documents':
          return target.documentId
            ? navigation.navigate('DocumentViewer', { documentId: target.documentId, tab: 'changes' })
            : navigation.navigate('FederationDocuments', { federationId: target.federationId });
        case 'event':
          return navigation.navigate(
            'Tabs',
            { screen: 'Calendar', params: { eventId: target.eventId } },
            { pop: true },
          );
        case 'licence':
          return navigation.navigate('Licence');
      }
    },
    [navigation, openAnnouncement],
  );
}

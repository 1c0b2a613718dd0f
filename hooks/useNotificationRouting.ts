import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppModel } from '../contexts/AppModelContext';
import type { NotificationTarget } from '../domain/notification';
import { useCatalogSync } from './useCatalogSync';
import { useOpenAnnouncement } from './useOpenAnnouncement';

/** Opens the target of a tapped notification, and syncs when a push arrives or is tapped. Call it once. */
export function useNotificationRouting(): void {
  const navigation = useNavigation();
  const { pushService, localNotifications } = useAppModel().services;
  const { refreshCatalog } = useCatalogSync();
  const openAnnouncement = useOpenAnnouncement();

  useEffect(() => {
    function openTarget(target: NotificationTarget): void {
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
    }

    const unsubscribers = [
      pushService.onReceive(() => void refreshCatalog()),
      pushService.onOpen((target) => {
        void refreshCatalog();
        openTarget(target);
      }),
      localNotifications.onOpen(openTarget),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [navigation, pushService, localNotifications, refreshCatalog, openAnnouncement]);
}

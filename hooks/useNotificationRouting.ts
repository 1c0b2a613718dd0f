import { useEffect } from 'react';
import { useAppModel } from '../contexts/AppModelContext';
import { useCatalogSync } from './useCatalogSync';
import { useOpenTarget } from './useOpenTarget';

/** Opens the target of a tapped notification, and syncs when a push arrives or is tapped. Call it once. */
export function useNotificationRouting(): void {
  const { pushService, localNotifications } = useAppModel().services;
  const { refreshCatalog } = useCatalogSync();
  const openTarget = useOpenTarget();

  useEffect(() => {
    const unsubscribers = [
      pushService.onReceive(() => void refreshCatalog()),
      pushService.onOpen((target) => {
        void refreshCatalog();
        openTarget(target);
      }),
      localNotifications.onOpen(openTarget),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [pushService, localNotifications, refreshCatalog, openTarget]);
}

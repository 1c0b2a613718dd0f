import AsyncStorage from '@react-native-async-storage/async-storage';
import { createExpoDeviceService } from './device/expoDeviceService';
import { createDeviceLibraryServices } from './library/deviceLibraryServices';
import { expoNotificationPermission } from './notifications/expoNotificationPermission';
import { enableForegroundNotifications } from './notifications/notificationEvents';
import { createDevicePlannerServices } from './planner/devicePlannerServices';
import { deviceFileStorage } from './storage/deviceFileStorage';

/** The adapters for the phone's own capabilities. */
export function createDeviceServices() {
  enableForegroundNotifications();
  return {
    ...createDeviceLibraryServices(),
    ...createDevicePlannerServices(),
    device: createExpoDeviceService(),
    keyValueStorage: AsyncStorage,
    fileStorage: deviceFileStorage,
    notificationPermission: expoNotificationPermission,
  };
}

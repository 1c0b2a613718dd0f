import type { AdService } from './ads/AdService';
import type { BillingService } from './billing/BillingService';
import type { CatalogApi } from './catalog/CatalogApi';
import type { DeviceService } from './device/DeviceService';
import type { InstallApi } from './install/InstallApi';
import type { NotificationPermission } from './notifications/NotificationPermission';
import type { PushService } from './notifications/PushService';
import type { FileStorage } from './storage/FileStorage';
import type { KeyValueStorage } from './storage/KeyValueStorage';

export interface CoreServices {
  device: DeviceService;
  keyValueStorage: KeyValueStorage;
  fileStorage: FileStorage;
  catalogApi: CatalogApi;
  installApi: InstallApi;
  notificationPermission: NotificationPermission;
  pushService: PushService;
  billingService: BillingService;
  adService: AdService;
}

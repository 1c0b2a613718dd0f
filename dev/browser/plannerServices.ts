import type { PlannerServices } from '../../services/planner/PlannerServices';
import { showNotification } from '../client/pushInbox';
import { createFakeDeviceCalendar } from '../fakes/fakeDeviceCalendar';
import { createFakeLocalNotifications } from '../fakes/fakeLocalNotifications';
import { BrowserDatePicker } from './BrowserDatePicker';
import { BrowserOptionPicker } from './BrowserOptionPicker';
import { getPreviewSetting } from './previewSettings';

const DELIVERY_INTERVAL_MS = 10_000;

export function createBrowserPlannerServices(): PlannerServices {
  const localNotifications = createFakeLocalNotifications();
  localNotifications.shouldFailSchedule = getPreviewSetting('reminders') === 'failing';
  setInterval(() => {
    for (const { title, body, target } of localNotifications.deliverDueNotifications(new Date())) {
      showNotification({ title, body, onOpen: () => localNotifications.emitOpen(target) });
    }
  }, DELIVERY_INTERVAL_MS);

  const deviceCalendar = createFakeDeviceCalendar();
  deviceCalendar.isPermissionGranted = getPreviewSetting('calendar') !== 'denied';
  deviceCalendar.shouldFailWrite = getPreviewSetting('calendar') === 'failing';

  return {
    localNotifications,
    deviceCalendar,
    pickers: { presentation: 'inline', OptionPicker: BrowserOptionPicker, DatePicker: BrowserDatePicker },
  };
}

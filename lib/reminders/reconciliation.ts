import { createStore } from 'zustand/vanilla';
import type { Unsubscribe } from '../../services/device/DeviceService';
import type { LocalNotifications } from '../../services/planner/LocalNotifications';
import { createMutex, logFailure } from '../async';
import type { CoreModel } from '../coreModel';
import { createFormatters } from '../i18n/formatters';
import type { PlannerStores } from '../planner';
import type { PersistedStore } from '../storage/persistedStore';
import { compareAddedEvent, compareReminder, type Comparison } from './catalogComparison';
import { createNotificationScheduler } from './notificationScheduler';
import { listReminders } from './reminderList';
import { deduplicateChanges, formatChange, type ScheduleChange } from './scheduleChanges';

async function storeChangedItems<Item>(store: PersistedStore<Item[]>, comparisons: Comparison<Item>[]) {
  const items = comparisons.map(({ item }) => item);
  if (items.some((item, index) => item !== store.getState()[index])) await store.updateState(() => items);
}

/** Keeps the reminders in step with the catalog, and the phone's notifications in step with the reminders. */
export function createReconciliation(
  { catalog, i18n, toasts, notificationPermission, services }: CoreModel,
  { reminders, licence, addedEvents, scheduleChanges }: PlannerStores,
  localNotifications: LocalNotifications,
) {
  const hasSchedulingFailed = createStore<boolean>(() => false);
  const scheduleNotifications = createNotificationScheduler(localNotifications, i18n);
  const runExclusive = createMutex();
  let queuedRun: Promise<void> | undefined;

  async function reportChanges(changes: ScheduleChange[], now: Date): Promise<void> {
    const [firstChange] = changes;
    if (!firstChange) return;
    const formatters = createFormatters(i18n.t, i18n.language);
    const message =
      changes.length === 1
        ? `${formatChange(firstChange, now, i18n.t, formatters)} · ${firstChange.title}`
        : i18n.t('reminder.scheduleChange.multiple', { count: changes.length });
    toasts.showToast({ message, isError: true });
    await scheduleChanges.updateState((state) => deduplicateChanges([...state, ...changes]));
  }

  async function applyCatalogChanges(): Promise<void> {
    const now = new Date();
    const reminderComparisons = reminders.getState().map((item) => compareReminder(item, catalog, now));
    const eventComparisons = addedEvents.getState().map((item) => compareAddedEvent(item, catalog, now));
    const changes = [...reminderComparisons, ...eventComparisons].flatMap(({ change }) => change ?? []);
    // All three states change before the first await, so a concurrent edit by the user is not overwritten.
    await Promise.all([
      reportChanges(deduplicateChanges(changes), now),
      storeChangedItems(reminders, reminderComparisons),
      storeChangedItems(addedEvents, eventComparisons),
    ]);
  }

  async function runReconciliation(): Promise<void> {
    queuedRun = undefined;
    try {
      await applyCatalogChanges();
      const hasPermission = notificationPermission.store.getState() === 'granted';
      await scheduleNotifications(listReminders(reminders.getState(), licence.getState()), hasPermission);
      hasSchedulingFailed.setState(false);
    } catch (error) {
      logFailure('Reconciling reminders', error);
      hasSchedulingFailed.setState(true);
    }
  }

  /** Never rejects. Calls that arrive during a run share the next run. */
  function reconcileReminders(): Promise<void> {
    queuedRun ??= runExclusive(runReconciliation);
    return queuedRun;
  }

  function startReconciliation(): Unsubscribe {
    const handleChange = () => void reconcileReminders();
    const inputStores = [
      reminders,
      licence,
      catalog.events,
      catalog.announcements,
      notificationPermission.store,
    ];
    i18n.on('languageChanged', handleChange);
    const unsubscribers = [
      () => i18n.off('languageChanged', handleChange),
      ...inputStores.map((store) => store.subscribe(handleChange)),
      // In the background the time zone can change, and delivered notifications make room for later ones.
      services.device.onForegroundChange((isInForeground) => {
        if (isInForeground) handleChange();
      }),
    ];
    handleChange();
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }

  return { hasSchedulingFailed, reconcileReminders, startReconciliation };
}

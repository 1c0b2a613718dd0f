import { focusManager, onlineManager } from '@tanstack/react-query';
import type { Unsubscribe } from '../services/device/DeviceService';
import type { AppModel } from './appModel';
import { runInBackground } from './async';

const CLOCK_INTERVAL_MS = 60_000;

/** Connects `model` to time, connectivity and the foreground state, and runs the work that each launch repeats. */
export function startLifecycle(model: AppModel): Unsubscribe {
  const { device } = model.services;
  const advanceClock = () => model.clock.setState({ now: new Date() });
  const applyNativeTheme = () => device.setNativeTheme(model.settings.getState().theme);
  const syncInstall = () => runInBackground('Writing the install', model.syncInstall());

  function refreshRemoteState(): void {
    syncInstall();
    runInBackground('Refreshing the entitlement', model.subscription.refreshEntitlement());
    void model.interstitials.preloadAd();
  }

  function handleForegroundChange(isInForeground: boolean): void {
    focusManager.setFocused(isInForeground);
    if (!isInForeground) return;
    advanceClock();
    runInBackground('Reading the notification permission', model.notificationPermission.refreshStatus());
    refreshRemoteState();
  }

  function handleConnectivityChange(isOnline: boolean): void {
    const hasReconnected = isOnline && !model.isOnline.getState();
    model.isOnline.setState(isOnline);
    onlineManager.setOnline(isOnline);
    if (hasReconnected) refreshRemoteState();
  }

  const clockTimer = setInterval(advanceClock, CLOCK_INTERVAL_MS);
  const unsubscribers = [
    () => clearInterval(clockTimer),
    device.onForegroundChange(handleForegroundChange),
    device.onConnectivityChange(handleConnectivityChange),
    model.planner.startReconciliation(),
    model.syncStatus.subscribe(advanceClock),
    model.follows.subscribe(syncInstall),
    model.settings.subscribe(syncInstall),
    model.settings.subscribe(applyNativeTheme),
    model.notificationPermission.store.subscribe(syncInstall),
  ];
  applyNativeTheme();
  refreshRemoteState();
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}

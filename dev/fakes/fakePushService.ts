import type { NotificationTarget } from '../../domain/notification';
import type { NotificationPermission } from '../../services/notifications/NotificationPermission';
import type { PushService } from '../../services/notifications/PushService';
import { createEventEmitter } from './eventEmitter';

export interface FakePushService extends PushService {
  token: string;
  emitReceive(): void;
  /** A tap before the app listens is delivered when it starts, as on a cold start. */
  emitOpen(target: NotificationTarget): void;
}

export function createFakePushService(permission: NotificationPermission, tokenId: string): FakePushService {
  const token = `ExponentPushToken[${tokenId}]`;
  const receiveEvents = createEventEmitter();
  const openEvents = createEventEmitter<NotificationTarget>();
  let launchTarget: NotificationTarget | undefined;

  return {
    token,
    register: async () => ((await permission.getStatus()) === 'granted' ? token : null),
    onReceive: receiveEvents.addListener,
    emitReceive: () => receiveEvents.emitEvent(undefined),

    onOpen(listener) {
      if (launchTarget) listener(launchTarget);
      launchTarget = undefined;
      return openEvents.addListener(listener);
    },

    emitOpen(target) {
      if (openEvents.hasListeners()) openEvents.emitEvent(target);
      else launchTarget = target;
    },
  };
}

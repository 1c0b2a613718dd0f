import { createDevDependencies } from '../../dev/functions/devDependencies';
import { createFunctions } from '../../functions/src/createFunctions';

/** The development backend with the real Expo sender. `EXPO_BASE_URL` points that at the loopback mock. */
export const backend = createFunctions({
  ...createDevDependencies(),
  loadPushSender: async () => {
    const { createExpoPushSender } = await import('../../functions/src/notifications/expoPushSender');
    return createExpoPushSender();
  },
});

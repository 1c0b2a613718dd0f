export function createDevicePlannerServices() {
  return { localNotifications: { onOpen: () => () => undefined } };
}

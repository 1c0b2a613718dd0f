export function createBrowserPlannerServices() {
  return { localNotifications: { onOpen: () => () => undefined } };
}

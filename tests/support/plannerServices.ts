export function createTestPlannerServices(_core) {
  return { localNotifications: { onOpen: () => () => undefined } };
}

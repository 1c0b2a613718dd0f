export function usePendingReminders(): { fireAt: string }[] {
  return [];
}

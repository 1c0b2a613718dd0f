export function AnnouncementReminderButton(_props: { announcement: object }) {
  return null;
}

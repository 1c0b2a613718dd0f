export const moreMessages = {
  tr: {
    newCount: '{{count}} yeni duyuru',
    newCount_zero: 'Yeni duyuru yok',
    savedCount: '{{count}} duyuru',
    savedCount_zero: 'Henüz boş',
    reminders: 'Hatırlatmalar',
    nextReminder: 'Sıradaki: {{date}}',
    noReminder: 'Bekleyen yok',
    premiumSubtitle: 'Sınırsız takip, reklamsız okuma',
    settingsSubtitle: 'Bildirimler, depolama, görünüm',
  },
  en: {
    newCount: '{{count}} new',
    newCount_zero: 'Nothing new',
    savedCount: '{{count}} saved',
    savedCount_zero: 'Nothing yet',
    reminders: 'Reminders',
    nextReminder: 'Next: {{date}}',
    noReminder: 'None pending',
    premiumSubtitle: 'Unlimited follows, no ads',
    settingsSubtitle: 'Notifications, storage, appearance',
  },
};

export const settingsMessages = {
  tr: {
    title: 'Ayarlar',
    subscription: 'Abonelik',
    freePlan: 'Ücretsiz plan',
    freePlanSubtitle: '{{limit}} federasyona kadar takip',
    channels: { announcements: 'Duyurular', reminders: 'Hatırlatmalar' },
    notifications: {
      title: 'Bildirimler',
      toggle: 'Duyuru bildirimleri',
      toggleSubtitle: 'Takip ettiğiniz federasyonlardan',
      topic: {
        general: 'Genel duyurular',
        course: 'Antrenör kursları',
        seminar: 'Seminer ve vize',
        level: 'Kademe ve terfi',
        referee: 'Hakem duyuruları',
        documents: 'Mevzuat değişiklikleri',
      },
      denied: {
        title: 'Bildirim izni kapalı',
        message: 'Yeni duyurular ve hatırlatmalar size ulaşmaz. Yıldızlarınız akışta çalışmaya devam eder.',
      },
    },
    theme: { title: 'Görünüm', dark: 'Koyu', light: 'Açık', system: 'Sistem' },
    language: { title: 'Dil', system: 'Cihaz dili', tr: 'Türkçe', en: 'English' },
    storage: {
      title: 'Depolama',
      used: 'Kullanılan alan',
      usage: 'Belgeler {{downloads}} · Duyuru ve takvim {{catalog}}',
      clear: 'İndirilenleri temizle',
      cleared: 'İndirilen belgeler silindi.',
      clearFailed: 'Bazı belgeler silinemedi. Tekrar deneyin.',
      confirm: {
        title: 'İndirilenler silinsin mi?',
        message:
          'Belgeler yeniden indirilene kadar çevrimdışı açılmaz. Kaydedilen duyurular ve vize takibiniz silinmez.',
        action: 'Belgeleri sil',
      },
    },
    data: 'Veriler',
    lastSync: 'Son güncelleme',
    neverSynced: 'Henüz güncellenmedi',
    sourceStatusSubtitle: 'Hangi federasyon sitesi okunabiliyor',
    version: 'Saha Bülteni {{version}}',
    privacy: {
      title: 'Gizlilik',
      subtitle: 'Uygulamanın topladığı veriler',
      headline: 'Hesap gerekmez',
      message: 'Adınızı, e-postanızı ya da konumunuzu istemeyiz.',
      onDevice: 'Yalnızca telefonunuzda',
      sent: 'Telefonunuzdan çıkanlar',
      licence: {
        title: 'Vize takibi',
        subtitle: 'Branşınız, kademeniz ve bitiş tarihi hiçbir yere gönderilmez, buluta da yedeklenmez.',
      },
      reading: {
        title: 'Kayıtlar ve aramalar',
        subtitle: 'Kaydettikleriniz, hatırlatmalarınız ve aramalarınız cihazda kalır.',
      },
      install: {
        title: 'Rastgele bir kurulum kimliği',
        subtitle: 'Bildirim adresiyle birlikte saklanır; kim olduğunuzla ilişkilendirilmez.',
      },
      follows: {
        title: 'Takipler ve bildirim tercihleri',
        subtitle: 'Size doğru bildirimleri göndermek için saklanır.',
      },
      purchase: {
        title: 'Satın alma makbuzu',
        subtitle: 'Yalnızca Premium alırsanız, aboneliği doğrulamak için.',
      },
      sites: {
        title: 'Açtığınız sayfa ve belgeler',
        subtitle:
          'Federasyonun sitesinden, belge metinleri sunucumuzdan gelir. Her bağlantıda olduğu gibi IP adresiniz görünür.',
      },
    },
  },
  en: {
    title: 'Settings',
    subscription: 'Subscription',
    freePlan: 'Free plan',
    freePlanSubtitle: 'Follow up to {{limit}} federations',
    channels: { announcements: 'Announcements', reminders: 'Reminders' },
    notifications: {
      title: 'Notifications',
      toggle: 'Announcement notifications',
      toggleSubtitle: 'From the federations that you follow',
      topic: {
        general: 'General announcements',
        course: 'Coaching courses',
        seminar: 'Seminars and renewals',
        level: 'Levels and promotions',
        referee: 'Referee announcements',
        documents: 'Regulation changes',
      },
      denied: {
        title: 'Notifications are not allowed',
        message: 'New announcements and reminders cannot reach you. Your stars still work in the feed.',
      },
    },
    theme: { title: 'Appearance', dark: 'Dark', light: 'Light', system: 'System' },
    language: { title: 'Language', system: 'Device', tr: 'Türkçe', en: 'English' },
    storage: {
      title: 'Storage',
      used: 'Storage used',
      usage: 'Documents {{downloads}} · Feed and calendar {{catalog}}',
      clear: 'Clear downloads',
      cleared: 'Downloaded documents deleted.',
      clearFailed: 'Some documents could not be deleted. Try again.',
      confirm: {
        title: 'Clear downloads?',
        message:
          'Documents will not open offline until you download them again. Saved announcements and your licence stay.',
        action: 'Delete documents',
      },
    },
    data: 'Data',
    lastSync: 'Last refreshed',
    neverSynced: 'Not refreshed yet',
    sourceStatusSubtitle: 'Which federation sites can be read',
    version: 'Saha Bülteni {{version}}',
    privacy: {
      title: 'Privacy',
      subtitle: 'What data the app collects',
      headline: 'No account needed',
      message: 'We do not ask for your name, e-mail address or location.',
      onDevice: 'Only on your phone',
      sent: 'What leaves your phone',
      licence: {
        title: 'Licence tracker',
        subtitle: 'Your branch, level and expiry date are never sent anywhere or backed up to the cloud.',
      },
      reading: {
        title: 'Saved items and searches',
        subtitle: 'Your saved announcements, reminders and searches stay on the phone.',
      },
      install: {
        title: 'A random install identifier',
        subtitle: 'Stored with the notification address, and not linked to who you are.',
      },
      follows: {
        title: 'Follows and notification topics',
        subtitle: 'Stored to send you the right notifications.',
      },
      purchase: {
        title: 'Purchase receipt',
        subtitle: 'Only if you buy Premium, to verify the subscription.',
      },
      sites: {
        title: 'Pages and documents that you open',
        subtitle:
          'They come from the federation’s site, and document text from our server. As on any connection, your IP address is visible.',
      },
    },
  },
};

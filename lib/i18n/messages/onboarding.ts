export const onboardingMessages = {
  tr: {
    skip: 'Atla',
    headline: 'Branşınızı yıldızlayın, hiçbir başvuruyu kaçırmayın.',
    notifications: {
      title: 'Zamanında haberiniz olsun',
      message:
        'Başvuru süreleri bazen yalnızca iki gün sürer; izin verirseniz yeni duyuruları size bildiririz.',
      allow: 'Bildirimlere izin ver',
      later: 'Şimdi değil',
      announcements: { title: 'Yeni duyurular', subtitle: 'Yalnızca yıldızladığınız federasyonlardan' },
      documents: { title: 'Mevzuat değişiklikleri', subtitle: 'Bir talimatın metni değiştiğinde' },
      reminders: { title: 'Hatırlatmalarınız', subtitle: 'Vize bitişi, son başvuru ve müsabakalar' },
    },
  },
  en: {
    skip: 'Skip',
    headline: 'Star your sport and never miss an application.',
    notifications: {
      title: 'Hear in time',
      message:
        'Some application windows last only two days; with your permission we tell you about new announcements.',
      allow: 'Allow notifications',
      later: 'Not now',
      announcements: { title: 'New announcements', subtitle: 'Only from the federations that you star' },
      documents: { title: 'Regulation changes', subtitle: 'When the text of a directive changes' },
      reminders: { title: 'Your reminders', subtitle: 'Licence expiry, deadlines and competitions' },
    },
  },
};

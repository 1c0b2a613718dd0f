export const feedMessages = {
  tr: {
    allAnnouncements: 'Tüm duyurular',
    browse: 'Akışa göz at',
    category: 'Kategori',
    showCount: '{{count}} duyuruyu göster',
    showCount_zero: 'Eşleşen duyuru yok',
    empty: {
      title: 'Henüz duyuru yok',
      message: 'Federasyon siteleri saatte bir kontrol edilir. Yeni duyurular burada görünür.',
    },
    noMatch: { title: 'Eşleşen duyuru yok', message: 'Başka bir kategori ya da federasyon deneyin.' },
    courses: {
      open: 'Başvurusu açık',
      otherBranches: 'Diğer branşlar',
      coachEducation: 'Antrenör eğitimleri',
      empty: {
        title: 'Henüz kurs duyurusu yok',
        message: 'Antrenör kursları, vize seminerleri ve kademe duyuruları burada toplanır.',
      },
    },
    referee: {
      title: 'Hakem köşesi',
      announcements: 'Hakem duyuruları',
      empty: {
        title: 'Hakem duyurusu yok',
        message: 'Hakem kursları, seminerler, terfiler ve görevlendirmeler burada toplanır.',
        followedMessage: 'Takip ettiğiniz federasyonlardan henüz hakem duyurusu gelmedi.',
        action: 'Başka federasyon seç',
      },
    },
    saved: {
      title: 'Kaydedilenler',
      swipeHint: 'Bir duyuruyu çıkarmak için sola kaydırın.',
      empty: {
        title: 'Henüz bir şey kaydetmediniz',
        message: 'Kaydettiğiniz duyurular, federasyon sitesinden kaldırılsa bile burada kalır.',
      },
    },
  },
  en: {
    allAnnouncements: 'All announcements',
    browse: 'Browse the feed',
    category: 'Category',
    showCount: 'Show {{count}} announcements',
    showCount_one: 'Show 1 announcement',
    showCount_zero: 'No matching announcements',
    empty: {
      title: 'No announcements yet',
      message: 'Federation sites are checked every hour. New announcements appear here.',
    },
    noMatch: { title: 'No matching announcements', message: 'Try another category or federation.' },
    courses: {
      open: 'Open for application',
      otherBranches: 'Other branches',
      coachEducation: 'Coach education',
      empty: {
        title: 'No courses yet',
        message: 'Coaching courses, renewal seminars and level announcements are collected here.',
      },
    },
    referee: {
      title: 'Referees',
      announcements: 'Referee announcements',
      empty: {
        title: 'No referee announcements',
        message: 'Referee courses, seminars, promotions and assignments are collected here.',
        followedMessage: 'The federations that you follow have no referee announcements yet.',
        action: 'Choose other federations',
      },
    },
    saved: {
      title: 'Saved',
      swipeHint: 'Swipe left to unsave an announcement.',
      empty: {
        title: 'Nothing saved yet',
        message: 'Saved announcements stay here even when the federation removes them.',
      },
    },
  },
};

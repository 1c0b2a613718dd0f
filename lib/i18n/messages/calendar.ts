export const calendarMessages = {
  tr: {
    year: 'Yıl',
    yearFilter: 'Yıl: {{year}}',
    federationFilter: 'Federasyon: {{label}}',
    scope: { followed: 'Takip ettiklerim', all: 'Tüm branşlar' },
    eventCount: '{{count}} etkinlik',
    eventCount_zero: 'Etkinlik yok',
    showCount: '{{count}} etkinliği göster',
    showCount_zero: 'Eşleşen etkinlik yok',
    ongoing: 'Devam ediyor',
    moved: 'Önceki tarih: {{date}}',
    removed: 'Programdan çıkarıldı',
    empty: {
      title: 'Henüz etkinlik yok',
      message: 'Federasyonlar faaliyet takvimlerini yayımladıkça etkinlikler burada görünür.',
    },
    noMatch: {
      title: 'Etkinlik bulunamadı',
      message: 'Seçtiğiniz federasyonlar için {{year}} yılında kayıtlı etkinlik yok.',
      showYear: '{{year}} takvimini göster',
      showAll: 'Tüm branşları göster',
    },
    notFound: 'Bu etkinlik takvimde bulunamadı',
    unreadable: {
      title: 'Okunamayan programlar',
      single: '{{branchName}} programı okunamadı',
      multiple: '{{count}} program okunamadı',
      message: 'Etkinlikler eksik ya da tarihleri eski olabilir. Federasyonun kendi programına bakın.',
      show: 'Göster',
      noLink: 'Bilinen bir kaynak yok',
    },
    entry: {
      button: { absent: 'Takvime ekle', current: 'Takvimde', outdated: 'Takvimi güncelle' },
      notes: '{{federationName}} faaliyet takviminden eklendi. Tarihi federasyonun sitesinden doğrulayın.',
      written: 'Takviminize yazıldı: {{dates}}',
      failed: 'Takvime eklenemedi.',
      current: {
        title: 'Takviminize eklediniz',
        editable: 'Kaydı sildiyseniz yeniden ekleyebilirsiniz. Hâlâ duruyorsa ikinci bir kayıt oluşmaz.',
        addOnly:
          'Kaydı sildiyseniz yeniden ekleyebilirsiniz. Uygulama takviminizi göremez; kayıt hâlâ duruyorsa ikincisi oluşur.',
        action: 'Yeniden ekle',
      },
      outdated: {
        title: 'Etkinliğin tarihi değişti',
        editable: 'Takviminizdeki kayıt ({{dates}}) yeni tarihe taşınacak.',
        addOnly:
          'Uygulama takviminize yalnızca ekleme yapabilir. Yeni tarihi ekledikten sonra eski kaydı ({{dates}}) Takvim uygulamasından silin.',
        action: 'Yeni tarihi takvime yaz',
      },
      outdatedHint: 'Telefonunuzun takvimindeki kayıt hâlâ eski tarihte.',
      removedHint: 'Telefonunuzun takvimindeki kaydı silmeyi unutmayın.',
    },
    permission: {
      title: 'Takvim izni gerekli',
      message:
        'Etkinliği telefonunuzun takvimine eklemek için ayarlardan takvim iznini açın. Hatırlatmalar bu izin olmadan da çalışır.',
    },
  },
  en: {
    year: 'Year',
    yearFilter: 'Year: {{year}}',
    federationFilter: 'Federation: {{label}}',
    scope: { followed: 'Following', all: 'All branches' },
    eventCount: '{{count}} events',
    eventCount_one: '1 event',
    eventCount_zero: 'No events',
    showCount: 'Show {{count}} events',
    showCount_one: 'Show 1 event',
    showCount_zero: 'No matching events',
    ongoing: 'Under way',
    moved: 'Moved from {{date}}',
    removed: 'Removed from the programme',
    empty: {
      title: 'No events yet',
      message: 'Events appear here as the federations publish their activity calendars.',
    },
    noMatch: {
      title: 'No events found',
      message: 'No {{year}} events are listed for the selected federations.',
      showYear: 'Show {{year}}',
      showAll: 'Show all branches',
    },
    notFound: 'That event is not in the calendar',
    unreadable: {
      title: 'Unreadable programmes',
      single: 'The {{branchName}} programme could not be read',
      multiple: '{{count}} programmes could not be read',
      message: 'Events may be missing or their dates may be old. Check the federation’s own programme.',
      show: 'Show',
      noLink: 'No known source',
    },
    entry: {
      button: { absent: 'Add to calendar', current: 'In calendar', outdated: 'Update calendar' },
      notes: 'Added from the activity calendar of {{federationName}}. Confirm the date on its site.',
      written: 'Written to your calendar: {{dates}}',
      failed: 'Could not add to the calendar.',
      current: {
        title: 'Already added',
        editable: 'If you deleted the entry, you can add it again. If it is still there, no copy is made.',
        addOnly:
          'If you deleted the entry, you can add it again. The app cannot see your calendar, so an entry that is still there will appear twice.',
        action: 'Add again',
      },
      outdated: {
        title: 'This event has moved',
        editable: 'The entry in your calendar ({{dates}}) will move to the new dates.',
        addOnly:
          'The app can only add to your calendar. After adding the new dates, delete the old entry ({{dates}}) in the Calendar app.',
        action: 'Write the new dates',
      },
      outdatedHint: 'The entry in your phone’s calendar still has the old dates.',
      removedHint: 'Remember to delete the entry in your phone’s calendar.',
    },
    permission: {
      title: 'Calendar access is needed',
      message:
        'To add the event to your phone’s calendar, allow calendar access in settings. Reminders work without it.',
    },
  },
};

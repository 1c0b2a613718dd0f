export const federationMessages = {
  tr: {
    title: 'Federasyonlar',
    singular: 'Federasyon',
    count: '{{count}} federasyon',
    search: 'Federasyon ara',
    counter: '{{count}}/{{limit}} takipte',
    unlimitedCounter: '{{count}} takipte',
    follow: 'Takip et: {{branchName}}',
    unfollow: 'Takibi bırak: {{branchName}}',
    unfollowed: '{{branchName}} takibi bırakıldı.',
    noMatch: {
      title: 'Federasyon bulunamadı',
      message: 'Branşın adıyla aramayı deneyin: yüzme, güreş, okçuluk.',
      action: 'Tüm federasyonlar',
    },
    lapsed: {
      title: 'Premium sona erdi',
      message: 'Takipleriniz duruyor, ancak yalnızca ilk {{limit}} takibinizden bildirim alırsınız.',
      action: 'Premium’u yenile',
      notifies: 'Bildirim açık',
      silent: 'Bildirim gelmez',
    },
    openSite: 'Siteyi aç',
    state: {
      ok: 'Güncel',
      failing: 'Site okunamıyor',
      blocked: 'Site erişime izin vermiyor',
      notConfigured: 'Henüz izlenmiyor',
      unknown: 'Henüz kontrol edilmedi',
    },
    problem: {
      failing: 'Yeni içerikler burada eksik olabilir. Sorun giderilene kadar federasyonun sitesine bakın.',
      blocked:
        'Site otomatik kontrolü engellediği için yeni içerikler burada görünmez. Federasyonun sitesine bakın.',
      notConfigured:
        'Doğrulanmış bir kaynak bulunmadığı için içerikler burada görünmez. Federasyonun kendi kanallarını izleyin.',
    },
    problemCount: '{{count}} federasyonun verileri güncel değil',
    problemList: '{{branchNames}}: yeni içerikler burada eksik olabilir.',
    sourceStatus: {
      title: 'Kaynak durumu',
      lastSuccess: 'Son başarılı kontrol: {{time}}',
      explanation:
        'Duyurular saatte bir, belgeler ve takvimler günde bir kontrol edilir. Güncel olmayan bir kaynak için federasyonun sitesine bakın.',
      job: { announcements: 'Duyurular', documents: 'Belgeler', calendar: 'Takvim' },
    },
  },
  en: {
    title: 'Federations',
    singular: 'Federation',
    count: '{{count}} federations',
    count_one: '1 federation',
    search: 'Search federations',
    counter: '{{count}}/{{limit}} followed',
    unlimitedCounter: '{{count}} followed',
    follow: 'Follow {{branchName}}',
    unfollow: 'Unfollow {{branchName}}',
    unfollowed: 'Unfollowed {{branchName}}.',
    noMatch: {
      title: 'No federation found',
      message: 'Try the sport’s Turkish name: yüzme, güreş, okçuluk.',
      action: 'All federations',
    },
    lapsed: {
      title: 'Premium has ended',
      message: 'Your follows are kept, but only the first {{limit}} send notifications.',
      action: 'Renew Premium',
      notifies: 'Notifications on',
      silent: 'No notifications',
    },
    openSite: 'Open the site',
    state: {
      ok: 'Up to date',
      failing: 'Site cannot be read',
      blocked: 'Site refuses access',
      notConfigured: 'Not monitored yet',
      unknown: 'Not checked yet',
    },
    problem: {
      failing: 'New items may be missing here. Check the federation’s site until this is resolved.',
      blocked:
        'The site blocks automatic checks, so new items do not appear here. Check the federation’s site.',
      notConfigured:
        'There is no confirmed source, so nothing appears here. Follow the federation’s own channels.',
    },
    problemCount: '{{count}} federations are not up to date',
    problemList: '{{branchNames}}: new items may be missing here.',
    sourceStatus: {
      title: 'Source status',
      lastSuccess: 'Last successful check: {{time}}',
      explanation:
        'Announcements are checked every hour, documents and calendars every day. For a source that is not up to date, check the federation’s site.',
      job: { announcements: 'Announcements', documents: 'Documents', calendar: 'Calendar' },
    },
  },
};

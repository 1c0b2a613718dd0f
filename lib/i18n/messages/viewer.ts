export const viewerMessages = {
  tr: {
    title: 'Belge',
    tab: { file: 'Belge', text: 'Metin', changes: 'Ne değişti?' },
    downloadedAt: 'İndirildi: {{time}}',
    notDownloaded: 'Cihazda kopyası yok',
    notFound: { title: 'Belge bulunamadı', message: 'Bağlantı eski olabilir. Belgeyi kütüphanede arayın.' },
    download: {
      title: 'Belge indirilmedi',
      message: 'Bir kez indirilen belge çevrimdışı da açılır.',
      failure: {
        offline: 'Bu belge cihazınıza indirilmedi. İnternete bağlandığınızda indirme başlar.',
        network: 'Belgeye şu an ulaşılamıyor. Biraz sonra tekrar deneyin.',
        cleartext:
          'Federasyonun sitesiyle güvenli bağlantı kurulamadı; telefonunuz şifresiz (http) indirmeye izin vermiyor.',
        invalidFile: 'Federasyonun sitesi belge yerine bir hata sayfası veya eksik bir dosya gönderdi.',
        storage: 'Cihazınızda yeterli yer yok. Yer açıp tekrar deneyin.',
      },
      openInBrowser: 'Tarayıcıda aç',
    },
    outdated: 'Eski sürümü okuyorsunuz',
    newVersion: 'Yeni sürüm: {{status}}',
    newVersionOffline: 'Yenisi, internete bağlanınca indirilir.',
    removed: {
      copy: 'Bu kopya artık yürürlükte olmayabilir.',
      noCopy: 'Federasyon bu belgeyi sitesinden kaldırdı ve cihazınızda kopyası yok.',
    },
    unreadable: {
      title: 'Belge açılamadı',
      message: 'Cihazdaki kopya bozulmuş olabilir.',
      action: 'Yeniden indir',
    },
    scanned: {
      title: 'Bu belge taranmış',
      message: 'Sayfaları resim olduğu için metni gösterilemez, aranamaz ve karşılaştırılamaz.',
      action: 'Sayfaları göster',
    },
    encrypted: {
      title: 'Bu belge şifreli',
      message: 'Uygulamada açılamaz ve içinde arama yapılamaz. Şifresini biliyorsanız tarayıcıda açın.',
    },
    page: {
      label: 'Sayfa {{pageNumber}}',
      indicator: 'Sayfa {{pageNumber}} / {{pageCount}}. Sayfaya git',
      jump: 'Sayfaya git',
      field: 'Sayfa numarası (1–{{pageCount}})',
      invalid: '1 ile {{pageCount}} arasında bir sayı yazın.',
      submit: 'Git',
      showEarlier: 'Önceki sayfaları göster',
    },
    find: {
      label: 'Belgede bul',
      previous: 'Önceki eşleşme',
      next: 'Sonraki eşleşme',
      position: '{{position}} / {{count}} eşleşme · sayfa {{pageNumber}}',
      noMatches: 'Eşleşme yok',
    },
    changes: {
      type: { added: 'Eklendi', removed: 'Kaldırıldı', changed: 'Değişti' },
      paragraph: 'Paragraf',
      dates: 'Fark edildi: {{detectedDate}} · önceki sürüm: {{previousDate}}',
      earlier: 'Önceki değişiklikler',
      omitted: '{{count}} değişiklik listeye sığmadı. Tamamı için belgeyi okuyun.',
      sameText: 'Dosya yenilendi, ancak metni aynı. Bir şekil, imza veya sayfa düzeni değişmiş olabilir.',
      notComparable: 'Sürümlerden birinin metni okunamadığı için maddeler karşılaştırılamadı.',
      latestMissing: 'En son değişiklik alınamadı',
      empty: {
        title: 'Değişiklik görülmedi',
        message: 'Belge her gün kontrol edilir. Değişen maddeler burada gösterilir.',
        action: 'Belgeyi oku',
      },
    },
  },
  en: {
    title: 'Document',
    tab: { file: 'Document', text: 'Text', changes: 'What changed?' },
    downloadedAt: 'Downloaded: {{time}}',
    notDownloaded: 'Not on this phone',
    notFound: {
      title: 'Document not found',
      message: 'The link may be out of date. Look for it in the library.',
    },
    download: {
      title: 'Not downloaded',
      message: 'Once downloaded, a document also opens offline.',
      failure: {
        offline: 'This document has not been downloaded. The download starts when you are back online.',
        network: 'The document cannot be reached right now. Try again in a moment.',
        cleartext:
          'No secure connection to the federation’s site could be made, and your phone blocks unencrypted (http) downloads.',
        invalidFile:
          'The federation’s site sent an error page or an incomplete file instead of the document.',
        storage: 'There is not enough space on your phone. Free some and try again.',
      },
      openInBrowser: 'Open in browser',
    },
    outdated: 'This is an older version',
    newVersion: 'New version: {{status}}',
    newVersionOffline: 'The new one downloads when you are online.',
    removed: {
      copy: 'This copy may no longer be in force.',
      noCopy: 'The federation took this document off its site, and your phone has no copy.',
    },
    unreadable: {
      title: 'Could not open the document',
      message: 'The copy on your phone may be damaged.',
      action: 'Download again',
    },
    scanned: {
      title: 'This document is a scan',
      message: 'Its pages are pictures, so its text cannot be shown, searched or compared.',
      action: 'Show the pages',
    },
    encrypted: {
      title: 'This document is encrypted',
      message:
        'It cannot be opened or searched in the app. If you know its password, open it in the browser.',
    },
    page: {
      label: 'Page {{pageNumber}}',
      indicator: 'Page {{pageNumber}} of {{pageCount}}. Go to page',
      jump: 'Go to page',
      field: 'Page number (1–{{pageCount}})',
      invalid: 'Enter a number from 1 to {{pageCount}}.',
      submit: 'Go',
      showEarlier: 'Show earlier pages',
    },
    find: {
      label: 'Find in document',
      previous: 'Previous match',
      next: 'Next match',
      position: '{{position}} of {{count}} matches · page {{pageNumber}}',
      position_one: '{{position}} of {{count}} match · page {{pageNumber}}',
      noMatches: 'No matches',
    },
    changes: {
      type: { added: 'Added', removed: 'Removed', changed: 'Changed' },
      paragraph: 'Paragraph',
      dates: 'Noticed on {{detectedDate}} · previous version {{previousDate}}',
      earlier: 'Earlier changes',
      omitted: '{{count}} changes are not listed. Read the document for all of them.',
      omitted_one: '{{count}} change is not listed. Read the document for all of them.',
      sameText:
        'The file was replaced, but its text is the same. A diagram, a signature or the layout may differ.',
      notComparable: 'The articles could not be compared, because one version has no readable text.',
      latestMissing: 'The latest change could not be loaded',
      empty: {
        title: 'No changes seen',
        message: 'The document is checked every day. Changed articles appear here.',
        action: 'Read the document',
      },
    },
  },
};

export const paywallMessages = {
  tr: {
    title: 'Premium',
    headline: 'Bütün saha sizin',
    freeLimit: 'Ücretsiz planda {{limit}} federasyon takip edebilirsiniz.',
    unlimited: { title: 'Sınırsız takip', subtitle: 'Her federasyondan bildirim alın' },
    noAds: { title: 'Reklamsız', subtitle: 'Duyurular beklemeden açılır' },
    plan: {
      year: { title: 'Yıllık', subtitle: 'Ayda {{price}}' },
      month: { title: 'Aylık', subtitle: 'İstediğiniz zaman iptal edin' },
    },
    purchase: 'Premium’a geç',
    purchasing: 'Mağaza bekleniyor',
    restore: 'Satın alımları geri yükle',
    renewalTerms: 'Abonelik iptal edilene kadar otomatik yenilenir.',
    success: 'Premium açıldı',
    alreadyPremium: 'Premium kullanıyorsunuz',
    active: 'Aboneliğiniz etkin',
    activeUntil: '{{date}} tarihine kadar etkin',
    restoreNeeded: {
      title: 'Aboneliğinizi bu telefona taşıyın',
      message: 'Bütün takiplerinizden bildirim almak için satın alımınızı geri yükleyin.',
    },
    followCompleted: '{{branchName}} takiplerinize eklendi.',
    problem: {
      offline: { title: 'Çevrimdışısınız', message: 'Planlar, internete bağlandığınızda görünür.' },
      plansFailed: { title: 'Planlar alınamadı', message: 'Mağazaya şu an ulaşılamıyor.' },
      noPlans: {
        title: 'Premium şu an satışta değil',
        message: 'Uygulamayı ücretsiz planla kullanmaya devam edebilirsiniz.',
      },
      cancelled: { title: 'Satın alma iptal edildi', message: 'Ücretsiz planda devam ediyorsunuz.' },
      purchaseFailed: {
        title: 'Satın alma tamamlanamadı',
        message: 'Ödeme yönteminizi kontrol edip tekrar deneyin.',
      },
      restoreFailed: {
        title: 'Geri yükleme tamamlanamadı',
        message: 'Mağazaya ulaşılamadı. Biraz sonra tekrar deneyin.',
      },
      nothingToRestore: {
        title: 'Geri yüklenecek abonelik yok',
        message: 'Bu mağaza hesabında etkin abonelik bulunamadı.',
      },
    },
  },
  en: {
    title: 'Premium',
    headline: 'The whole field is yours',
    freeLimit: 'The free plan lets you follow {{limit}} federations.',
    unlimited: { title: 'Unlimited follows', subtitle: 'Get notifications from every federation' },
    noAds: { title: 'No ads', subtitle: 'Announcements open at once' },
    plan: {
      year: { title: 'Yearly', subtitle: '{{price}} a month' },
      month: { title: 'Monthly', subtitle: 'Cancel at any time' },
    },
    purchase: 'Get Premium',
    purchasing: 'Waiting for the store',
    restore: 'Restore',
    renewalTerms: 'Your plan renews automatically until you cancel.',
    success: 'Premium is on',
    alreadyPremium: 'You have Premium',
    active: 'Your subscription is active',
    activeUntil: 'Active until {{date}}',
    restoreNeeded: {
      title: 'Move your subscription to this phone',
      message: 'Restore your purchase to get notifications from all your follows.',
    },
    followCompleted: 'You now follow {{branchName}}.',
    problem: {
      offline: { title: 'You are offline', message: 'The plans appear when you are connected.' },
      plansFailed: { title: 'Could not load the plans', message: 'The store cannot be reached right now.' },
      noPlans: {
        title: 'Premium is not on sale right now',
        message: 'You can keep using the app on the free plan.',
      },
      cancelled: { title: 'Purchase cancelled', message: 'You are still on the free plan.' },
      purchaseFailed: {
        title: 'The purchase did not complete',
        message: 'Check your payment method and try again.',
      },
      restoreFailed: {
        title: 'Restore did not complete',
        message: 'The store could not be reached. Try again in a moment.',
      },
      nothingToRestore: {
        title: 'Nothing to restore',
        message: 'This store account has no active subscription.',
      },
    },
  },
};

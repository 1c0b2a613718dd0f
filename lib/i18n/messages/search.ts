export const searchMessages = {
  tr: {
    title: 'Ara',
    placeholder: 'Duyuru, etkinlik, belge ara',
    page: 'Sayfa {{pageNumber}}',
    group: { announcements: 'Duyurular', events: 'Etkinlikler', documents: 'Belgeler' },
    prompt: {
      title: 'Ne arıyorsunuz?',
      message: 'En az iki harf yazın. Arama çevrimdışı çalışır ve indirdiğiniz belgelerin içine de bakar.',
    },
    noResults: {
      title: 'Sonuç bulunamadı',
      message: 'Daha kısa bir sözcük deneyin. Bir belgenin içi, belge indirildikten sonra aranır.',
      action: 'Yeni arama',
    },
  },
  en: {
    title: 'Search',
    placeholder: 'Announcements, events, documents',
    page: 'Page {{pageNumber}}',
    group: { announcements: 'Announcements', events: 'Events', documents: 'Documents' },
    prompt: {
      title: 'What are you looking for?',
      message: 'Type at least two letters. Search works offline and also looks inside downloaded documents.',
    },
    noResults: {
      title: 'No results',
      message: 'Try a shorter word. A document’s text is searched once it is downloaded.',
      action: 'New search',
    },
  },
};

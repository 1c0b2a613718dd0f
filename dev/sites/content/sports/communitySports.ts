import { NAMED_AGE_GROUPS, type Sport } from './Sport';

export const COMMUNITY_SPORTS: Record<string, Sport> = {
  'geleneksel-atli-spor-dallari': {
    kind: 'community',
    season: 'summer',
    disciplines: ['Atlı Cirit', 'Rahvan Binicilik', 'Atlı Okçuluk'],
    ageGroups: ['Gençler', 'Büyükler'],
    cities: ['Erzurum', 'Uşak', 'Sivas', 'Bayburt'],
    venue: 'Cirit Sahası',
    rules: [
      'Cirit sahasının iki ucunda takımların alay durakları bulunur.',
      'Rakibe isabet ettirmek ve yakaladığı rakibi bağışlamak puan kazandırır.',
      'Ciritlerin ucu yuvarlatılmış olmalıdır.',
    ],
    stories: [
      [
        'Genç ciritçiler ustalarıyla aynı sahada',
        'Uşak’taki dostluk karşılaşmasında her takım üç genç biniciye yer verdi.',
      ],
    ],
  },
  'geleneksel-spor-dallari': {
    kind: 'community',
    disciplines: ['Mas Güreşi', 'Mangala', 'Aşık Oyunu'],
    ageGroups: ['Minikler', 'Gençler', 'Büyükler'],
    cities: ['Bursa', 'Ahlat', 'Bilecik', 'Kütahya', 'Erzurum'],
    venue: 'Şenlik Alanı',
    rules: [
      'Mas güreşinde sporcular, ayaklarını ortadaki destek tahtasına dayayarak karşılıklı oturur.',
      'Sopayı rakibinin elinden alan veya rakibini kendi tarafına çeken sporcu raundu kazanır.',
      'Ellere magnezyum tozu dışında bir madde sürülemez.',
    ],
    stories: [
      [
        'Köy okullarına bin mangala takımı',
        'Meslek lisesi öğrencilerinin ürettiği ahşap takımlar 18 ile gönderildi. Her kutudan oyunun tarihini anlatan resimli bir kitapçık da çıkıyor.',
      ],
    ],
  },
  'geleneksel-turk-okculuk': {
    kind: 'community',
    season: 'summer',
    disciplines: ['Puta Atışı', 'Menzil Atışı'],
    ageGroups: ['Minikler', 'Gençler', 'Büyükler'],
    cities: ['İstanbul', 'Amasya', 'Konya'],
    venue: 'Ok Meydanı',
    rules: [
      'Atış alanının arkasında ve yanlarında güvenlik boşluğu bırakılır.',
      'Putaya isabet eden her ok bir puandır.',
      'Yaylarda nişangâh bulunamaz; oklar ahşap veya kamıştan yapılır.',
    ],
    stories: [
      [
        'Menzil taşları kayıt altına alınıyor',
        'Ayakta kalan nişan taşlarının kitabeleri okunarak ortak bir arşivde toplanacak.',
      ],
    ],
  },
  'gelismekte-olan-spor-branslari': {
    kind: 'individual',
    disciplines: ['Squash', 'Kuraş', 'Sambo', 'Ayak Tenisi'],
    ageGroups: NAMED_AGE_GROUPS,
    cities: ['Ankara', 'İstanbul', 'Yalova', 'Antalya'],
    venue: 'Spor Kompleksi',
    rules: [
      'Squash kortu 9,75 metre uzunluğunda ve 6,40 metre genişliğindedir.',
      'Squash oyunları 11 sayı üzerinden oynanır; üç oyun alan maçı kazanır.',
      'On dokuz yaşından küçük squash oyuncuları koruyucu gözlük takar.',
    ],
    stories: [
      [
        'Cam squash kortu şehir meydanına kuruluyor',
        'Taşınabilir kort {dates} tarihlerinde {city:loc} olacak. Gösteri maçlarının arasında isteyen herkes raket ödünç alıp oynayabilecek.',
      ],
    ],
  },
  'halk-oyunlari': {
    kind: 'community',
    disciplines: ['Zeybek', 'Horon', 'Halay', 'Karşılama'],
    ageGroups: ['Minikler', 'Yıldızlar', 'Gençler'],
    cities: ['Aydın', 'Trabzon', 'Gaziantep', 'Edirne', 'Artvin'],
    venue: 'Kültür Merkezi',
    rules: [
      'Sunum alanı düz ve kaymaz olmalı, müzisyenler için ayrı bir bölüm bulunmalıdır.',
      'Ekipler adım, tavır, müzik, giysi ve ekip uyumu bakımından 100 puan üzerinden değerlendirilir.',
      'Giysi ve çalgılar, oynanan yörenin geleneğine uygun olmalıdır.',
    ],
    stories: [
      [
        'Artvin’in unutulan yedi oyunu kayda alındı',
        'Derleme ekibi Şavşat ve Yusufeli köylerinde 23 kaynak kişiyle görüştü. Adım çözümlemeleri ve tulum ezgileri kulüplerin erişimine açıldı.',
      ],
    ],
  },
  'herkes-icin-spor': {
    kind: 'community',
    disciplines: ['Doğa Yürüyüşü', 'Pilates', 'Yoga', 'Sabah Sporu'],
    ageGroups: ['Gençler', 'Yetişkinler', 'Aileler'],
    cities: ['İzmir', 'Eskişehir', 'Muğla', 'Samsun', 'Ankara'],
    venue: 'Kent Parkı',
    rules: [
      'Etkinlik parkuru her yaştan katılımcıya uygun seçilir ve yön levhalarıyla işaretlenir.',
      'Parkuru tamamlayan herkes katılım belgesi alır; dereceler yaş gruplarına göre ilan edilir.',
      'Katılımcılar hava koşullarına uygun giysi ve spor ayakkabısı giyer.',
    ],
    stories: [
      [
        'Sabah sporu 120 parka yayıldı',
        'Hafta içi her gün 07.30’da başlayan yarım saatlik ücretsiz derslere kayıt gerekmiyor. En düzenli katılımı 60 yaş üstü gruplar gösteriyor.',
      ],
    ],
  },
  izcilik: {
    kind: 'community',
    disciplines: ['İzcilik', 'Deniz İzciliği', 'Doğada Yaşam'],
    ageGroups: ['Küçükler', 'Gençler', 'Yetişkinler'],
    cities: ['Çanakkale', 'Bolu', 'Sakarya', 'Kars', 'Bursa'],
    venue: 'İzci Kampı',
    rules: [
      'Kamp alanı dere yataklarından uzakta kurulur; ateş yalnızca belirlenen yerde yakılır.',
      'Obalar düğüm, ilk yardım, yön bulma ve kamp düzeni istasyonlarında puan toplar.',
      'Her izci fularını takar; yanında düdük, matara ve el feneri bulundurur.',
    ],
    stories: [
      [
        'İzciler bir günde 12 bin fidan dikti',
        'Yangından etkilenen Gelibolu sırtlarında 38 oba birlikte çalıştı. Her oba, diktiği fidanların bakımını üç yıl boyunca üstlenecek.',
      ],
    ],
  },
};

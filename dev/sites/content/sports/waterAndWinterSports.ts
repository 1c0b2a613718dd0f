import { NAMED_AGE_GROUPS, type Sport } from './Sport';

export const WATER_AND_WINTER_SPORTS: Record<string, Sport> = {
  yuzme: {
    kind: 'individual',
    disciplines: ['Kısa Kulvar', 'Uzun Kulvar', 'Kulüpler Arası Yüzme'],
    ageGroups: ['11-12 Yaş', 'Yıldızlar', 'Gençler', 'Açık Yaş'],
    cities: ['Ankara', 'Trabzon', 'Edirne', 'İstanbul', 'Bursa', 'Gaziantep'],
    venue: 'Olimpik Yüzme Havuzu',
    rules: [
      'Uzun kulvar havuzu 50, kısa kulvar havuzu 25 metredir. Su sıcaklığı 25 ile 28 derece arasında tutulur.',
      'Serbest, sırtüstü ve kelebekte yüzücünün başı, çıkıştan ve her dönüşten sonra 15 metre içinde su yüzüne çıkmalıdır.',
      'Yüzücü, onaylı listede yer alan tek bir mayo giyer; hız veya yüzerlik sağlayan araç kullanamaz.',
    ],
    stories: [
      [
        '200 metre kelebekte gençler rekoru kırıldı',
        '{woman}, {city:loc} yüzdüğü 2.10,84’lük dereceyle altı yıllık rekoru geliştirdi. Genç yüzücü bu sonuçla Avrupa Şampiyonası barajını da geçti.',
      ],
    ],
  },
  kano: {
    kind: 'individual',
    season: 'summer',
    disciplines: ['Durgunsu', 'Akarsu Slalom', 'Deniz Kanosu'],
    ageGroups: NAMED_AGE_GROUPS,
    cities: ['Eskişehir', 'Rize', 'Adana', 'Sakarya', 'Muğla'],
    venue: 'Su Sporları Merkezi',
    rules: [
      'Durgunsu parkuru, şamandıralarla ayrılmış dokuz kulvardan oluşur.',
      'Slalomda kapıya dokunmak 2, kapıyı kaçırmak 50 saniye ceza getirir.',
      'Akarsu yarışlarında kask ve can yeleği zorunludur.',
    ],
    stories: [
      [
        'Yeni kurulan kulüplere 40 başlangıç teknesi',
        'Tekneler, kürek ve can yelekleriyle birlikte on kulübe paylaştırıldı. İlk teslimat Fırtına Deresi kıyısında çalışan Ardeşenli sporculara yapıldı.',
      ],
    ],
  },
  kurek: {
    kind: 'individual',
    season: 'summer',
    disciplines: ['Kürek', 'Deniz Küreği'],
    ageGroups: NAMED_AGE_GROUPS,
    cities: ['Sapanca', 'Edirne', 'Fethiye', 'Adana', 'İstanbul'],
    venue: 'Kürek Parkuru',
    rules: [
      'Standart yarış mesafesi, düz bir parkurda 2.000 metredir.',
      'Teknenin pruvası bitiş çizgisine ulaştığında ekip yarışı tamamlamış olur.',
      'Her teknenin pruvasında beyaz bir güvenlik topu bulunur.',
    ],
    stories: [
      [
        '2.000 metre ergometre dereceleri bekleniyor',
        'Milli takım havuzuna girmek isteyen kürekçiler, testin kesintisiz video kaydını ve ekran fotoğrafını {deadline} tarihine kadar göndermelidir.',
      ],
    ],
  },
  'sualti-sporlari': {
    kind: 'individual',
    disciplines: ['Paletli Yüzme', 'Serbest Dalış', 'Cankurtarma'],
    ageGroups: NAMED_AGE_GROUPS,
    cities: ['Kaş', 'İzmir', 'Çanakkale', 'Mersin', 'İstanbul'],
    venue: 'Su Sporları Merkezi',
    rules: [
      'Havuz yarışmalarında her kulvar bir güvenlik dalıcısı tarafından izlenir.',
      'Serbest dalışta sporcu, yüzeye çıktıktan sonra 20 saniye içinde yüzey protokolünü tamamlar.',
      'Derinlik dallarında sporcu kılavuz ipe emniyet bağıyla bağlanır.',
    ],
    stories: [
      [
        'Dalıcılar Saros’tan 600 metre hayalet ağ çıkardı',
        'Yedi kulüpten gönüllülerin katıldığı çalışma iki gün sürdü. Ağlara takılan canlılar denize bırakıldı, toplanan malzeme geri dönüşüme gönderildi.',
      ],
    ],
  },
  yelken: {
    kind: 'individual',
    disciplines: ['Optimist', 'ILCA 6', 'Rüzgâr Sörfü'],
    ageGroups: ['Yıldızlar', 'Gençler'],
    cities: ['Bodrum', 'Çeşme', 'Urla', 'Mersin', 'Tekirdağ'],
    venue: 'Yelken Merkezi',
    rules: [
      'Parkur, ilk ayak rüzgâra karşı seyredilecek biçimde şamandıralarla kurulur.',
      'Düşük puan sistemi uygulanır. Karşı kontralardaki teknelerden iskele kontrada olan yol verir.',
      'Sporcular denizde bulundukları sürece can yeleği giyer.',
    ],
    stories: [
      [
        'Bodrum’da rüzgâr son gün geldi',
        'İki gün karada bekleyen 186 Optimist sporcusu, 14 knota ulaşan rüzgârda üç yarış tamamladı. Genel sıralamada birinciliği {woman} aldı.',
      ],
    ],
  },
  triatlon: {
    kind: 'individual',
    season: 'summer',
    disciplines: ['Sprint Triatlon', 'Duatlon', 'Akuatlon'],
    ageGroups: ['Yıldızlar', 'Gençler', 'Elit'],
    cities: ['Alanya', 'Gelibolu', 'Balıkesir', 'Mersin', 'İznik'],
    venue: 'Sahil Parkuru',
    rules: [
      'Standart mesafe 1.500 metre yüzme, 40 kilometre bisiklet ve 10 kilometre koşudan oluşur.',
      'Değişim alanında geçen süre toplam dereceye dâhildir.',
      'Kask, bisiklet yerinden alınmadan önce takılır ve bağlanır.',
    ],
    stories: [
      [
        'İlk triatlonuna hazırlananlara 12 haftalık plan',
        'Haftada dört antrenmandan oluşan ücretsiz program sprint mesafeyi bitirmeyi hedefliyor. Başlamak için aralıksız 200 metre yüzebilmek yeterli.',
      ],
    ],
  },
  'buz-pateni': {
    kind: 'individual',
    season: 'winter',
    disciplines: ['Artistik Buz Pateni', 'Kısa Kulvar Sürat Pateni'],
    ageGroups: ['Minikler', 'Yıldızlar', 'Gençler'],
    cities: ['Erzurum', 'Ankara', 'Samsun', 'İzmir', 'İstanbul'],
    venue: 'Buz Sporları Salonu',
    rules: [
      'Yarışmalar 60 x 30 metre ölçülerindeki kapalı pistte yapılır.',
      'Artistik patende sonuç, kısa program ile serbest program puanlarının toplamıdır.',
      'Kısa kulvarda kask, eldiven ve kesilmeye dayanıklı tulum zorunludur.',
    ],
    stories: [
      [
        'Program müzikleri için telif beyanı istenecek',
        'Artistik patenciler, kısa ve serbest programda kullandıkları eserleri {deadline} tarihine kadar bildirmelidir. Beyanı eksik olan programlar canlı yayında sessiz gösterilecek.',
      ],
    ],
  },
  kayak: {
    kind: 'individual',
    season: 'winter',
    disciplines: ['Alp Disiplini', 'Kayaklı Koşu', 'Snowboard', 'Biatlon'],
    ageGroups: ['U14', 'U16', 'Gençler', 'Büyükler'],
    cities: ['Erzurum', 'Kayseri', 'Sarıkamış', 'Bursa', 'Bolu'],
    venue: 'Kayak Merkezi',
    rules: [
      'Pist güvenlik ağlarıyla çevrilir; kapılar sırayla kırmızı ve mavi olarak dikilir.',
      'Slalomda sıralama iki inişin toplam süresiyle belirlenir. Kapı atlayan sporcu diskalifiye edilir.',
      'Yarışta ve resmî antrenmanda onaylı kask takılması zorunludur.',
    ],
    stories: [
      [
        'Florlu vaks yasağı ulusal yarışlara da geliyor',
        'Kayak tabanları starttan önce ölçüm cihazıyla denetlenecek. Kulüplerin eski fırça ve mantarlarını değiştirmesi öneriliyor.',
      ],
    ],
  },
  kizak: {
    kind: 'individual',
    season: 'winter',
    disciplines: ['Doğal Kızak', 'Tekerlekli Kızak'],
    ageGroups: NAMED_AGE_GROUPS,
    cities: ['Sarıkamış', 'Erzurum', 'Ilgaz'],
    venue: 'Kızak Pisti',
    rules: [
      'Pistin virajları koruyucu bariyerlerle çevrilir.',
      'Sıralama, bütün inişlerin toplam süresine göre yapılır.',
      'Kızağın ağırlığı ve çelik sıcaklığı starttan önce ölçülür.',
    ],
    stories: [
      [
        'Start çalışmaları için yeni rampa',
        'Sarıkamış’ta kurulan raylı rampa, sporcuların yıl boyunca çıkış çalışmasına olanak verecek.',
      ],
    ],
  },
};

import { NAMED_AGE_GROUPS, type Sport } from './Sport';

export const OUTDOOR_SPORTS: Record<string, Sport> = {
  binicilik: {
    kind: 'individual',
    disciplines: ['Engel Atlama', 'At Terbiyesi', 'Atlı Dayanıklılık'],
    ageGroups: ['Yıldızlar', 'Gençler', 'Usta Biniciler'],
    cities: ['İstanbul', 'Ankara', 'Bursa', 'İzmir', 'Adana'],
    venue: 'Atlı Spor Tesisleri',
    rules: [
      'Yarışma maneji çitle çevrilir; at parkurdayken giriş ve çıkışlar kapalı tutulur.',
      'Engel devirmek dört ceza puanıdır. İkinci itaatsizlik elenmeyle sonuçlanır.',
      'At üzerindeki herkes üç noktadan bağlanan koruyucu başlık takar.',
    ],
    stories: [
      [
        'Aşısı eksik atlar tesislere alınmayacak',
        'At pasaportlarındaki influenza aşısı kayıtları nakil aracından inmeden önce denetlenecek. Son yedi gün içinde aşılanan atlar da yarışmaya kabul edilmeyecek.',
      ],
    ],
  },
  dagcilik: {
    kind: 'individual',
    disciplines: ['Spor Tırmanış', 'Kısa Kaya', 'Hız Tırmanışı'],
    ageGroups: ['Küçükler', 'Gençler', 'Büyükler'],
    cities: ['Niğde', 'Antalya', 'Rize', 'Kayseri', 'Bursa'],
    venue: 'Tırmanış Duvarı',
    rules: [
      'Hız tırmanışı, 15 metrelik duvardaki iki eş rotada yapılır.',
      'Lider tırmanışta sporcular, altı dakika içinde ulaştıkları en yüksek tutamağa göre sıralanır.',
      'Emniyet kemeri ve düğüm her çıkıştan önce denetlenir.',
    ],
    stories: [
      [
        'Aladağlar’da 34 rotanın boltları yenilendi',
        'Kazıklıali Kanyonu’ndaki paslanmış bolt ve istasyonlar paslanmaz çelik olanlarla değiştirildi. Girişinde kırmızı şerit bulunan üç rota şimdilik tırmanışa kapalı.',
      ],
    ],
  },
  'hava-sporlari': {
    kind: 'individual',
    season: 'summer',
    disciplines: ['Yamaç Paraşütü Hedef', 'Yamaç Paraşütü Mesafe', 'Model Uçak'],
    ageGroups: ['Gençler', 'Büyükler'],
    cities: ['Fethiye', 'Denizli', 'Eskişehir', 'Erzincan', 'Tekirdağ'],
    venue: 'Uçuş Alanı',
    rules: [
      'Kalkış ve iniş alanlarında rüzgâr tulumu ile rüzgâr ölçer bulundurulur.',
      'Hedef yarışmasında ilk temas noktasının merkeze uzaklığı santimetre olarak kaydedilir; en düşük toplam kazanır.',
      'Pilotlar kask takar ve sırt korumalı kuşam kullanır.',
    ],
    stories: [
      [
        'Yedek paraşütünüzü en son ne zaman katlattınız?',
        'Güvenlik günleri kapsamında {dates} tarihlerinde {city:loc} ücretsiz katlama ve kuşam kontrolü yapılacak. Lisanslı bütün pilotlar davetlidir.',
      ],
    ],
  },
  kaykay: {
    kind: 'individual',
    disciplines: ['Sokak Stili', 'Park Stili', 'Tekerlekli Paten'],
    ageGroups: NAMED_AGE_GROUPS,
    cities: ['İstanbul', 'İzmir', 'Ankara', 'Eskişehir', 'Antalya'],
    venue: 'Kaykay Parkı',
    rules: [
      'Sokak parkurunda merdiven, tırabzan ve rampalar; park parkurunda çanak biçimli geçişler bulunur.',
      'Turlar 45 saniye sürer ve zorluk, akıcılık ile özgünlük bakımından 100 puan üzerinden değerlendirilir.',
      'On sekiz yaşından küçük sporcular parkurda kask takmak zorundadır.',
    ],
    stories: [
      [
        'Kaykay parkını kaykaycılar tasarlayacak',
        '{city:loc} yapılacak yeni parkın rampa ve tırabzanları ortak bir atölyede belirlenecek. Çizim ve önerilerinizi {deadline} tarihine kadar gönderebilirsiniz.',
      ],
    ],
  },
  motosiklet: {
    kind: 'individual',
    season: 'summer',
    disciplines: ['Motokros', 'Enduro', 'Pist', 'Süpermoto'],
    ageGroups: ['Gençler', 'Büyükler', 'Veteranlar'],
    cities: ['Afyonkarahisar', 'Kemer', 'İzmir', 'Uşak', 'Sakarya'],
    venue: 'Motor Sporları Merkezi',
    rules: [
      'Parkurun her bölümü en az bir bayrak noktasından görülebilmelidir.',
      'Sarı bayrak gösterilen bölümde geçiş yapılamaz. Yarış birincisi 25 puan alır.',
      'Kask, sırt koruyucu ve çizme teknik kontrolde gösterilir.',
    ],
    stories: [
      [
        'Minikler elektrikli motosikletle yarışacak',
        'Motokrosta 6-9 yaş için açılan yeni sınıfta motosikletleri federasyon sağlayacak. Araçlar her yarıştan önce kurayla dağıtılacak.',
      ],
    ],
  },
  oryantiring: {
    kind: 'individual',
    disciplines: ['Sprint', 'Orta Mesafe', 'Uzun Mesafe'],
    ageGroups: NAMED_AGE_GROUPS,
    cities: ['Bolu', 'Kastamonu', 'Antalya', 'Nevşehir', 'Balıkesir'],
    venue: 'Kent Ormanı',
    rules: [
      'Parkur; çıkış, sırayla ziyaret edilecek hedefler ve varıştan oluşur.',
      'Bütün hedefleri doğru sırayla ve en kısa sürede bulan sporcu kazanır.',
      'Yön bulmak için yalnızca verilen harita ile pusula kullanılabilir.',
    ],
    stories: [
      [
        'Abant’ın kuzeyindeki orman antrenmana kapatıldı',
        'Harita çizimi süren arazi yasaklı bölge ilan edildi. Bölgeye haritayla giren sporcular, burada yapılacak kademe yarışında sıralamaya alınmayacak.',
      ],
    ],
  },
  'otomobil-sporlari': {
    kind: 'individual',
    season: 'summer',
    disciplines: ['Ralli', 'Karting', 'Tırmanma', 'Otokros'],
    ageGroups: ['Gençler', 'Büyükler'],
    cities: ['Bursa', 'Körfez', 'Marmaris', 'Eskişehir', 'İzmir'],
    venue: 'Yarış Pisti',
    rules: [
      'Özel etaplar trafiğe kapalı yollarda koşulur ve öncü araçlarla denetlenir.',
      'Rallide sıralama, özel etap süreleri ile zaman cezalarının toplamına göre yapılır.',
      'Yanmaz tulum, kask ve boyun desteği zorunludur.',
    ],
    stories: [
      [
        'Kartingden ralliye: altı genç sürücüye tam sezon desteği',
        'Simülatör ve toprak zemin elemelerini geçen sürücülerin araç, lastik ve servis giderleri karşılanacak. Programa 412 aday başvurmuştu.',
      ],
    ],
  },
  'dans-sporlari': {
    kind: 'individual',
    disciplines: ['Latin Dansları', 'Standart Danslar', 'Breaking', 'Salsa'],
    ageGroups: ['Yıldızlar', 'Gençler', 'Yetişkinler'],
    cities: ['İstanbul', 'Ankara', 'İzmir', 'Antalya', 'Eskişehir'],
    venue: 'Gösteri Merkezi',
    rules: [
      'Dans pisti ahşap kaplı, düz ve kaymaz olmalıdır.',
      'Çiftler teknik, müzikle uyum, eşle uyum ve koreografi bakımından değerlendirilir.',
      'Kostümler, yaş grubunun kıyafet esaslarına uygun olmalıdır.',
    ],
    stories: [
      [
        'Breaking finali vapur iskelesinde yapıldı',
        'Karşıyaka’da kurulan sahnede 64 dansçı bire bir eşleşti. Üç turluk finalleri kadınlarda {woman}, erkeklerde {man} kazandı.',
      ],
    ],
  },
};

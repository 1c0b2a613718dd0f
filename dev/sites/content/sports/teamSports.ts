import type { Sport } from './Sport';

export const TEAM_SPORTS: Record<string, Sport> = {
  basketbol: {
    kind: 'team',
    disciplines: ['Basketbol', '3x3'],
    ageGroups: ['U14 Kızlar', 'U16 Erkekler', 'U18 Kızlar', 'U18 Erkekler'],
    cities: ['İstanbul', 'Ankara', 'Bursa', 'Mersin', 'Kayseri', 'Çanakkale'],
    venue: 'Basketbol Salonu',
    rules: [
      'Oyun sahası 28 metre uzunluğunda ve 15 metre genişliğindedir. Çember yerden 3,05 metre yüksekliktedir.',
      'Maç onar dakikalık dört periyottan oluşur. Topu kontrol eden takım 24 saniye içinde şut kullanmak zorundadır.',
      'Erkek maçlarında 7, kadın maçlarında 6 numara top kullanılır.',
    ],
    stories: [
      [
        'Altyapı liglerinde her oyuncuya en az bir periyot',
        'U14 maçlarında kadroya yazılan her oyuncu ilk üç periyodun en az birinde sahada olacak. Uygulama {startDay:loc} oynanacak karşılaşmalarla başlıyor.',
      ],
      [
        '3x3 Türkiye Turu’na üç yeni durak',
        'Sokak basketbolu turuna bu sezon Mardin, Ordu ve Edirne de eklendi. Dört kişilik takımlar kayıtlarını {deadline} tarihine kadar yaptırabilecek.',
      ],
    ],
  },
  'buz-hokeyi': {
    kind: 'team',
    season: 'winter',
    disciplines: ['Buz Hokeyi'],
    ageGroups: ['U15', 'U18', 'U20', 'Kadınlar'],
    cities: ['Erzurum', 'Ankara', 'İstanbul', 'İzmir'],
    venue: 'Buz Sporları Salonu',
    rules: [
      'Pist 60 metre uzunluğunda, 26 ila 30 metre genişliğindedir ve iki mavi çizgiyle üç bölgeye ayrılır.',
      'Maç yirmişer dakikalık üç periyottan oluşur. Küçük ceza alan oyuncu iki dakika ceza kulübesinde bekler.',
      'Bütün oyuncular kask, eldiven ve boyun koruyucu kullanır.',
    ],
    stories: [
      [
        'Boyun koruyucusu olmayan oyuncu buza çıkamayacak',
        'Kesilmeye dayanıklı boyun koruyucu, {startDay:abl} itibaren ısınma dâhil bütün lig maçlarında zorunlu olacak. Altyapı takımlarının koruyucularını federasyon karşılayacak.',
      ],
    ],
  },
  curling: {
    kind: 'team',
    season: 'winter',
    disciplines: ['Curling', 'Karışık Çiftler'],
    ageGroups: ['Gençler', 'Büyükler'],
    cities: ['Erzurum', 'Samsun', 'Kars', 'Ankara'],
    venue: 'Curling Salonu',
    rules: [
      'Pistin iki ucunda, iç içe dairelerden oluşan ve ev adı verilen birer hedef bulunur.',
      'Her bölümde, merkeze rakibin en iyi taşından daha yakın duran her taş bir sayı kazandırır.',
      'Taşın ağırlığı sapıyla birlikte 19,96 kilogramı geçemez.',
    ],
    stories: [
      [
        'Son taşta gelen galibiyet: Türkiye 7-6 Letonya',
        'Karışık çiftler milli takımımız, uzatma bölümüne giden hazırlık maçını {woman:gen} son taşıyla kazandı. İkili, turnuvayı dört galibiyet ve bir yenilgiyle tamamladı.',
      ],
    ],
  },
  futbol: {
    kind: 'team',
    disciplines: ['Futbol', 'Futsal'],
    ageGroups: ['U15', 'U17', 'U19', 'Kadınlar'],
    cities: ['İstanbul', 'Antalya', 'Konya', 'Trabzon', 'Eskişehir', 'Gaziantep'],
    venue: 'Futbol Tesisleri',
    rules: [
      'Oyun alanı dikdörtgendir. Kale direkleri arasındaki mesafe 7,32 metre, üst direğin yüksekliği 2,44 metredir.',
      'Maç kırk beşer dakikalık iki devreden oluşur. Topun tamamı direkler arasından kale çizgisini geçtiğinde gol olur.',
      'Oyuncular forma, şort, tozluk, tekmelik ve ayakkabı giyer; takı takamaz.',
    ],
    stories: [
      [
        'Amatör liglerde ara transfer dönemi açıldı',
        'Kulüpler bu dönemde kadrolarına en fazla beş futbolcu katabilecek. Evrakın {deadline} tarihine kadar il temsilciliklerine teslim edilmesi gerekiyor.',
      ],
    ],
  },
  hentbol: {
    kind: 'team',
    disciplines: ['Hentbol'],
    ageGroups: ['Küçük Kızlar', 'Yıldız Erkekler', 'Genç Kızlar', 'Genç Erkekler'],
    cities: ['Ankara', 'Kastamonu', 'Bursa', 'Rize', 'Eskişehir'],
    venue: 'Hentbol Salonu',
    rules: [
      'Oyun sahası 40 metre uzunluğunda ve 20 metre genişliğindedir. Kale sahasına yalnızca kaleci girebilir.',
      'Maç otuzar dakikalık iki devreden oluşur. Oyuncu topla en fazla üç adım atabilir.',
      'Erkek maçlarında 3, kadın maçlarında 2 numara top kullanılır.',
    ],
    stories: [
      [
        'Kaleci okulu ilk mezunlarını verdi',
        'Altı hafta süren programı 14 ilden gelen 22 genç kaleci tamamladı. Yedi metre atışlarında en yüksek kurtarış oranına ulaşan dört isim yıldız milli takım kampına çağrıldı.',
      ],
    ],
  },
  hokey: {
    kind: 'team',
    disciplines: ['Salon Hokeyi', 'Açık Alan'],
    ageGroups: ['U16 Kızlar', 'U16 Erkekler', 'Kadınlar', 'Erkekler'],
    cities: ['Gaziantep', 'Alanya', 'Osmaniye', 'Konya', 'Bolu'],
    venue: 'Hokey Tesisleri',
    rules: [
      'Saha 91,40 metre uzunluğunda ve 55 metre genişliğindedir.',
      'Maç on beşer dakikalık dört çeyrekten oluşur. Golün sayılması için hücum oyuncusu topa daire içinde dokunmuş olmalıdır.',
      'Topla, sopanın yuvarlak olan arka yüzüyle oynanamaz.',
    ],
    stories: [
      [
        'Alanya’daki sahanın zemini yenilendi',
        'Su bazlı sentetik zemin ve yeni aydınlatma direkleri teslim alındı. Saha, {startDay:abl} itibaren kulüplerin akşam antrenmanlarına da açık olacak.',
      ],
    ],
  },
  ragbi: {
    kind: 'team',
    disciplines: ['7’li Ragbi', '15’li Ragbi', 'Bayrak Futbolu'],
    ageGroups: ['U18', 'Kadınlar', 'Erkekler'],
    cities: ['Ankara', 'Samsun', 'İstanbul', 'Edirne', 'Konya'],
    venue: 'Ragbi Sahası',
    rules: [
      'Oyun alanı en çok 100 metre uzunluğunda ve 70 metre genişliğindedir.',
      'Topu rakip sayı alanında yere koymak beş, ardından yapılan başarılı vuruş iki puan değerindedir. Elle ileriye pas verilemez.',
      'Top ovaldir. Oyuncuların dişlik kullanması zorunludur.',
    ],
    stories: [
      [
        'Baş darbesi alan oyuncuya 12 gün dinlenme şartı',
        'Sağlık Kurulunun yeni protokolüne göre sarsıntı şüphesiyle oyundan alınan sporcu, kademeli dönüş programını tamamlamadan kadroya yazılamayacak.',
      ],
    ],
  },
  sutopu: {
    kind: 'team',
    disciplines: ['Sutopu'],
    ageGroups: ['U13', 'U15 Kızlar', 'U17 Erkekler', 'U19 Erkekler'],
    cities: ['İstanbul', 'İzmir', 'Ankara', 'Adana', 'Bursa'],
    venue: 'Olimpik Yüzme Havuzu',
    rules: [
      'Oyun alanında su derinliği hiçbir noktada 1,80 metreden az olamaz.',
      'Maç sekizer dakikalık dört periyottan oluşur. Üçüncü kişisel faulünü alan oyuncu maça devam edemez.',
      'Takımlar kulak koruyuculu ve numaralı bone takar; kaleci bonesi kırmızıdır.',
    ],
    stories: [
      [
        'Genç kızlarımız Sırbistan’ı penaltılarla geçti',
        'Normal süresi 11-11 biten hazırlık maçında kalecimiz {woman} iki penaltı kurtardı. İki takım ortak kampın son gününde bir kez daha karşılaşacak.',
      ],
    ],
  },
  voleybol: {
    kind: 'team',
    disciplines: ['Voleybol'],
    ageGroups: ['Midi Kızlar', 'Küçük Erkekler', 'Yıldız Kızlar', 'Genç Erkekler'],
    cities: ['Ankara', 'İzmir', 'Alanya', 'Bursa', 'İstanbul', 'Aydın'],
    venue: 'Voleybol Salonu',
    rules: [
      'Oyun alanı 18 x 9 metredir. File yüksekliği erkeklerde 2,43 metre, kadınlarda 2,24 metredir.',
      'En az iki sayı farkla 25 sayıya ulaşan takım seti, üç set alan takım maçı kazanır. Beşinci set 15 sayı üzerinden oynanır.',
      'Libero, takım arkadaşlarından açıkça ayırt edilen renkte forma giyer.',
    ],
    stories: [
      [
        'Kupa finalinin biletleri satışa çıktı',
        'Dörtlü final {dates} tarihlerinde Ankara’da oynanacak. Lisanslı altyapı sporcuları yarı final maçlarını ücretsiz izleyebilecek.',
      ],
    ],
  },
};

import type { Sport } from './Sport';

export const ATHLETIC_SPORTS: Record<string, Sport> = {
  atletizm: {
    kind: 'individual',
    disciplines: ['Atletizm', 'Kros', 'Yürüyüş', 'Atmalar'],
    ageGroups: ['U16', 'U18', 'U20', 'Büyükler'],
    cities: ['Bursa', 'İzmir', 'Mersin', 'İstanbul', 'Eskişehir', 'Trabzon'],
    venue: 'Atletizm Pisti',
    rules: [
      'Standart pistin uzunluğu 400 metre, kulvar genişliği 1,22 metredir.',
      'Sıralama, gövdenin bitiş çizgisine ulaştığı ana göre yapılır. Hatalı çıkış yapan atlet diskalifiye edilir.',
      'Ayakkabıların taban kalınlığı ve çivi boyu çağrı odasında denetlenir.',
    ],
    stories: [
      [
        'Üç adım atlamada 16,92’lik sezon açılışı',
        '{man}, beşinci hakkında yaptığı atlayışla kişisel rekorunu 21 santimetre geliştirdi. Bu derece, Avrupa’da yaş grubunun bu sezonki en iyisi.',
      ],
      [
        'Yol yarışlarında parkur ölçüm belgesi aranacak',
        'Ölçümü yapılmamış parkurlarda koşulan dereceler ulusal sıralamaya işlenmeyecek. Organizatörlerin yarıştan en az 45 gün önce ölçüm istemesi gerekiyor.',
      ],
    ],
  },
  bisiklet: {
    kind: 'individual',
    season: 'summer',
    disciplines: ['Yol Bisikleti', 'Dağ Bisikleti', 'Pist Bisikleti'],
    ageGroups: ['Yıldızlar', 'Gençler', 'U23', 'Elit'],
    cities: ['Konya', 'Sakarya', 'Alanya', 'Nevşehir', 'Çanakkale'],
    venue: 'Bisiklet Tesisleri',
    rules: [
      'Yol yarışı parkuru trafiğe kapatılır; son kilometre kırmızı flamayla gösterilir.',
      'Etaplı yarışlarda genel klasman, etap sürelerinin toplamıyla belirlenir.',
      'Bisikletin ağırlığı 6,8 kilogramdan az olamaz. Kask zorunludur.',
    ],
    stories: [
      [
        'Takım takipte dört dakikanın altına ilk kez inildi',
        'Pist milli takımımız Konya’da dört kilometreyi 3.59,412’de tamamladı. Dörtlünün yaş ortalaması yalnızca 21.',
      ],
    ],
  },
  cimnastik: {
    kind: 'individual',
    disciplines: ['Artistik Cimnastik', 'Ritmik Cimnastik', 'Trampolin'],
    ageGroups: ['Minikler', 'Küçükler', 'Gençler', 'Büyükler'],
    cities: ['İzmir', 'Mersin', 'Bolu', 'Ankara', 'İstanbul'],
    venue: 'Cimnastik Salonu',
    rules: [
      'Yer hareketleri 12 x 12 metrelik esnek zeminde yapılır.',
      'Sonuç puanı, zorluk ve uygulama puanlarının toplamından cezalar düşülerek bulunur.',
      'Aletlerin yüksekliği ve minderler ısınmadan önce ölçülür.',
    ],
    stories: [
      [
        'Halka aletinde kusursuz iniş, 14.700 puan',
        '{man}, Bakü’deki finalde günün en yüksek uygulama puanını alarak gümüş madalya kazandı. Ritmik grup takımımız ise beş kurdele serisinde dördüncü oldu.',
      ],
    ],
  },
  halter: {
    kind: 'individual',
    disciplines: ['Halter'],
    ageGroups: ['U15', 'U17', 'Gençler', 'Büyükler'],
    cities: ['Ankara', 'Konya', 'Nevşehir', 'Çorum', 'Denizli'],
    venue: 'Halter Salonu',
    rules: [
      'Kaldırışlar, bir kenarı 4 metre olan podyumda yapılır.',
      'Koparma ve silkmede üçer hak verilir; her ikisindeki en iyi kaldırışın toplamı sıralamayı belirler.',
      'Bar ağırlığı erkeklerde 20, kadınlarda 15 kilogramdır.',
    ],
    stories: [
      [
        'Silkmede son hak, üç madalya getirdi',
        '{woman} koparmayı üçüncü sırada bitirdi, ardından silkmede 121 kiloyu kaldırarak hem bu dalda hem toplamda altın madalyaya uzandı.',
      ],
    ],
  },
  'modern-pentatlon': {
    kind: 'individual',
    disciplines: ['Pentatlon', 'Laser Run', 'Biathle'],
    ageGroups: ['U13', 'U15', 'U17', 'U19'],
    cities: ['Ankara', 'Antalya', 'Bursa', 'Eskişehir'],
    venue: 'Spor Kompleksi',
    rules: [
      'Yarışma eskrim, engel parkuru, yüzme ve lazer koşusu alanlarında yapılır.',
      'Lazer koşusuna puan farklarına göre sırayla çıkılır; bitişe ilk ulaşan kazanır.',
      'Lazer tabancaları yarışmadan önce denetlenir ve işaretlenir.',
    ],
    stories: [
      [
        'Engel parkuru hafta sonları kulüplere açılıyor',
        'Ankara’daki sekiz engelli parkurda cumartesi ve pazar günleri 90 dakikalık seanslar ayrılabilecek. Her seansa en fazla 12 sporcu alınacak.',
      ],
    ],
  },
  'vucut-gelistirme-fitness': {
    kind: 'individual',
    disciplines: ['Vücut Geliştirme', 'Fitness', 'Bilek Güreşi'],
    ageGroups: ['Gençler', 'Büyükler', 'Masterlar'],
    cities: ['Antalya', 'İstanbul', 'Ankara', 'Kayseri'],
    venue: 'Kongre Merkezi',
    rules: [
      'Yarışma, eşit biçimde aydınlatılmış ve arka fonu düz olan bir sahnede yapılır.',
      'Sporcular zorunlu pozlarda kas gelişimi, simetri ve sunum bakımından sıralanır.',
      'Yarışmacı numarası mayonun sol tarafına takılır.',
    ],
    stories: [
      [
        'Bilek güreşinde iki kolda iki altın',
        'Kayserili {woman}, Bratislava’da 60 kiloda hem sağ hem sol kolda yenilgi almadan birinci oldu. Sağ kol finali yalnızca dört saniye sürdü.',
      ],
    ],
  },
  'universite-sporlari': {
    kind: 'individual',
    disciplines: ['Atletizm', 'Yüzme', 'Masa Tenisi', 'Badminton', 'Judo'],
    ageGroups: ['Kadınlar', 'Erkekler'],
    cities: ['Eskişehir', 'Ankara', 'Erzurum', 'Antalya', 'Isparta'],
    venue: 'Kampüs Spor Merkezi',
    rules: [
      'Müsabakalar, ilgili branşın ölçülerine uygun üniversite tesislerinde yapılır.',
      'Üniversite sıralaması, ilk sekize giren sporcuların puanları toplanarak belirlenir.',
      'Sporcular üniversitelerinin adını taşıyan forma giyer ve öğrenci belgesi ibraz eder.',
    ],
    stories: [
      [
        'Sınavı müsabakayla çakışan öğrencilere mazeret yazısı',
        'Kafile listesinde yer alan öğrenciler, fakültelerine sunacakları katılım yazısını artık sporcu hesaplarından indirebilecek.',
      ],
    ],
  },
  'bedensel-engelliler': {
    kind: 'individual',
    disciplines: ['Para Atletizm', 'Para Yüzme', 'Boccia', 'Para Okçuluk'],
    ageGroups: ['Gençler', 'Büyükler'],
    cities: ['Ankara', 'Aksaray', 'Konya', 'Bursa', 'Gaziantep'],
    venue: 'Engelsiz Spor Merkezi',
    rules: [
      'Yarışma ve ısınma alanları tekerlekli sandalyeyle erişilebilir olmalıdır.',
      'Sporcular, sınıflandırma kurulunun belirlediği spor sınıfında yarışır.',
      'Sandalye, protez ve yardımcı araçlar yarışmadan önce denetlenir.',
    ],
    stories: [
      [
        'Sınıflandırma randevuları açıldı',
        'İlk kez yarışacak para yüzücüler {dates} tarihlerinde {city:loc} değerlendirilecek. Tıbbi tanı formunun {deadline} tarihine kadar gönderilmesi gerekiyor.',
      ],
    ],
  },
  'gorme-engelliler': {
    kind: 'individual',
    disciplines: ['Para Judo', 'Para Atletizm', 'Para Yüzme', 'Satranç'],
    ageGroups: ['Gençler', 'Büyükler'],
    cities: ['Ankara', 'Çankırı', 'Kahramanmaraş', 'Denizli'],
    venue: 'Engelsiz Spor Merkezi',
    rules: [
      'Golbol sahası 18 x 9 metredir; çizgiler elle hissedilecek biçimde kabartılır.',
      'Golbol maçı on ikişer dakikalık iki devredir. Oyun sürerken salonda sessizlik sağlanır.',
      'Golbolda zilli top ve ışık geçirmeyen göz maskesi kullanılır.',
    ],
    stories: [
      [
        'Kılavuz koşucu olmak ister misiniz?',
        'Görme engelli atletlerle haftada iki gün çalışacak gönüllüler aranıyor. On kilometreyi 45 dakikanın altında koşanlar {deadline} tarihine kadar başvurabilir.',
      ],
    ],
  },
  'isitme-engelliler': {
    kind: 'individual',
    disciplines: ['Güreş', 'Atletizm', 'Karate', 'Bowling'],
    ageGroups: ['Gençler', 'Büyükler'],
    cities: ['Samsun', 'Ankara', 'Sivas', 'Kayseri'],
    venue: 'Merkez Spor Salonu',
    rules: [
      'Yarışma alanında sesli işaretlerin yerine ışık ve bayrak kullanılır.',
      'Sonuçlar, ilgili branşın uluslararası puanlama esaslarına göre belirlenir.',
      'Isınma ve yarışma sırasında işitme cihazı kullanılamaz.',
    ],
    stories: [
      [
        'İşaret dilinde spor sözlüğü yayında',
        'On iki branştan 640 terim, milli sporcuların anlatımıyla videoya alındı. Sözlük kulüplerin ve beden eğitimi öğretmenlerinin kullanımına açık.',
      ],
    ],
  },
  'ozel-sporcular': {
    kind: 'individual',
    disciplines: ['Atletizm', 'Yüzme', 'Masa Tenisi', 'Cimnastik'],
    ageGroups: ['Gençler', 'Büyükler'],
    cities: ['Antalya', 'Çanakkale', 'Mersin', 'Aydın'],
    venue: 'Engelsiz Spor Merkezi',
    rules: [
      'Yarışma alanının yanında sporcular için sessiz bir dinlenme bölümü ayrılır.',
      'Sporcular kendi sınıflarında ve yaş gruplarında ayrı ayrı sıralanır.',
      'Refakatçiler alana yalnızca görev kartıyla girebilir.',
    ],
    stories: [
      [
        'İlk kulaçtan ilk madalyaya',
        'Üç yıl önce uyum derslerinde suyla tanışan {man}, 50 metre serbestte birinci oldu. Madalyasını, her antrenmanda yanında olan annesi taktı.',
      ],
    ],
  },
};

import { COMBAT_AGE_GROUPS, NAMED_AGE_GROUPS, type Sport } from './Sport';

export const COMBAT_SPORTS: Record<string, Sport> = {
  boks: {
    kind: 'individual',
    disciplines: ['Boks'],
    ageGroups: ['Yıldız Erkekler', 'Genç Kadınlar', 'U23', 'Büyük Erkekler'],
    cities: ['Trabzon', 'Ordu', 'Sakarya', 'Erzurum', 'Kastamonu'],
    venue: 'Merkez Spor Salonu',
    rules: [
      'Ring kare biçimindedir; iplerin içinde kalan alanın bir kenarı 6,10 metredir.',
      'Büyüklerde maç üçer dakikalık üç raunttan oluşur. Raundu kazanan boksöre 10 puan verilir.',
      'Boksörler köşelerinin renginde eldiven giyer; dişlik ve bandaj zorunludur.',
    ],
    stories: [
      [
        '{woman} Sofya’da ringden altınla indi',
        'Milli boksörümüz 57 kilo finalinde Kazak rakibini 4-1 yendi. Turnuvaya sekiz sporcuyla katılan takımımız yurda bir altın ve üç bronz madalyayla dönüyor.',
      ],
    ],
  },
  eskrim: {
    kind: 'individual',
    disciplines: ['Epe', 'Flöre', 'Kılıç'],
    ageGroups: ['U14', 'Yıldızlar', 'Gençler', 'Büyükler'],
    cities: ['Ankara', 'İstanbul', 'Konya', 'Antalya', 'Eskişehir'],
    venue: 'Eskrim Salonu',
    rules: [
      'Pist 14 metre uzunluğunda, 1,5 ila 2 metre genişliğindedir.',
      'Grup maçları 5, doğrudan eleme maçları 15 tuş üzerinden yapılır.',
      'Maske, elbise ve silahlar yarışmadan önce malzeme kontrolünden geçer.',
    ],
    stories: [
      [
        'Kılıç takımından 45-44’lük geri dönüş',
        'Genç erkek kılıç takımımız, son bölüme altı tuş geride girdiği üçüncülük maçında Romanya’yı yenerek Budapeşte’de kürsüye çıktı.',
      ],
    ],
  },
  gures: {
    kind: 'individual',
    disciplines: ['Serbest Güreş', 'Grekoromen', 'Kadınlar Güreş'],
    ageGroups: ['U15', 'U17', 'U20', 'U23'],
    cities: ['Ankara', 'Konya', 'Çorum', 'Kahramanmaraş', 'Tokat', 'Sivas'],
    venue: 'Güreş Eğitim Merkezi',
    rules: [
      'Müsabaka, çapı 9 metre olan ve koruma alanıyla çevrili minderde yapılır.',
      'Müsabaka üçer dakikalık iki devredir. Serbest stilde 10, grekoromende 8 puanlık fark teknik üstünlük sayılır.',
      'Güreşçiler kırmızı veya mavi mayo ile bileği saran güreş ayakkabısı giyer.',
    ],
    stories: [
      [
        'Grekoromenciler Zagreb’den beş madalyayla dönüyor',
        'Sıralama turnuvasının son gününde {man}, 77 kilo finalini teknik üstünlükle kazandı. Milli takımımız genel sıralamayı ikinci bitirdi.',
      ],
      [
        'Seçmelerde iki kilo tolerans uygulanmayacak',
        'Milli takım seçmelerinde tartı, müsabaka sabahı 08.00 ile 08.30 arasında tam kiloda yapılacak. Tartıya kimlik kartı ve lisansla gelinmesi gerekiyor.',
      ],
    ],
  },
  'geleneksel-guresler': {
    kind: 'community',
    season: 'summer',
    disciplines: ['Yağlı Güreş', 'Karakucak', 'Aba Güreşi', 'Şalvar Güreşi'],
    ageGroups: ['Minikler', 'Gençler', 'Büyükler'],
    cities: ['Edirne', 'Antalya', 'Balıkesir', 'Hatay', 'Kahramanmaraş'],
    venue: 'Er Meydanı',
    rules: [
      'Güreşler, taş ve çukurlardan arındırılmış çim meydanda yapılır.',
      'Normal sürede yenişme olmazsa puanlama güreşine geçilir; ilk puanı alan pehlivan kazanır.',
      'Yağlı güreşte deri kispet giyilir ve yalnızca zeytinyağı kullanılır.',
    ],
    stories: [
      [
        'Kispet ustaları çırak yetiştirecek',
        'Biga’da açılan atölyede sekiz genç, deri seçiminden kasnak dikişine kadar kispet yapımını öğrenecek. İlk kispetler minik boy pehlivanlarına armağan edilecek.',
      ],
    ],
  },
  judo: {
    kind: 'individual',
    disciplines: ['Judo', 'Kata'],
    ageGroups: COMBAT_AGE_GROUPS,
    cities: ['Konya', 'İzmir', 'Trabzon', 'Sakarya', 'Manisa'],
    venue: 'Judo Salonu',
    rules: [
      'Müsabaka alanı en az 8 x 8 metredir ve güvenlik alanıyla çevrili tatamiden oluşur.',
      'Müsabaka dört dakika sürer. İppon müsabakayı bitirir; iki waza-ari bir ippon sayılır.',
      'Sporcular ölçü kontrolünden geçmiş beyaz veya mavi judogi giyer.',
    ],
    stories: [
      [
        'Dan sınavına girecek judokaların dikkatine',
        'Sınav {dates} tarihlerinde {city:loc} yapılacak ve adaylar nage-no-kata uygulamasına kendi eşleriyle çıkacak. Başvurular {deadline} tarihinde sona erecek.',
      ],
    ],
  },
  karate: {
    kind: 'individual',
    disciplines: ['Kumite', 'Kata'],
    ageGroups: COMBAT_AGE_GROUPS,
    cities: ['İstanbul', 'Sakarya', 'Bursa', 'Diyarbakır', 'Denizli'],
    venue: 'Merkez Spor Salonu',
    rules: [
      'Müsabaka alanı, bir kenarı 8 metre olan kare biçiminde tatamidir.',
      'Yuko bir, waza-ari iki, ippon üç puandır. Sekiz puan fark yapan sporcu müsabakayı kazanır.',
      'Kumitede eldiven, dişlik, gövde koruyucu ve ayak koruyucu zorunludur.',
    ],
    stories: [
      [
        'Kadın kata takımı Balkanlar’ın zirvesinde',
        'Finalde Anan katasını sergileyen üçlümüz, ev sahibi Karadağ’ı geride bıraktı. Takım iki yıldır aynı kadroyla çalışıyor.',
      ],
    ],
  },
  'kick-boks': {
    kind: 'individual',
    disciplines: ['Low Kick', 'Full Contact', 'Point Fighting', 'K1'],
    ageGroups: NAMED_AGE_GROUPS,
    cities: ['Antalya', 'Diyarbakır', 'Konya', 'Mersin', 'Elazığ'],
    venue: 'Merkez Spor Salonu',
    rules: [
      'Müsabakalar, branşına göre ringde veya tatamide yapılır.',
      'Ring branşlarında maç ikişer dakikalık üç raunttur; kurallara uygun her net vuruş puan alır.',
      'Kask, dişlik, eldiven ve kaval koruyucu kullanılması zorunludur.',
    ],
    stories: [
      [
        'Ring branşlarında elektronik skor dönemi',
        'Puanlar artık raunt sürerken salon ekranlarına yansıyacak. Sistem ilk kez {dates} tarihlerinde {city:loc} denenecek.',
      ],
    ],
  },
  muaythai: {
    kind: 'individual',
    disciplines: ['Muaythai', 'Wai Kru'],
    ageGroups: ['Yıldızlar', 'Gençler', 'U23', 'Büyükler'],
    cities: ['Antalya', 'Adana', 'Van', 'Nevşehir', 'Ankara'],
    venue: 'Merkez Spor Salonu',
    rules: [
      'Müsabaka, dört sıra iple çevrili kare ringde yapılır.',
      'Yumruk, tekme, diz ve dirsekle yapılan etkili vuruşlar eşit değerde puanlanır.',
      'Sporcular dirseklik, kaval koruyucu, dişlik ve 10 onsluk eldiven kullanır.',
    ],
    stories: [
      [
        'Vanlı kardeşler aynı gün milli formayı kazandı',
        'Köylerindeki okulun bodrumunda çalışmaya başlayan iki kardeş, seçmelerde 48 ve 54 kiloda birinci oldu. Kardeşler Bangkok’ta ülkemizi temsil edecek.',
      ],
    ],
  },
  taekwondo: {
    kind: 'individual',
    disciplines: ['Taekwondo', 'Poomsae'],
    ageGroups: COMBAT_AGE_GROUPS,
    cities: ['Ankara', 'Antalya', 'Konya', 'Sivas', 'Samsun'],
    venue: 'Merkez Spor Salonu',
    rules: [
      'Müsabaka alanı sekizgendir; karşılıklı kenarlar arasındaki mesafe 8 metredir.',
      'İkişer dakikalık üç raundun ikisini alan sporcu kazanır. Gövdeye tekme iki, başa tekme üç puandır.',
      'Elektronik yelek, kask ve sensörlü çorap maçtan önce denetlenir.',
    ],
    stories: [
      [
        'Kuşak belgeleri artık karekodlu',
        'Yeni dönemde kuşak sınavını geçen sporcuların belgeleri dijital olarak düzenlenecek. Eski belgeler geçerliliğini koruyor; yenileme için başvuru gerekmiyor.',
      ],
    ],
  },
  'wushu-kung-fu': {
    kind: 'individual',
    disciplines: ['Sanda', 'Taolu', 'Wing Chun'],
    ageGroups: NAMED_AGE_GROUPS,
    cities: ['Sakarya', 'Antalya', 'Yalova', 'Ankara', 'Bursa'],
    venue: 'Merkez Spor Salonu',
    rules: [
      'Sanda müsabakaları 8 x 8 metrelik platformda, taolu yarışmaları 14 x 8 metrelik halıda yapılır.',
      'Taoluda hareket kalitesi, genel performans ve zorluk toplam 10 puan üzerinden değerlendirilir.',
      'Kılıç, sopa ve mızrağın boyu sporcunun boyuna uygun olmalıdır.',
    ],
    stories: [
      [
        'Taijiquan’da 9,71 puanla gelen gümüş',
        '{woman}, Atina’daki açık turnuvada kariyerinin en yüksek puanını aldı. Sporcumuz birinciliği yalnızca 0,02 puanla kaçırdı.',
      ],
    ],
  },
};

import type { RegulationTemplate } from './RegulationTemplate';

export const ADMINISTRATIVE_REGULATIONS: RegulationTemplate[] = [
  {
    title: 'Milli Takımlar Talimatı',
    subject: 'milli takımların seçimine ve çalışmalarına',
    articles: {
      'Sporcu seçimi':
        'Kadrolar, sezon başında ilan edilen kriterlere göre Teknik Kurulun önerisi ve Yönetim Kurulunun onayıyla belirlenir.',
      'Davete uyma':
        'Milli takıma çağrılan sporcu, mazereti varsa bunu <üç|beş> gün içinde belgesiyle bildirir.',
      'Kamp düzeni':
        'Sporcular kamp programına uyar ve kamp müdürünün izni olmadan tesisten ayrılamaz.\nÖğrenci sporcular için günlük ders çalışma saati ayrılır.',
      Malzeme: 'Törenlerde ve müsabakalarda yalnızca Federasyonun verdiği milli takım kıyafetleri giyilir.',
    },
  },
  {
    title: 'Sağlık Kurulu Talimatı',
    subject: 'sporcu sağlığının korunmasına',
    articles: {
      'Kurulun oluşumu': 'Kurul, en az biri spor hekimi olan beş sağlık meslek mensubundan oluşur.',
      'Dönemsel muayene':
        'Milli takım sporcuları <yılda bir|altı ayda bir> kalp ve kas-iskelet sistemi muayenesinden geçer.',
      'Müsabakada sağlık hizmeti': 'Sağlık ekibi ve ambulans hazır bulunmadan müsabaka başlatılamaz.',
      'Spora dönüş':
        'Baş yaralanması geçiren sporcu, hekimin yazılı onayı olmadan antrenmana ve müsabakaya dönemez.',
    },
  },
  {
    title: 'Dopingle Mücadele Talimatı',
    subject: 'dopingin önlenmesine ve doping kontrollerine',
    articles: {
      'Sporcunun sorumluluğu':
        'Her sporcu, vücuduna yasaklı madde girmemesini sağlamakla kişisel olarak yükümlüdür.',
      Kontroller:
        'Sporculardan müsabaka içinde veya dışında, önceden haber verilmeksizin numune alınabilir.\nNumune vermekten kaçınmak kural ihlali sayılır.',
      'Tedavi amaçlı kullanım':
        'Yasaklı bir maddeyi tedavi için kullanması gereken sporcu, müsabakadan en az <yirmi bir|otuz> gün önce izin ister.',
      'Sonuçların iptali':
        'İhlali kesinleşen sporcunun ilgili müsabakadaki derecesi silinir; madalya ve ödülleri geri alınır.',
    },
  },
  {
    title: 'İl Temsilcileri Talimatı',
    subject: 'il temsilcilerinin atanmasına ve görevlerine',
    articles: {
      Atama:
        'İl temsilcisi, o ilde oturan ve branşta en az <üç|beş> yıl deneyimi bulunan kişiler arasından atanır. Görev fahridir.',
      Görevler:
        'Temsilci, ilin faaliyet programını hazırlar, yerel müsabakaları yürütür ve sonuçları Federasyona bildirir.',
      'Faaliyet raporu':
        'İldeki kulüp, sporcu ve tesis durumunu gösteren rapor her yıl aralık ayında gönderilir.',
      'Görevin sona ermesi':
        'Başka bir ile taşınan veya üst üste iki rapor vermeyen temsilcinin görevi sona erer.',
    },
  },
  {
    title: 'Kulüp Tescil Talimatı',
    subject: 'kulüplerin tesciline ve faaliyetlere katılımına',
    articles: {
      'Tescil şartları':
        'Kulübün en az bir vizeli antrenörü, <beş|sekiz> lisanslı sporcusu ve düzenli kullanabildiği bir çalışma alanı bulunmalıdır.',
      'Ad ve renkler':
        'Tescilli başka bir kulübün adı veya amblemiyle karıştırılabilecek ad ve amblemler kullanılamaz.',
      'Birleşme ve devir':
        'Kulüplerin birleşmesi veya branş devri, yalnızca iki sezon arasında ve Yönetim Kurulunun onayıyla yapılır.',
      'Tescilin düşmesi': 'Üst üste üç sezon hiçbir faaliyete katılmayan kulübün branş tescili düşer.',
    },
  },
  {
    title: 'Etik Kurulu Talimatı',
    subject: 'etik ilkelerin korunmasına',
    articles: {
      'Temel ilkeler':
        'Federasyon faaliyetlerine katılan herkes dürüstlük, tarafsızlık ve insan onuruna saygı ilkelerine uyar.',
      'Hediye yasağı':
        'Görevliler, kararlarını etkileyebilecek hediye veya ağırlamayı kabul edemez. Simgesel armağanlar bu yasağın dışındadır.',
      İnceleme:
        'Kurul, incelemesini başvurudan itibaren <üç|iki> ay içinde tamamlar ve raporunu Yönetim Kuruluna sunar.',
      Gizlilik: 'Bildirimde bulunan kişinin kimliği, kendi rızası olmadıkça açıklanmaz.',
    },
  },
  {
    title: 'Harcırah ve Ödemeler Talimatı',
    subject: 'görevlilere yapılacak yolluk ve gündelik ödemelerine',
    articles: {
      'Yol gideri':
        'Yol gideri, görevlinin oturduğu il ile görev yeri arasındaki olağan taşıt ücreti üzerinden ödenir.',
      Gündelik:
        'Görev süresince her gün için bir gündelik verilir. Mesafe <600|500> kilometreyi aşıyorsa bir gündelik eklenir.',
      Konaklama:
        'Konaklama Federasyonca sağlanmamışsa gider, fatura karşılığında ve ilan edilen üst sınıra kadar ödenir.',
      Avans: 'Alınan avans, görevin bitiminden itibaren on beş gün içinde belgeleriyle kapatılır.',
    },
  },
  {
    title: 'Sponsorluk ve Reklam Talimatı',
    subject: 'sponsorluk sözleşmelerine ve reklam uygulamalarına',
    articles: {
      Sözleşme:
        'Sponsorluk yazılı sözleşmeyle kurulur. Sözleşmede süre, bedel ve tarafların yükümlülükleri açıkça gösterilir.',
      'Kıyafet reklamları':
        'Müsabaka kıyafetinde en fazla <üç|dört> reklam bulunabilir. Reklamlar sporcunun numarasını ve adını örtemez.',
      'Yasak reklamlar':
        'Tütün ürünleri ile alkollü içkilerin reklamı alınamaz; siyasi veya ayrımcı ifadeler kullanılamaz.',
      'Yayın hakları': 'Resmî müsabakaların yayın hakları Federasyona aittir.',
    },
  },
  {
    title: 'Satın Alma ve İhale Talimatı',
    subject: 'mal ve hizmet alımlarına',
    articles: {
      İlkeler:
        'Alımlarda saydamlık, rekabet ve kaynakların verimli kullanılması esastır. Parasal sınırların altında kalmak için alımlar bölünemez.',
      'Alım usulleri':
        'Alımlar açık ihale, pazarlık veya doğrudan temin usulüyle yapılır. Pazarlıkta en az üç teklif alınır.',
      İlan: 'Açık ihale, ihale gününden en az <yedi|on> gün önce ilan edilir.',
      'Muayene ve kabul':
        'Teslim edilen mal, ihale komisyonunda görev almamış üç kişi tarafından incelenerek kabul edilir.',
    },
  },
  {
    title: 'Özel Spor Tesisleri Talimatı',
    subject: 'özel tesislere yeterlilik belgesi verilmesine',
    articles: {
      'Yeterlilik belgesi':
        'Branşta eğitim verecek özel tesisler, faaliyete başlamadan önce Federasyondan yeterlilik belgesi alır.',
      'Fiziki şartlar':
        'Tesiste kadınlar ve erkekler için ayrı soyunma odaları, ilk yardım dolabı ve işaretlenmiş acil çıkışlar bulunur.',
      'Antrenör çalıştırma': 'Her <yirmi beş|yirmi> sporcu için en az bir vizeli antrenör görevlendirilir.',
      Denetim:
        'Tesisler yılda en az bir kez denetlenir. Eksiklerini otuz gün içinde gidermeyen tesisin belgesi iptal edilir.',
    },
  },
  {
    title: 'Sporda Çocuk Koruma Yönergesi',
    subject: 'çocuk sporcuların korunmasına',
    articles: {
      'Çocuk koruma sorumlusu':
        'Her kulüp, çocukların ve velilerin doğrudan ulaşabileceği bir çocuk koruma sorumlusu belirler.',
      'Yolculuk ve konaklama':
        'Kafilede her <on|sekiz> çocuk için bir yetişkin bulunur. Kız sporcuların yer aldığı kafilelerde en az bir kadın görevli olur.',
      'Görüntü paylaşımı': 'Çocukların fotoğraf ve videoları, velinin yazılı izni olmadan yayımlanamaz.',
      'Bildirim yükümlülüğü': 'İhmal veya istismar şüphesi, gecikmeksizin yetkili makamlara bildirilir.',
    },
  },
  {
    title: 'Teknik Kurul Çalışma Usul ve Esasları',
    subject: 'Teknik Kurulun çalışmalarına',
    articles: {
      'Kurulun oluşumu':
        'Kurul, en az üçüncü kademe antrenörler ile eski milli sporcular arasından seçilen <beş|yedi> üyeden oluşur.',
      Görevler: 'Kurul; yaş gruplarını, katılım barajlarını ve milli takım seçme kriterlerini hazırlar.',
      Toplantılar: 'Kurul üç ayda bir toplanır. Toplantıya uzaktan katılan üyeler de oy kullanabilir.',
      'Sezon değerlendirmesi':
        'Hedeflerle sonuçları karşılaştıran rapor, sezonun bitiminden itibaren bir ay içinde Yönetim Kuruluna sunulur.',
    },
  },
  {
    title: 'Ödül Talimatı',
    subject: 'başarılı sporcu, antrenör ve kulüplerin ödüllendirilmesine',
    articles: {
      'Ödüle esas dereceler':
        'Resmî uluslararası şampiyonalarda ilk <üçe|beşe> giren sporcular ödüllendirilir.',
      'Antrenör payı':
        'Sporcuyu son bir yıl boyunca çalıştıran antrenöre, sporcuya verilen ödülün yarısı kadar ödül verilir.',
      'Kulüplere destek': 'Milli takıma sporcu veren kulüplere malzeme desteğinde öncelik tanınır.',
      'Ödülün geri alınması': 'Derecesi sonradan iptal edilenlere verilen ödüller geri alınır.',
    },
  },
];

import type { ItemTemplate } from './ItemTemplate';

export const FEDERATION_NEWS: ItemTemplate[] = [
  {
    title: 'Sporcu lisanslarında [e-Devlet dönemi|çevrim içi başvuru kolaylığı]',
    body: 'İlk lisans işlemleri için artık il müdürlüğüne gitmek gerekmiyor. On sekiz yaşından küçük sporcuların başvurusu, veli onayı verildikten sonra işleme alınacak.',
  },
  {
    title: 'Kulüplere malzeme desteği başvuruları [başladı|açıldı]',
    body: 'Altyapısında en az {squadSize} lisanslı sporcusu bulunan kulüpler destekten yararlanabilecek. Başvuru formu {deadline} tarihine kadar federasyona ulaştırılmalıdır.\nDaha önce destek almamış kulüplere öncelik verilecek.',
    attachment: 'applicationForm',
  },
  {
    title: 'İl temsilcileri {city:loc} [buluştu|bir araya geldi]',
    body: '{provinceCount} ilin temsilcisi tesis ihtiyaçlarını ve okul sporlarıyla iş birliğini görüştü. Yol giderlerini azaltmak için bölge gruplarının yeniden belirlenmesi kararlaştırıldı.',
  },
  {
    title: 'Mali Genel Kurul [çağrısı|ilanı]',
    body: 'Mali Genel Kurul {startDay:loc} saat 10.00’da Ankara’da toplanacaktır. Çoğunluk sağlanamazsa toplantı ertesi gün aynı yer ve saatte yapılacaktır.\nFaaliyet raporu ile bütçe tasarısı federasyon merkezinde delegelerin incelemesine açılmıştır.',
  },
  {
    title: '{city:loc} yetenek taramasına {athleteCount} çocuk katıldı',
    body: 'Sekiz ile on bir yaş arasındaki çocuklar denge, sürat ve koordinasyon testlerinden geçti. Seçilen {squadSize} çocuk, evlerine en yakın kulüpte ücretsiz çalışmaya başlayacak.',
  },
  {
    title: 'İlaç kullanan sporculara yasaklılar listesi uyarısı',
    body: 'Bazı soğuk algınlığı ilaçları ve takviyeler yasaklı madde içerebiliyor. Tedavisi süren sporcuların {city:loc} yapılacak müsabakalardan önce Sağlık Kuruluna danışması gerekiyor.',
    sportKinds: ['individual', 'team'],
  },
  {
    title: '{city} {venue} yeniden açıldı',
    body: '[Dört|Beş|Yedi] ay süren bakımda soyunma odaları ve aydınlatma yenilendi, girişlere rampa eklendi. Kulüpler çalışma saatleri için il temsilciliğiyle görüşebilir.',
  },
  {
    title: '[Camiamızın acı kaybı|Başsağlığı]: {man}',
    body: '{city:loc} uzun yıllar kulüp yöneticiliği yapan {man:gen} vefatını üzüntüyle öğrendik. Ailesine, sevenlerine ve camiamıza başsağlığı dileriz.',
  },
  {
    title: 'Milli sporcu bursu için belge teslimi',
    body: 'Üniversite bursundan yararlanmak isteyen sporcular, derece belgeleriyle öğrenci belgelerini en geç {deadline} tarihine kadar teslim etmelidir. Eksik dosyalar değerlendirmeye alınmayacak.',
    sportKinds: ['individual', 'team'],
  },
  {
    title: 'Lisanslı kadın sporcu sayısı yüzde {squadSize} arttı',
    body: 'Son bir yılın verilerine göre en hızlı artış {city} ve {otherCity:loc} görüldü. Yeni lisansların yarısından fazlası 14 yaşın altındaki sporculara ait.',
  },
  {
    title: 'Kayıt sistemi {startDay:loc} bakıma alınacak',
    body: 'Kulüp ve sporcu işlemleri saat 22.00’den ertesi sabah 06.00’ya kadar yapılamayacak. Taslak olarak kaydedilen kafile listeleri silinmeyecek.',
  },
  {
    title: '{city:loc} görev alacak gönüllüler aranıyor',
    body: 'Karşılama, akreditasyon ve ödül töreni ekiplerinde çalışacak {clubCount} gönüllü seçilecek. On sekiz yaşını dolduranlar {deadline} tarihine kadar başvurabilir.',
  },
  {
    title: 'Üniversiteyle performans ölçümü protokolü imzalandı',
    body: 'Sporcularımızın kuvvet ve dayanıklılık testleri yılda [iki|üç] kez {city:loc}, spor bilimleri fakültesinin laboratuvarında yapılacak. Sonuçlar yalnızca sporcuyla ve kulübüyle paylaşılacak.',
    sportKinds: ['individual', 'team'],
  },
  {
    title: 'Velilere yönelik güvenli spor rehberi hazır',
    body: 'Rehber; deplasman yolculuklarında, konaklamada ve fotoğraf paylaşımında dikkat edilecek noktaları anlatıyor. Basılı kopyalar ilk olarak {provinceCount} ildeki kulüplere gönderildi.',
  },
  {
    title: 'Harcırah ödemeleri hesaplara yatırıldı',
    body: '{city} ve {otherCity:loc} yapılan faaliyetlerin yolluk ödemeleri tamamlandı. Ödemesi görünmeyen kafile sorumluları muhasebe birimiyle görüşebilir.',
  },
  {
    title: 'Ev sahipliği yapmak isteyen illere çağrı',
    body: 'Gelecek sezonun organizasyonlarına talip olan iller, tesis ve konaklama bilgilerini içeren dosyayı federasyona gönderebilir. Son başvuru tarihi: {deadline}.',
    attachment: 'applicationForm',
  },
  {
    title: 'Sporcularımız {city:loc} öğrencilerle buluştu',
    body: '{woman} ve {man}, ziyaret ettikleri ortaokulda spora nasıl başladıklarını anlattı. Söyleşinin ardından okula spor malzemesi armağan edildi.',
  },
  {
    title: 'Federasyon adına para isteyen mesajlara dikkat',
    body: '{city} ve çevresindeki bazı kulüplere kayıt ücreti bahanesiyle sahte mesajlar gönderildiği öğrenildi. Federasyonumuz hiçbir ödemeyi kişisel hesaplar üzerinden almaz.',
  },
];

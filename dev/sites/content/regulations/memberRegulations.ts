import type { RegulationTemplate } from './RegulationTemplate';

export const REFEREE_REGULATION_TITLE = 'Hakem ve Gözlemci Talimatı';
export const LICENCE_REGULATION_TITLE = 'Sporcu Lisans, Vize ve Transfer Talimatı';
export const COACH_REGULATION_TITLE = 'Antrenör Eğitim Talimatı';

/** Every site publishes these as plain PDF files. */
export const MEMBER_REGULATIONS: RegulationTemplate[] = [
  {
    title: REFEREE_REGULATION_TITLE,
    subject: 'hakem ve gözlemcilerin yetiştirilmesine, görevlendirilmesine ve terfilerine',
    articles: {
      'Merkez Hakem Kurulu':
        'Kurul, faal hakemliği bırakmış ulusal veya uluslararası hakemler arasından seçilen bir başkan ve altı üyeden oluşur.\nKurul ayda en az bir kez toplanır ve kararlarını oy çokluğuyla alır.',
      'Kurulun görevleri':
        'Kurulun görevleri şunlardır:\na) Kurs, seminer ve sınavları planlamak,\nb) Müsabakalara hakem ve gözlemci atamak,\nc) Kural değişikliklerini izlemek ve hakemlere duyurmak.',
      'İl hakem kurulları':
        'En az on faal hakemi bulunan illerde üç kişilik il hakem kurulu oluşturulur. Yerel müsabakaların atamalarını bu kurul yapar.',
      'Hakemlik dereceleri':
        'Hakemler; aday hakem, il hakemi, ulusal hakem ve uluslararası hakem olmak üzere dört dereceye ayrılır.',
      'Aday hakemlik':
        'Kursa katılacakların 18 yaşını doldurmuş ve <30|35> yaşından gün almamış olması gerekir.',
      'İl hakemliği':
        'Bir sezonda en az on müsabakada görev alan ve gözlemci raporları olumlu olan aday hakemler il hakemliğine yükseltilir.',
      'Ulusal hakemlik':
        'İl hakemi olarak üç yıl görev yapanlar terfi sınavına girebilir.\nYazılı ve uygulamalı sınavların her birinden yüz üzerinden en az seksen puan almak gerekir.',
      Görevlendirme:
        'Atamalar müsabakadan en az üç gün önce duyurulur. Mazeretsiz olarak iki kez göreve gelmeyen hakeme o sezon başka görev verilmez.',
      Gözlemciler:
        'Gözlemci, hakemlerin yönetimini değerlendirir ve raporunu müsabakayı izleyen 48 saat içinde Kurula iletir.',
      Vize: 'Üst üste <üç|iki> yıl vize yaptırmayan hakemin lisansı <askıya alınır|iptal edilir>.',
    },
  },
  {
    title: LICENCE_REGULATION_TITLE,
    subject: 'sporcuların lisans, vize ve transfer işlemlerine',
    articles: {
      'Lisans zorunluluğu':
        'Geçerli lisansı bulunmayan sporcu resmî müsabakalara katılamaz. Lisans, ferdî olarak veya bir kulüp adına düzenlenir.',
      'İstenen belgeler':
        'İlk lisans için şu belgeler istenir:\na) Kimlik kartı örneği,\nb) Sağlık beyanı veya sağlık raporu,\nc) On sekiz yaşından küçükler için veli izin belgesi.',
      'Lisansın vizesi':
        'Lisanslar her sezon vize edilir. Vize işlemi, sporcunun katılacağı ilk müsabakanın kayıt süresi dolmadan tamamlanır.',
      'Transfer dönemleri':
        'Transferler, Yönetim Kurulunun ilan ettiği ana ve ara transfer dönemlerinde yapılır.\nBir sporcu aynı sezonda en fazla bir kez kulüp değiştirebilir.',
      'İlişiksiz belgesi':
        'Transfer için kulübün yazılı onayı aranır. Kulübü bir sezon boyunca hiçbir müsabakaya katılmayan sporcu serbest kalır.',
      'Yetiştirme bedeli':
        'Bir kulüpte aralıksız üç sezon lisanslı kalan sporcunun transferinde yeni kulüp, eski kulübe yetiştirme bedeli öder.',
      'Yabancı uyruklu sporcular':
        'Yabancı uyruklu sporculardan ayrıca ikamet izni ile ülke federasyonunun uygunluk yazısı istenir.',
    },
  },
  {
    title: COACH_REGULATION_TITLE,
    subject: 'antrenörlerin eğitimine, kademe yükseltmesine ve vize işlemlerine',
    articles: {
      'Antrenörlük kademeleri':
        'Antrenörlük; yardımcı antrenör, temel antrenör, kıdemli antrenör, başantrenör ve teknik direktör olmak üzere beş kademeden oluşur.',
      'Kursa katılma şartları':
        'Adayların en az lise mezunu olması, on sekiz yaşını doldurması ve görevini yapmasına engel bir sağlık sorununun bulunmaması gerekir.',
      'Eğitim programı':
        'Program, temel eğitim ile uygulama eğitiminden oluşur.\nDerslerin yüzde <onundan|on beşinden> fazlasına katılmayan kursiyer sınava alınmaz.',
      Sınavlar:
        'Her dersten yüz üzerinden en az altmış puan alan kursiyer başarılı sayılır. Başarısız olunan dersler için iki ek sınav hakkı verilir.',
      'Kademe yükseltme':
        'Bir üst kademeye başvurmak için bulunulan kademede öngörülen süreyi doldurmak ve en az <iki|üç> gelişim seminerine katılmak gerekir.',
      'Vize ve gelişim seminerleri':
        'Antrenör belgeleri her yıl vize edilir. Vize için son bir yıl içinde en az bir seminere katılmış olmak şarttır.\nVizesi bulunmayan antrenör müsabaka alanında görev yapamaz.',
      Denklik:
        'Yurt dışından alınan belgelerin denkliği, ders içerikleri ve süreleri karşılaştırılarak Eğitim Kurulunca değerlendirilir.',
    },
  },
  {
    title: 'Disiplin Talimatı',
    subject: 'disiplin ihlallerine ve bunlara uygulanacak cezalara',
    articles: {
      'Disiplin Kurulu':
        'Kurul beş asıl ve beş yedek üyeden oluşur. Başkan ile en az iki üyenin hukuk fakültesi mezunu olması zorunludur.',
      Cezalar: 'Uygulanabilecek cezalar ihtar, para cezası, müsabakadan men ve hak mahrumiyetidir.',
      'Sportmenliğe aykırı hareket':
        'Rakibine, görevlilere veya seyircilere sportmenliğe aykırı davranan kişiye bir ila <üç|dört> müsabakadan men cezası verilir.',
      'Sonucu etkileme':
        'Müsabakanın sonucunu hukuka aykırı biçimde etkileyenlere bir yıldan üç yıla kadar hak mahrumiyeti cezası verilir ve müsabaka iptal edilir.',
      'Savunma hakkı':
        'Savunması alınmadan kimseye ceza verilemez. Savunma için en az <yedi|on> gün süre tanınır.',
      İtiraz: 'Kurul kararlarına karşı, tebliğden itibaren on gün içinde Tahkim Kuruluna başvurulabilir.',
    },
  },
  {
    title: 'Ana Statü',
    subject: 'organların oluşumuna, görevlerine ve yetkilerine',
    articles: {
      Teşkilat:
        'Federasyonun merkez teşkilatı Genel Kurul, Yönetim Kurulu, Denetim Kurulu, Disiplin Kurulu ve Genel Sekreterlikten oluşur.',
      'Genel Kurul':
        'Genel Kurul, Federasyonun en yetkili organıdır ve dört yılda bir olağan olarak toplanır.\nToplantı çağrısı en az otuz gün önce ilan edilir.',
      'Genel Kurulun görevleri':
        'Genel Kurulun görevleri şunlardır:\na) Başkanı ve kurul üyelerini seçmek,\nb) Bütçeyi onaylamak,\nc) Yönetim Kurulunu ibra etmek.',
      'Yönetim Kurulu':
        'Yönetim Kurulu en az <iki ayda|ayda> bir toplanır; faaliyet programını hazırlar ve talimatları kabul eder.',
      Başkan:
        'Başkan, Federasyonu yurt içinde ve yurt dışında temsil eder ve kurul kararlarının uygulanmasını sağlar.',
      Gelirler:
        'Federasyonun gelirleri; Bakanlık katkısı, katılım ve tescil ücretleri, sponsorluk ve yayın gelirleri ile bağışlardan oluşur.',
    },
  },
];

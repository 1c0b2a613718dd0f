import type { Articles } from './RegulationTemplate';

export const OPENING_ARTICLES: Articles = {
  Amaç: 'Bu düzenlemenin amacı, {federation} bünyesinde {subject} ilişkin usul ve esasları belirlemektir.',
  Kapsam:
    'Bu düzenleme; Federasyonun kurullarını, il temsilciliklerini, tescilli kulüpleri ve faaliyetlere katılan sporcu, antrenör, hakem ve yöneticileri kapsar.',
  Dayanak:
    'Bu düzenleme, 7405 sayılı Spor Kulüpleri ve Spor Federasyonları Kanununa dayanılarak hazırlanmıştır.',
  Tanımlar:
    'Bu düzenlemede geçen;\na) Bakanlık: Gençlik ve Spor Bakanlığını,\nb) Federasyon: {federation}nu,\nc) Kulüp: Federasyona tescilli spor kulübünü veya spor anonim şirketini,\nç) Vize: Belgenin ilgili sezon için geçerli kılınması işlemini ifade eder.',
};

export const PROCEDURE_ARTICLES: Articles = {
  'Başvuru usulü':
    'Başvurular Federasyonun bilgi sistemi üzerinden yapılır. Sistemin çalışmadığı hâllerde ıslak imzalı dilekçe kabul edilir.\nEksik belgeler, bildirimden itibaren yedi gün içinde tamamlanmazsa başvuru işlemden kaldırılır.',
  Tebligat:
    'Kararlar, ilgilinin bilgi sisteminde kayıtlı adresine elektronik ortamda tebliğ edilir.\nAdres değişikliğini bildirmeyenlerin eski adresine yapılan tebligat geçerli sayılır.',
  'Sürelerin hesaplanması':
    'Süreler, tebliği veya ilanı izleyen gün işlemeye başlar. Son günü resmî tatile rastlayan süre, izleyen ilk iş gününün mesai bitiminde sona erer.',
  'Kişisel verilerin korunması':
    'Toplanan kişisel veriler yalnızca işlemin gerektirdiği ölçüde kullanılır ve saklama süresinin sonunda silinir.\nSağlık verilerine yalnızca yetkilendirilmiş görevliler erişebilir.',
  'Mali hükümler':
    'Alınacak ücretler her yıl Yönetim Kurulunca belirlenir ve Federasyonun internet sitesinde ilan edilir.\nÖdemeler Federasyonun banka hesabına yapılır; elden tahsilat yapılamaz.',
  'Gerçeğe aykırı beyan':
    'Gerçeğe aykırı belge veya beyanla elde edilen haklar geri alınır ve ilgililer Disiplin Kuruluna sevk edilir.',
  'Kayıtların saklanması':
    'Karar defterleri süresiz, diğer belgeler on yıl süreyle saklanır. İlgililer kendilerine ait kayıtların örneğini isteyebilir.',
  'Çıkar çatışması':
    'Kurul üyeleri; kendilerini, yakınlarını veya görev yaptıkları kulübü ilgilendiren görüşmelere ve oylamalara katılamaz.',
};

export const CLOSING_ARTICLES: Articles = {
  'Hüküm bulunmayan hâller':
    'Bu düzenlemede hüküm bulunmayan hâllerde Bakanlık mevzuatı ile ilgili uluslararası federasyonun kuralları uygulanır.',
  Yürürlük: 'Bu düzenleme, yayımlandığı tarihte yürürlüğe girer.',
  Yürütme: 'Bu düzenlemenin hükümlerini {federation} Başkanı yürütür.',
};

/** Each amendment adds the next of these. */
export const TRANSITIONAL_CLAUSES = [
  'Bu değişiklikten önce yapılmış başvurular, başvuru tarihinde yürürlükte olan hükümlere göre sonuçlandırılır.',
  'Kulüpler, kayıtlarını bu değişikliğin yayımından itibaren üç ay içinde yeni hükümlere uygun hâle getirir.',
  'Daha önce verilmiş belgeler, içinde bulunulan sezonun sonuna kadar geçerliliğini korur.',
];

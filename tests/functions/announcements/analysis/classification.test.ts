import { describe, expect, test } from 'vitest';
import {
  analyzeArticle,
  type AnalysisInput,
} from '../../../../functions/src/announcements/analysis/analyzeArticle';

function analyzeTitle(title: string, overrides: Partial<AnalysisInput> = {}) {
  return analyzeArticle({ title, body: '', publishedAt: '2027-03-01T06:00:00.000Z', ...overrides });
}

describe('coach announcements', () => {
  test.each([
    ['Kürek 1. Kademe Yardımcı Antrenör Kursu Sonuçları', 'course', [1]],
    ['SİNOP 1./2. KADEME ANTRENOR KURSU', 'course', [1, 2]],
    ['Pilates Eğitmenlik Kursu Ertelendi', 'course', []],
    ['Temel Eğitim Sınavı Giriş Belgeleri', 'course', []],
    ['Kürek Yardımcı Antenör Kursu', 'course', [1]],
    ['SİNOP Antrenör Kur...', 'course', []],
    ['Uygulama Eğitimi Takvimi', 'course', []],
    ['II. ve III. Kademe Antrenör Kursları', 'level', [2, 3]],
    ['Dördüncü Kademe Kursu Ders Programı', 'level', [4]],
    ['Kıdemli Antrenör Yetiştirme Kursu', 'level', [3]],
    ['Level2 Antrenörlük İlanı', 'level', [2]],
    ['1-5 Mart 2027 2. Kademe Antrenör Kursu', 'level', [2]],
    ['Antrenörlerin 1. Kademeden 2. Kademeye Terfisi', 'level', [2]],
    ['Yurt Dışı Belgeleri İçin Denklik İşlemleri', 'level', []],
    ['2027 Antrenör Vize İşlemleri', 'seminar', []],
    ['3. Kademe Antrenörler İçin Uyum Eğitimi', 'seminar', [3]],
    ['Vize Semineri - Türkiye İzcilik Federasyonu', 'seminar', []],
    ['Bahar Dönemi Gelişim Semineri', 'seminar', []],
    ['Geli\u0307şi\u0307m Semi\u0307neri\u0307', 'seminar', []],
  ])('%s is %s for levels %j', (title, category, coachLevels) => {
    expect(analyzeTitle(title)).toMatchObject({ category, coachLevels, refereeTopic: undefined });
  });
});

describe('referee announcements', () => {
  test.each([
    ['Sinop Aday Hakem Kursu Sınav Sonuçları', 'course'],
    ['Masa Görevlisi Yetiştirme Kursu Talimatı', 'course'],
    ['Aday Hakemlerin Vize İşlemleri', 'seminar'],
    ['B Klasman Gözlemci Semineri', 'seminar'],
    ['Hakem Eğitmeni Çalıştayı', 'seminar'],
    ['Aday Hakemlikten İl Hakemliğine Terfi Kursu', 'promotion'],
    ['Uluslararası Hakem Kursu', 'promotion'],
    ['Hakem Atletik Testleri', 'promotion'],
    ['2027 Hakem Klasman Listeleri', 'promotion'],
    ['Bahar Kupası Jüri Atamaları', 'assignment'],
    ['12. Haftanın Hakemleri', 'assignment'],
    ['Nisan Ayı Hakem Müsaitlik Formu', 'assignment'],
    ['Finali Ece Kaya Yönetecek', 'assignment'],
    ['Oyun Kurallarında Değişiklik', 'rules'],
    ['Hakem Talimatı Yenilendi', 'rules'],
    ['Merkez Hakem Kurulu Atandı', 'other'],
    ['MHK Sinop’ta Toplandı', 'other'],
  ])('%s has the topic %s', (title, refereeTopic) => {
    expect(analyzeTitle(title)).toMatchObject({ category: 'referee', refereeTopic, coachLevels: [] });
  });

  test('an announcement for coaches and referees has the coach category and a referee topic', () => {
    expect(analyzeTitle('Hakem ve Antrenör Gelişim Semineri')).toMatchObject({
      category: 'seminar',
      refereeTopic: 'seminar',
    });
  });
});

test.each([
  'Antrenör Toplantısı Programı (Revize)',
  'Kulüp Vize İşlemleri',
  'Sporcu Gelişim Semineri',
  '3. Dan Terfi Sınavı',
  'Tahkim Kurulu Kararları',
  'Başantrenör Yılmaz: Olimpiyat Vizesi Yakın',
  'Antrenörümüz Avrupa Seminerinde Konuştu',
  'Antrenör Eğitim Talimatı Değişti',
  'Bahar Ligi 2. Kademe Yarışları',
  '2027 Sezonu Kuraları Çekildi',
  'Yeni Dopingle Mücadele Kuralları',
  'Genel Kurul Hakem Delegeleri',
  'Dalıcı Bröve Denklikleri',
])('%s is general', (title) => {
  expect(analyzeTitle(title)).toMatchObject({ category: 'general', refereeTopic: undefined });
});

describe('a title that does not settle the label', () => {
  test('takes the audience from the start of the body', () => {
    const body = 'Faal hakemlerimiz için vize semineri çevrim içi yapılacaktır.';

    expect(analyzeTitle('Vize Semineri', { body })).toMatchObject({
      category: 'referee',
      refereeTopic: 'seminar',
    });
  });

  test('takes the subject from the first sentence when it states none', () => {
    const body = 'Sinop’ta 2. Kademe Antrenör Kursu açılacaktır.';

    expect(analyzeTitle('Önemli Duyuru', { body })).toMatchObject({ category: 'level', coachLevels: [2] });
  });

  test('takes the level from the name of the course, not from its conditions', () => {
    const body = '2. kademe belgesi olanlar için 3. Kademe Antrenör Kursu açılacaktır.';

    expect(analyzeTitle('Sinop Antrenör Kursu', { body })).toMatchObject({
      category: 'level',
      coachLevels: [3],
    });
  });

  test('is for referees in a referee section', () => {
    expect(analyzeTitle('9. Hafta Görevlendirmeleri', { sourceSection: 'referee' }).refereeTopic).toBe(
      'assignment',
    );
  });

  test('is for coaches in an education section', () => {
    expect(analyzeTitle('Sinop Kursu Katılımcı Listesi', { sourceSection: 'education' }).category).toBe(
      'course',
    );
  });

  test('stays general when the body only mentions coaches and referees', () => {
    const body = 'Yarışmaya 40 antrenör ve 12 hakem katıldı. Hakem semineri de yapıldı.';

    expect(analyzeTitle('Bahar Kupası Sona Erdi', { body })).toMatchObject({
      category: 'general',
      refereeTopic: undefined,
    });
  });
});

test.each([
  ['Yeni Sezon Klasman Listeleri', 'Hakem ve gözlemci klasmanları ektedir.', 'promotion'],
  ['Fiziksel Yeterlilik Testi Sonuçları', 'Hakemlerimizin dereceleri ektedir.', 'promotion'],
  ['2027 Vize Semineri', 'Tüm hakemlerin katılımı zorunludur.', 'seminar'],
  ['Genel Klasman Belli Oldu', 'Sporcular hakemlerin gözetiminde yarıştı.', undefined],
])('the opening sentence settles the referee topic of "%s"', (title, body, expected) => {
  expect(analyzeTitle(title, { body }).refereeTopic).toBe(expected);
});

test('an exam for international referee candidates is a promotion', () => {
  expect(analyzeTitle('Uluslararası Hakem Adayları Dil Sınavı').refereeTopic).toBe('promotion');
});

test('a coaching certificate for graduates is an equivalence', () => {
  expect(analyzeTitle('Fakülte Mezunlarına Antrenörlük Belgesi Verilmesi').category).toBe('level');
});

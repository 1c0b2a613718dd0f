import type { ItemTemplate } from './ItemTemplate';

export const COACH_NOTICES = {
  firstLevelCourse: {
    title: '1. Kademe Yardımcı Antrenör Kursu[ – {city}| {city:loc} açılıyor]',
    body: 'Uygulama eğitimi {courseDates} tarihlerinde {city:loc} yapılacak. Başvurular {deadline} tarihine kadar e-Devlet üzerinden alınacaktır.\nKontenjan {quota} kişi, katılım ücreti {fee} TL’dir. Adayların en az lise mezunu olması ve temel eğitim sınavını geçmiş olması gerekir.',
    category: 'course',
    coachLevels: [1],
    attachment: 'programme',
  },
  courseWithTable: {
    title: '{branch} 1. Kademe Antrenörlük Kursu ön kayıtları',
    body: '{city:loc} açılacak kursun takvimi aşağıdadır. Kesin kayıt hakkı, belgeleri eksiksiz olan adaylara başvuru sırasına göre verilecektir.',
    category: 'course',
    coachLevels: [1],
    layout: 'deadlineTable',
  },
  courseParticipants: {
    title: '{city} 1. Kademe Antrenör Kursu katılımcı listesi',
    body: 'Kursa kesin kayıt hakkı kazanan adaylar belli oldu. Dersler {startDay:loc} saat 09.00’da {city} {venue:loc} başlayacaktır.',
    category: 'course',
    coachLevels: [1],
    layout: 'participantList',
  },
  basicExam: {
    title: 'Antrenörlük temel eğitim sınavı [takvimi açıklandı|için başvurular sürüyor]',
    body: 'Uzaktan eğitim derslerini tamamlayan adaylar {startDay:loc} sınava girecek. Sınav ücretinin {deadline} tarihine kadar yatırılması gerekmektedir.',
    category: 'course',
  },
  secondLevelCourse: {
    title: '2. Kademe Antrenör Kursu [başvuruları|duyurusu] ({city})',
    body: 'Yardımcı antrenör olarak en az bir yıl çalışmış olanlar için {city:loc} kurs açılacaktır. Başvuru takvimi ve istenen belgeler ekteki duyuruda yer almaktadır.',
    category: 'level',
    coachLevels: [2],
    layout: 'deadlinePdf',
    attachment: 'notice',
  },
  thirdLevelCourse: {
    title: '3. Kademe Kıdemli Antrenör Kursu [başvuruları açıldı|{city:loc}]',
    body: 'Kurs {courseDates} tarihlerinde {city} {venue:loc} yapılacak. Son başvuru tarihi {deadline} olarak belirlenmiştir.\nAdayların bulundukları kademede en az iki yıl çalıştıklarını belgelemesi gerekir. Kontenjan {quota} kişiyle sınırlıdır.',
    category: 'level',
    coachLevels: [3],
    attachment: 'programme',
  },
  equivalence: {
    title: 'Antrenörlük belgesi denklik ve kademe yükseltme başvuruları',
    body: 'Spor bilimleri fakültesi mezunları ile belgesini yurt dışından alanların dosyaları {startDay:loc} incelenecek. Onaylı not dökümü {deadline} tarihine kadar Eğitim Kuruluna teslim edilmelidir.',
    category: 'level',
    attachment: 'applicationForm',
  },
  renewalSeminar: {
    title: '{year} Antrenör Vize Semineri başvuruları başladı',
    body: 'Seminer {dates} tarihlerinde {city:loc} yapılacak. Vizesi bu yıl dolan tüm antrenörlerin katılımı zorunludur. Başvurular {deadline} saat 17.00’ye kadar e-Devlet üzerinden alınacaktır.',
    category: 'seminar',
    attachment: 'programme',
  },
  onlineSeminar: {
    title:
      'Antrenör gelişim semineri: [çocuklarda yüklenme ve dinlenme|sakatlık sonrası spora dönüş|müsabaka kaygısıyla başa çıkma|sporcu beslenmesi]',
    body: 'Doç. Dr. {woman:gen} vereceği seminer {startDay:loc} çevrim içi yapılacak ve yıllık vize için geçerli sayılacak. Kayıtlar {deadlineDay:dat} kadar açık.',
    category: 'seminar',
  },
  extendedSeminar: {
    title: '{city} antrenör vize seminerinde başvuru süresi uzatıldı',
    body: 'Yoğun talep üzerine kontenjan artırılmış ve başvuru süresi {deadline} tarihine kadar uzatılmıştır. Seminer, duyurulduğu gibi {dates} tarihlerinde yapılacaktır.',
    category: 'seminar',
  },
  jointSeminar: {
    title: 'Antrenör ve Hakem Gelişim Semineri {city:loc}',
    body: 'Antrenörlerle hakemler {dates} tarihlerinde aynı salonda buluşacak ve geçen sezonun tartışmalı kararlarını görüntüler üzerinden inceleyecek. Kayıt için son gün {deadline}.',
    category: 'seminar',
    refereeTopic: 'seminar',
    attachment: 'programme',
  },
} satisfies Record<string, ItemTemplate>;

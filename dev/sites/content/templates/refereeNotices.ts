import type { ItemTemplate } from './ItemTemplate';

export const REFEREE_NOTICES = {
  candidateCourse: {
    title: 'Aday Hakem Kursu – {city}',
    body: 'Kurs {courseDates} tarihlerinde {city} {venue:loc} yapılacak. On sekiz yaşını doldurmuş, en az lise mezunu adaylar {deadline} tarihine kadar başvurabilir.\nYazılı ve uygulamalı sınavlardan en az 70 puan alanlara aday hakem belgesi verilecektir.',
    refereeTopic: 'course',
    attachment: 'applicationForm',
  },
  courseResults: {
    title: '{city} aday hakem kursu sonuçları açıklandı',
    body: 'Sınavlarda başarılı olan kursiyerlerin listesi aşağıdadır. Yeni hakemlerimiz lisanslarını {startDay:abl} itibaren il temsilciliğinden alabilir.',
    refereeTopic: 'course',
    layout: 'participantList',
  },
  renewalSeminar: {
    title: '[Hakem vize semineri kayıtları açıldı|{year} hakem vize işlemleri başladı]',
    body: 'Bu sezon görev almak isteyen hakemlerin {dates} tarihlerindeki seminere katılması zorunludur. Vize ücreti en geç {deadline} tarihine kadar yatırılmalıdır.',
    refereeTopic: 'seminar',
    attachment: 'programme',
  },
  developmentSeminar: {
    title: '{city} Hakem Gelişim Semineri',
    body: 'Seminerde müsabaka yönetimi, sporcuyla iletişim ve rapor yazımı ele alınacak. Çevre illerdeki faal hakemler de katılabilir.',
    refereeTopic: 'seminar',
    layout: 'deadlineTable',
  },
  promotionExam: {
    title: 'Ulusal hakemliğe terfi sınavı [{city:loc} yapılacak|başvuruları]',
    body: 'İl hakemi olarak üç yılını dolduranlar {startDay:loc} yazılı ve uygulamalı sınava girebilecek. Başvurular {deadline} tarihinde sona erecektir.',
    refereeTopic: 'promotion',
  },
  classLists: {
    title: '{year} hakem klasman listeleri belli oldu',
    body: 'Gözlemci notları ve sınav sonuçlarına göre {squadSize} hakem bir üst klasmana yükseldi. Yeni klasmanlar {startDay:abl} itibaren geçerli olacak.',
    refereeTopic: 'promotion',
    attachment: 'nameList',
  },
  eventAssignments: {
    title: '{nextEvent} hakem görevlendirmeleri',
    body: '{nextDates} tarihlerinde {nextCity:loc} görev yapacak hakem ve gözlemciler ekteki listede yer almaktadır. Görevlilerin teknik toplantıda hazır bulunması gerekir.',
    refereeTopic: 'assignment',
    attachment: 'nameList',
  },
  weeklyAssignments: {
    title: '{city} bölgesinde haftanın hakem atamaları',
    body: 'Hafta sonu {city} ve {otherCity:loc} yapılacak müsabakaların hakemleri belirlendi. Görevini 24 saat içinde onaylamayan hakemin yerine yedek listeden atama yapılacaktır.',
    refereeTopic: 'assignment',
    attachment: 'nameList',
  },
  ruleChanges: {
    title:
      '[Kural değişiklikleri {startDay:loc} yürürlüğe giriyor|Hakemler için yeni kural yorumları yayımlandı]',
    body: 'İtiraz süresi ile sportmenlik dışı davranışlara ilişkin kurallar güncellendi. Merkez Hakem Kurulu, uygulamada birlik sağlamak için {squadSize} örnek durumu açıklamalarıyla yayımladı.',
    refereeTopic: 'rules',
  },
  uniforms: {
    title: 'Hakem kıyafetleri için beden bildirimi',
    body: 'Yeni sezon kıyafetleri faal hakemlere ücretsiz dağıtılacak. Beden ölçülerinin {deadline} tarihine kadar il hakem kurullarına bildirilmesi gerekmektedir.',
    refereeTopic: 'other',
  },
  retirement: {
    title: 'Hakemimiz {woman:dat} teşekkür plaketi',
    body: '{squadSize} yıllık hakemlik kariyerini {city:loc} noktalayan {woman}, meslektaşlarının alkışlarıyla uğurlandı. Kendisine emekleri için teşekkür ederiz.',
    refereeTopic: 'other',
  },
} satisfies Record<string, ItemTemplate>;

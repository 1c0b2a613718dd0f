export const COURSE_POST = {
  title: '1. Kademe Yardımcı Antrenör Kursu Sinop',
  body: '<p>Sinop ilinde yardımcı antrenör yetiştirme kursu açılacaktır. Son başvuru tarihi 20 Nisan 2027 olarak belirlenmiştir.</p>',
};

export const REFEREE_POST = {
  title: 'Aday Hakem Kursu Rize',
  body: '<p>Rize ilinde açılacak aday hakem kursuna on sekiz yaşını dolduran herkes katılabilir.</p>',
};

export const EDITED_BODY =
  '<p>Kupanın bu etabında yapılan itiraz kabul edildi ve dereceye girenler madalyalarını yeniden düzenlenen törende aldı.</p>';

export const SPAM_POST = {
  title: 'Deneme bonusu veren güvenilir siteler',
  body: '<p>Canlı casino ve slot oyunları için güncel giriş adresi burada.</p>',
};

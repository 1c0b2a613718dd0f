import type { Random } from '../random';

const GIVEN_NAMES = {
  woman: 'Defne Ece Elif Zeynep Nehir İrem Selin Duru Aslı Gökçe Melis Yağmur Ceren Beyza Öykü Sıla'.split(
    ' ',
  ),
  man: 'Arda Kerem Mert Emir Yiğit Baran Onur Kaan Tuna Çınar Berk Doruk Umut Eren Alper Oğuz'.split(' '),
};
const SURNAMES =
  'Akdoğan Aydoğan Bozkır Çelikkol Demirsoy Erdinç Gürsel Işıkhan Karataş Koçak Özbilen Sarıtaş Soylar Şenyurt Tanrıkul Tunçer Uçar Ünsal Yalçınöz Yüceer'.split(
    ' ',
  );

export function createPersonName(
  random: Random,
  gender: 'woman' | 'man' = random.pickElement(['woman', 'man']),
): string {
  return `${random.pickElement(GIVEN_NAMES[gender])} ${random.pickElement(SURNAMES)}`;
}

import type { RefereeTopic } from '../../../../domain/announcement';
import { COURSE, EXAM, FITNESS_TEST, PROMOTION, RENEWAL, RULES_OF_PLAY, SEMINAR } from './vocabulary';

/** The first rule that matches gives the topic. */
const TOPIC_RULES: [RefereeTopic, RegExp][] = [
  ['rules', /(?<!(?:kursu|semineri|sinavi) )\b(?:talimat|yonerge|yonetmeli)/],
  ['seminar', /\bvize.{0,80}\bterfi/],
  ['promotion', PROMOTION],
  ['seminar', RENEWAL],
  // A candidate for a national or international grade is a referee already.
  ['course', /(?<!(?:ulusal|uluslararasi) hakem )\baday\w* (?:\S+ ){0,4}(?:kurs|egitim|sinav|sertifika)/],
  ['seminar', SEMINAR],
  ['other', /\b(?:kurulu|komitesi|mhg?k) (?:baskani |uyeleri )?(?:atandi|atamalari$)/],
  ['promotion', /\bkokart/],
  ['assignment', /\b(?:gorevlendir|atama|atan(?:di|an|mis)|tebligat)/],
  ['promotion', /\b(?:klasman|yukselme|cooper)/],
  ['promotion', FITNESS_TEST],
  ['promotion', /\b(?:ulusal|uluslararasi|milli|bolge) (?:\S+ )?hakem\w* (?:kurs|sinav|aday)/],
  ['course', /\b(?:kurs|yetistirme|hakem(?:lik)? (?:alim|olmak|basvuru|aday)|temel egitim)/],
  ['seminar', COURSE],
  ['seminar', /\bhakem\w* (?:gelisim|(?:\S+ )?kampi)/],
  ['promotion', EXAM],
  ['rules', RULES_OF_PLAY],
  ['rules', /\b(?:kural(?!ar)|el kitabi)/],
  ['assignment', /\bgorev(?:li|i?\b(?! (?:dagilim|degisim|devir))|ler)/],
  ['assignment', /\b(?:hakem talep|musait|uygunluk|mazeret (?:bildir|form)|yonetecek|duduk calacak)/],
  ['assignment', /\b(?:hakem|gozlemci|juri)\w* (?:belli ol|belirlen|aciklan|degisikli|davet)/],
  [
    'assignment',
    /\b(?:hafta|mac|musabaka|sampiyona|turnuva|kupa|yaris|etap|lig).{0,60}\bhakem(?:leri\b|.{0,20} liste)/,
  ],
];

/** Returns the topic that folded `text` names, given that it concerns referees. */
export function findRefereeTopic(text: string): RefereeTopic | undefined {
  return TOPIC_RULES.find(([, pattern]) => pattern.test(text))?.[0];
}

import { getTextKey } from '../../extraction/titleText';

const INSPECTED_LENGTH = 3000;
const SPAM_SCORE = 2;

/** A federation can meet in a casino hotel or give bonus points, so one common word is not enough. */
const SPAM_RULES: [score: number, pattern: RegExp][] = [
  [2, /\b(deneme|hos ?geldin|yatirim|kayip|cevrimsiz) bonus|\bbonus veren|\b(deposit|welcome) bonus/],
  [2, /\b(bahis|casino|kumar|slot|rulet|poker) (site|oyunlar|giris|bonus)/],
  [2, /\b(canli|online|mobil|live) (bahis|casino|kumar|slot|gambling)|\bcasino online/],
  [2, /\b(free ?spin|sweet bonanza|gates of olympus|slot gacor|1xbet|mostbet|togel)/],
  [1, /\bcasino/],
  [1, /\bbahis\b/],
  [1, /\bbonus/],
  [1, /\b(jackpot|rulet|roulette|blackjack|betting|gambling)/],
  [1, /\b(guncel giris|giris adresi)/],
];

/** Federations announce betting investigations and bans in the same words that the spam uses. */
const DISCIPLINARY_TERMS = /\b(disiplin|sorusturma|pfdk|tahkim|hak mahrumiyeti|manipulasyon|sike\b|yasaktir)/;

/** True for the gambling advertisements that a hacked or lapsed domain serves. */
export function isSpam(title: string, body = ''): boolean {
  const text = getTextKey(`${title} ${body.slice(0, INSPECTED_LENGTH)}`);
  const totalScore = SPAM_RULES.reduce(
    (sum, [score, pattern]) => (pattern.test(text) ? sum + score : sum),
    0,
  );
  return totalScore >= SPAM_SCORE && !DISCIPLINARY_TERMS.test(text);
}

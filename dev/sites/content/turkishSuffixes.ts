export const GRAMMATICAL_CASES = ['loc', 'dat', 'abl', 'gen'] as const;
/** Locative, dative, ablative or genitive. */
export type GrammaticalCase = (typeof GRAMMATICAL_CASES)[number];

const HIGH_VOWELS: Record<string, string> = {
  a: 'ı',
  ı: 'ı',
  e: 'i',
  i: 'i',
  o: 'u',
  u: 'u',
  ö: 'ü',
  ü: 'ü',
};
const BACK_VOWELS = 'aıou';
const ENDS_WITH_VOWEL = /[aeıioöuü]$/;
const ENDS_WITH_VOICELESS_CONSONANT = /[çfhkpsşt]$/;
/** A compound such as "Türkiye Kupası" ends in a possessive suffix, and takes "n" before a case suffix. */
const POSSESSIVE_COMPOUND = / \S+[ıiuü]$/;

function getCaseSuffix(name: string, grammaticalCase: GrammaticalCase): string {
  const lastVowel = [...name].findLast((letter) => letter in HIGH_VOWELS) ?? 'e';
  const lowVowel = BACK_VOWELS.includes(lastVowel) ? 'a' : 'e';
  const isCompound = POSSESSIVE_COMPOUND.test(name);
  const endsWithVowel = ENDS_WITH_VOWEL.test(name);
  const locative = `${isCompound ? 'n' : ''}${ENDS_WITH_VOICELESS_CONSONANT.test(name) ? 't' : 'd'}${lowVowel}`;
  switch (grammaticalCase) {
    case 'loc':
      return locative;
    case 'abl':
      return `${locative}n`;
    case 'dat':
      return isCompound ? `n${lowVowel}` : `${endsWithVowel ? 'y' : ''}${lowVowel}`;
    case 'gen':
      return `${endsWithVowel ? 'n' : ''}${HIGH_VOWELS[lastVowel]}n`;
  }
}

/** Inflects a proper noun: "Sinop" in the locative is "Sinop’ta". */
export function inflectName(name: string, grammaticalCase: GrammaticalCase): string {
  return `${name}’${getCaseSuffix(name.toLocaleLowerCase('tr'), grammaticalCase)}`;
}

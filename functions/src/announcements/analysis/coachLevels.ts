/** Spellings of the levels 1 to 5, one row per level. */
const LEVEL_NUMERALS = [
  ['1', 'i', 'birinci'],
  ['2', 'ii', 'ikinci'],
  ['3', 'iii', 'ucuncu'],
  ['4', 'iv', 'dorduncu'],
  ['5', 'v', 'besinci'],
];

/** The official names of the levels 1 to 5. */
const LEVEL_NAMES = [
  /yardimci (?:ant\w+r|egitmen)/,
  /temel (?:ant\w+r|egitmen)/,
  /kidemli (?:ant\w+r|egitmen)/,
  /\bbas ?antrenor/,
  /teknik direktor/,
];

const NUMERAL = `\\b(?:${LEVEL_NUMERALS.flat().join('|')})(?:'? ?[iu]?nc[iu])?`;
/** "2. Kademe", "1./2. Kademe", "II ve III. Kademe", "Level 1". "Kademeden" names the level that is left. */
const LEVEL_PHRASE = new RegExp(
  `(?:${NUMERAL}[-.,/& ]{1,3}(?:ve |ile )?){0,4}${NUMERAL}[-. ]{0,3}(?:kademe(?!den)|seviye)` +
    `|\\b(?:level|seviye|kademe)[-: ]{1,2}[1-5](?= [a-z]*(?:antrenor|egitmen|kurs)|$)|\\blevel[- ]?[1-5]\\b`,
  'g',
);

/** Returns the coach levels that folded `text` names, in ascending order. */
export function findCoachLevels(text: string): number[] {
  const words = (text.match(LEVEL_PHRASE) ?? []).flatMap((phrase) => phrase.match(/\d|[a-z]+/g) ?? []);
  const isNamedByLevel =
    words.length > 0
      ? LEVEL_NUMERALS.map((numerals) => numerals.some((numeral) => words.includes(numeral)))
      : LEVEL_NAMES.map((levelName) => levelName.test(text));
  return isNamedByLevel.flatMap((isNamed, index) => (isNamed ? [index + 1] : []));
}

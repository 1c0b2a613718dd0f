import type { DocumentKind } from '../../../../domain/document';
import { foldAligned } from '../../text/alignedFolding';

/** What a title names: a normative text, a collection of them, something else, or nothing recognised. */
export type TitleSubject = 'normative' | 'collection' | 'other' | 'unknown';

// The patterns match folded text.
function matchWords(...sources: string[]): RegExp {
  return new RegExp(String.raw`\b(?:${sources.join('|')})\b`, 'g');
}

const SUBJECT_NOUNS: [TitleSubject, RegExp][] = [
  [
    'collection',
    matchWords(
      '(?:talimat|mevzuat|kanun|reglaman|dokuman)lari?|mevzuati?|kitaplari',
      '(?:yonetmelik|yonerge|genelge|teblig|statu|duzenleme|prosedur)leri?|standartlari',
      '^(?:talimat|yonetmelik|yonerge|genelge|kurallar)$',
    ),
  ],
  [
    'normative',
    matchWords(
      '\\w*talimat(?:name(?:si)?|i)?|\\w*yonetmeli(?:k|gi)|tuzu(?:k|gu)|(?:ana)?statu(?:su)?|kanunu?|tebligi?',
      '(?:yonerge|genelge|kararname|nizamname|yasa)(?:si)?|reglamani?|proseduru?|protokolu',
      'esaslari?|(?:usul|kriter|ilke)leri?|kriteri',
      'kural\\w* kita(?:bi|pcigi)|\\w*kurallari?|kurali|yorumlari|resmi yorumlar',
      '(?:talimat|yonetmeli|yonerge|statu|kural)\\w* degisikli(?:k|gi|kleri)',
      'rules|rule ?book|regulations?|statutes?|code|laws',
    ),
  ],
  [
    'other',
    matchWords(
      // Forms
      'form(?:u|lari?)?|(?:dilekce|taahhutname|muvafakatname|vekaletname|beyanname)(?:si|leri?)?',
      'beyani|orne(?:gi|kleri)|sablonu|basvuru(?:su|lari)|evrak(?:lar)?i?|belge(?:si|leri?)|fisi',
      // Lists and reports
      'liste(?:si|leri?)?|rapor(?:u|lari?)?|sonuc(?:u|lari?)|tutana(?:gi|klari)|cizelgesi|siralamasi',
      'takvimi?|programi|fiksturu?|bilanco(?:su)?|butcesi|plani|ucretleri?|bedelleri|kararlari|uyeleri',
      '(?:antrenor|hakem|kulup|temsilci|delege)ler(?:i|imiz)?(?=[^a-z]*$)|sporculari?(?=[^a-z]*$)',
      // About the federation
      'semasi|logo(?:su|lari?)?|kurumsal kimlik|bilgileri|numaralari|tarihce(?:si)?|katalogu|afisi|haritasi|rekorlari',
      // Teaching material
      'test(?:i|leri)?|sorulari?|sunumu?|videolari?|brosuru?|dergisi|bulteni',
      // News
      'duyuru(?:su|lari?)?|haber(?:i|leri?)?|ilani|bilgilendirme(?:si)?|semineri|kursu|sinavi|toplantisi|calistayi',
      '\\w{2,}(?:[iu]l|l[ae]n)(?:d[iu]|m[iu]st[iu]r|[ae]c[ae]k(?:tir)?)|\\w+[iu]yor|degisti|girdi|yayinda|basladi|oldu|(?:hakkinda|hk)$',
    ),
  ],
];

const ANNEX = /^ek[ -]?\d|\b(?:ekleri|formu?|formlari|dilekce\w*)\b/;
const SITE_NOTICE = /\b(?:cerez|cookie|gizlilik|privacy|aydinlatma metni|acik riza|kullanim (?:kosul|sart))/;
const DATA_PROTECTION = /\bkvkk?\b|kisisel veri/;
/** Words that may follow a title's head noun: a remark in brackets, a year, an edition, a language. */
const QUALIFIERS =
  /\(.*?\)|\[.*?\]| - .*|\b(?:\d\w*|v\d+|rev|no|ek|yili|sezonu|guncel|yeni|son|hali|tr|en|turkce|ingilizce)\b/g;
const MAX_TRAILING_WORD_COUNT = 2;
const TRUNCATED_NOUN = /\b(?:tal(?:i(?:ma?)?)?|yonetm(?:e(?:lig?)?)?|yonerg|regl(?:a(?:ma?)?)?|kurall?a?)$/;

const RULES_OF_PLAY =
  /oyun kural|resmi yorum|(?:kural\w*|degerlendirme) kita|rule ?book|laws of|code of points/;
const COMPETITION_RULES =
  /kural|\brules\b|(?:musabaka|yarisma|yaris|oyun)(?:lari?|si)? ?(?:genel |teknik |ve \w+ )?(?:talimat|yonetmeli|yonerge)|(?:technical|competition) regulations/;
const SINGLE_COMPETITION = /sampiyona|kupa|\blig(?:i|ler\w*)?\b|turnuvasi|sezon|festival|\betap|secme/;
/** A rule book has yearly editions, but a directive with a year holds for that season alone. */
const SEASON_DIRECTIVE = /(?:20\d\d ?[-/] ?20\d\d|20\d\d yili).*talimat/;
const ADMINISTRATION =
  /\betik|disiplin (?:kural|ve|talimat)|doping|guvenli|akreditasyon|lisans|transfer|tescil|\bsecim|katilim|davranis|\bkamp|sinav|egitim|milli takim|ozel (?:yaris|musabaka)|yurt ?disi|sponsor|reklam|basvuru|manipulasyon/;

function findHeadNoun(foldedTitle: string): { subject: TitleSubject; endIndex: number } {
  let headNoun = { subject: 'unknown' as TitleSubject, endIndex: 0 };
  for (const [subject, pattern] of SUBJECT_NOUNS) {
    const match = [...foldedTitle.matchAll(pattern)].at(-1);
    const endIndex = match ? match.index + match[0].length : 0;
    if (endIndex > headNoun.endIndex) headNoun = { subject, endIndex };
  }
  return headNoun;
}

/** Turkish is head-final, so the last known noun decides: "Hakem Talimatı Başvuru Formu" is a form. */
export function getTitleSubject(title: string): TitleSubject {
  const foldedTitle = foldAligned(title);
  if (SITE_NOTICE.test(foldedTitle)) return 'other';
  if (DATA_PROTECTION.test(foldedTitle) && !/talimat|yonerge/.test(foldedTitle)) return 'other';
  return TRUNCATED_NOUN.test(foldedTitle) ? 'normative' : findHeadNoun(foldedTitle).subject;
}

/** False for a sentence that only mentions a text, such as a headline. */
export function isNounPhrase(title: string): boolean {
  const foldedTitle = foldAligned(title);
  const trailingWords =
    foldedTitle.slice(findHeadNoun(foldedTitle).endIndex).replace(QUALIFIERS, ' ').match(/\w+/g) ?? [];
  return TRUNCATED_NOUN.test(foldedTitle) || trailingWords.length <= MAX_TRAILING_WORD_COUNT;
}

export function endsWithNormativeNoun(title: string): boolean {
  const { subject, endIndex } = findHeadNoun(foldAligned(title));
  return subject === 'normative' && endIndex === title.length;
}

/** A row also holds a one-word category ("Talimat") and a description, so a known kind of name is preferred. */
export function findKnownName(names: string[]): string | undefined {
  return names.find((name) => name.includes(' ') && ['normative', 'other'].includes(getTitleSubject(name)));
}

/** "Kuralları" is plural, and names one rule book as often as a page that lists several. */
export function mayNameCollection(title: string): boolean {
  return /kurallari?$/.test(foldAligned(title));
}

export function namesAnnex(title: string): boolean {
  return ANNEX.test(foldAligned(title));
}

export function namesSingleCompetition(title: string): boolean {
  return SINGLE_COMPETITION.test(foldAligned(title));
}

/** `gameRule` is how a sport is played and judged. The rules of one event, league or season are a `regulation`. */
export function classifyKind(title: string): DocumentKind {
  const foldedTitle = foldAligned(title);
  if (RULES_OF_PLAY.test(foldedTitle)) return 'gameRule';
  if (namesSingleCompetition(title) || SEASON_DIRECTIVE.test(foldedTitle) || ADMINISTRATION.test(foldedTitle))
    return 'regulation';
  return COMPETITION_RULES.test(foldedTitle) ? 'gameRule' : 'regulation';
}

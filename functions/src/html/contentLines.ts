import type { AnyNode } from 'domhandler';
import { foldAligned } from '../text/alignedFolding';
import { isNonContent } from './contentFilter';
import { readLines, type TextLine } from './text';

/** A longer line is prose, whatever it mentions. */
const MAX_NOISE_LINE_LENGTH = 160;

const COUNTER_NOUNS = 'okunma|goruntulenme|goruntuleme|gosterim|izlenme|tiklanma|indirilme|indirme|begeni';
const CONTROL_LABELS =
  'paylas(in)?|share|tweet(le)?|facebook|twitter|x|whatsapp|linkedin|telegram|pinterest|e-?posta|e-?mail|yazdir|print|begen|kapat|a[+-]';

/** Patterns for folded text. */
const NOISE_LINE_PATTERNS = [
  // Okunma sayısı: 1.204
  new RegExp(`\\b((${COUNTER_NOUNS})( sayisi)?[ :(]{0,3}|(hits?|views?|ziyaretci( sayisi)?) ?: ?)\\d`),
  // 1.204 kez okundu
  new RegExp(
    `\\d ?[kb]? ?((kez|defa|kere|kisi tarafindan) )?((okun|goruntulen|izlen|indiril|ziyaret edil)(d[iu]|m[iu]st[iu]r)|${COUNTER_NOUNS}|views?\\b)(?!.* [a-z]+[.!]$)`,
  ),
  /\byorum (yok|yapilmamis)\b|\d (yorum|comments?)(?! ?[a-z])|\bokuma suresi|\d (dk\.?|dakika(lik)?) okuma|\d min read/,
  // "3 gün önce", but not the deadline in "yarışmadan 3 gün önce"
  /(?<!([dt][ae]n|en (gec|az)) )\b(\d{1,3}|bir) (saniye|dakika|dk|saat|gun|hafta|ay|yil) once( (yayi[mn]landi|eklendi|guncellendi))?(?! ?[a-z.,])/,
  /\b(second|minute|hour|day|week|month|year)s? ago\b|^(az once|bugun|dun)[ ,\d:]*$/,
  /^(son )?guncelle(n?me|ndi)( tarihi)? ?:? ?\d.{0,30}$|^(etiketler|tags|yazar|yazan|ekleyen) ?:/,
  / ilk once .* uzerinde ortaya cikti\.$|^the post .* (appeared first|first appeared) on /,
  /^(bu )?(haberi|duyuruyu|icerigi|yaziyi|sayfayi|sosyal medyada) (paylas|yazdir)/,
  /^\W*(onceki|sonraki)( (haber|duyuru|yazi|icerik|sayfa))?( ?:|\W*$)/,
  /^\W*(geri( don)?|listeye don|yukari( cik)?|tum (haberler|duyurular))\W*$/,
  new RegExp(`^\\W*((${CONTROL_LABELS})('[dt][ae])?\\W*)+$`),
];

/** True for a counter, a relative date or the label of a control. */
export function isNoiseText(text: string): boolean {
  if (text.length > MAX_NOISE_LINE_LENGTH) return false;
  const foldedText = foldAligned(text);
  return NOISE_LINE_PATTERNS.some((pattern) => pattern.test(foldedText));
}

/**
 * Returns the lines that an editor wrote. Counters, relative dates and related items change without an edit,
 * so a hash over them would report false revisions.
 */
export function readContentLines(nodes: AnyNode[]): TextLine[] {
  return readLines(nodes, isNonContent).filter(({ text }) => !isNoiseText(text));
}

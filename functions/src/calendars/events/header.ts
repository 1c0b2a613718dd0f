import { foldAligned } from '../../text/alignedFolding';
import { getCellKind } from './cellKinds';

/** The first rule that matches the folded label gives the role. */
const ROLE_RULES = [
  [
    'otherDate',
    /\b(?:basvuru|kayit|muracaat|bildirim|odeme|guncelle|onay|yayin|eklen|dogum|eski|deadline|entry|toplanti tarih)/,
  ],
  [
    'other',
    /\b(?:no|nu|sn|sira|sayisi|sure|suresi|kodu?|hafta|yas|saati?|turu?|tipi?|durumu?)\b(?<!tarih.{1,10})/,
  ],
  ['date', /\bbasla.*\bbitis/],
  ['start', /\b(?:baslangic|baslama|baslayis|gidis|start)|^bas\./],
  ['end', /\b(?:bitis|bitim|donus|end\b)|^bit\./],
  ['day', /^(?:tarihi? )?(?:gun|gunu|gunler)$/],
  ['month', /^(?:tarihi? )?(?:ay|ayi|aylar)$/],
  ['year', /^(?:tarihi? )?yili?$/],
  ['date', /\b(?:tarih|dates?\b|zaman)/],
  [
    'place',
    /\b(?:yeri?|ili?|sehir|sehri|ulke|ulkesi|lokasyon|konum|mekan|tesis|place|venue|city|location)\b/,
  ],
  ['other', /\b(?:kategori|brans|disiplin|sorumlu|organizator|duzenleyen|kulup|statu|butce|katilimci)/],
  [
    'name',
    /\b(?:faaliyet|etkinli|organizasyon|yaris|musabaka|turnuva|sampiyona|kurs|egitim|konu|adi?\b|event|name)/,
  ],
] as const;

export type ColumnRole = (typeof ROLE_RULES)[number][0];

export interface Column {
  label: string;
  role?: ColumnRole;
}

const MAX_LABEL_LENGTH = 60;
/** A header can hold a year or an ordinal, as in "1. Etap Tarihi". Any other number is data. */
const DATA_NUMBER = /(?<!\d)\d\d?(?!\d|\. ?\p{L})/u;

export function isEventDateRole(role: ColumnRole | undefined): boolean {
  return role === 'date' || role === 'start' || role === 'end' || role === 'day';
}

function createColumn(text: string): Column {
  const label = foldAligned(text).trim();
  const role =
    label.length > MAX_LABEL_LENGTH ? undefined : ROLE_RULES.find(([, pattern]) => pattern.test(label))?.[0];
  return { label, role };
}

/** Returns the columns when `cells` is a header row. `upperColumns` is a header in the row right above it. */
export function parseHeader(cells: string[], upperColumns: Column[] = []): Column[] | undefined {
  if (cells.some((cell) => DATA_NUMBER.test(cell) || getCellKind(cell) === 'unknown')) return undefined;
  const ownColumns = cells.map(createColumn);
  const knownLabels = new Set(ownColumns.filter(({ role }) => role).map(({ label }) => label));
  if (knownLabels.size < 2 || !ownColumns.some(({ role }) => isEventDateRole(role))) return undefined;

  const columns = ownColumns.map(({ label }, index) => {
    const upperLabel = upperColumns[index]?.label ?? '';
    return createColumn(upperLabel.endsWith(label) ? upperLabel : `${upperLabel} ${label}`);
  });
  // Beside a date column, "Gün" is the weekday or the duration.
  const hasDateColumn = columns.some(({ role }) => role === 'date' || role === 'start');
  return columns.map((column) =>
    hasDateColumn && column.role === 'day' ? { ...column, role: 'other' } : column,
  );
}

import { createPersonName } from '../content/personNames';
import { createRandom } from '../random';
import type { SiteState } from '../SiteState';
import { fillItemText, type SiteItem } from './SiteItem';

const NAME_COUNT = 24;

const SCHEDULE_ROWS = [
  ['Yer', '{city} {venue}'],
  ['Eğitim tarihleri', '{courseDates} {year}'],
  ['Son başvuru tarihi', '{deadlineNumeric}'],
  ['Kontenjan', '{quota} kişi'],
  ['Katılım ücreti', '{fee} TL'],
];

export function getNameRows(site: SiteState, item: SiteItem): string[][] {
  const random = createRandom(site.seed, site.federation.id, 'names', item.id);
  const rows = Array.from({ length: NAME_COUNT }, (_, index) => [
    String(index + 1),
    createPersonName(random),
    random.pickElement(site.sport.cities),
  ]);
  return [['Sıra', 'Adı Soyadı', 'Bölgesi'], ...rows];
}

/** Returns the rows of the table below the item's text, or none. */
export function getItemTableRows(site: SiteState, item: SiteItem): string[][] {
  if (item.template.layout === 'participantList') return getNameRows(site, item);
  if (item.template.layout !== 'deadlineTable') return [];
  return SCHEDULE_ROWS.map((row) => row.map((cell) => fillItemText(item, cell)));
}

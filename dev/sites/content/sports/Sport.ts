/** A title and a body, in the template syntax of `templateText.ts`. */
export type Story = readonly [title: string, body: string];

export interface Sport {
  /** Selects the news templates and the event names that suit the sport. */
  kind: 'individual' | 'team' | 'community';
  /** Limits competitions to these months. All year by default. */
  season?: 'winter' | 'summer';
  /** Each reads correctly before "Türkiye Şampiyonası" or, for a community sport, before "Şenliği". */
  disciplines: readonly string[];
  ageGroups: readonly string[];
  cities: readonly string[];
  /** A possessive compound that follows a city's name: "Olimpik Yüzme Havuzu". */
  venue: string;
  /** The opening rules of the rule book: the field of play, the scoring and the equipment. */
  rules: readonly [field: string, scoring: string, equipment: string];
  /** The newest items of the site. */
  stories: readonly Story[];
}

export const NAMED_AGE_GROUPS = ['Yıldızlar', 'Gençler', 'Büyükler'];
export const COMBAT_AGE_GROUPS = ['Yıldızlar', 'Ümitler', 'Gençler', 'Büyükler'];

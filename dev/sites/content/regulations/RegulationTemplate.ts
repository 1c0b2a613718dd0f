/**
 * Article texts by heading, in order, with one clause per line. `<old|new>` marks the words that the first
 * amendment of a document changes.
 */
export type Articles = Record<string, string>;

export interface RegulationTemplate {
  title: string;
  /** Completes "… ilişkin usul ve esasları belirlemektir", so it ends in the dative case. */
  subject: string;
  articles: Articles;
}

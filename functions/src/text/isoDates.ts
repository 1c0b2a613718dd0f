import type { IsoDate } from '../../../domain/primitives';

export const ISTANBUL_TIME_ZONE = 'Europe/Istanbul';

/** `month` is 1 to 12. Returns `undefined` for a day that does not exist, such as 31 April. */
export function createIsoDate(year: number, month: number, day: number): IsoDate | undefined {
  const date = new Date(Date.UTC(year, month - 1, day));
  if (date.getUTCMonth() !== month - 1 || date.getUTCDate() !== day) return undefined;
  return date.toISOString().slice(0, 10);
}

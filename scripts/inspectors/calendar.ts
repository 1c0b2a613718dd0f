import { extractCalendar } from '../../functions/src/calendars/extractCalendar';
import type { Resource } from '../../functions/src/http/HttpClient';

export async function inspectCalendar(resource: Resource) {
  return { items: (await extractCalendar(resource)).events };
}

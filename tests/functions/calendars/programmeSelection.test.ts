import { expect, test } from 'vitest';
import { createCalendarSite, ORIGIN, PAGE_PATH } from './calendarSite';

const OLD_ROWS = ['Bahar Kupası|24 Nisan 2027|Sinop', 'Yaz Ligi|3 Temmuz 2027|Rize'];
const NEW_ROWS = ['Bahar Kupası|8 Mayıs 2027|Sinop', 'Yaz Ligi|3 Temmuz 2027|Rize'];
const NEW_DATES = ['2027-05-08', '2027-07-03'];

async function crawlStartDates(site: ReturnType<typeof createCalendarSite>): Promise<string[]> {
  await site.runJob();
  return site
    .listEvents()
    .filter(({ removedAt }) => !removedAt)
    .map(({ startDate }) => startDate)
    .sort();
}

test.each([
  ['a date in the link text', '/a.xlsx', 'Takvim (28.01.2027)', '/b.xlsx', 'Takvim (15.02.2027)'],
  ['the upload directory', '/2026/12/takvim.xlsx', 'İndir', '/2027/02/takvim.xlsx', 'İndir'],
  ['a revision word', '/a.xlsx', '2027 Takvimi', '/b.xlsx', '2027 Takvimi (Revize)'],
  ['a revision number', '/takvim-v9.xlsx', 'Takvim', '/takvim-v10.xlsx', 'Takvim'],
])('finds the newest revision by %s', async (_signal, oldPath, oldText, newPath, newText) => {
  const site = createCalendarSite();
  site.setFile(oldPath, OLD_ROWS);
  site.setFile(newPath, NEW_ROWS);
  site.setLinks({ [oldPath]: oldText, [newPath]: newText });

  expect(await crawlStartDates(site)).toEqual(NEW_DATES);
});

test('takes a link that was added later as the newer revision', async () => {
  const site = createCalendarSite();
  site.publishFile(OLD_ROWS, '/a.xlsx');
  await site.runJob();
  site.setFile('/b.xlsx', NEW_ROWS);
  site.setLinks({ '/a.xlsx': 'Takvim', '/b.xlsx': 'Takvim' });

  expect(await crawlStartDates(site)).toEqual(NEW_DATES);
});

test('prefers the file that the page links to over a file in the registry', async () => {
  const site = createCalendarSite(['/eski.xlsx', PAGE_PATH]);
  site.setFile('/eski.xlsx', OLD_ROWS);
  site.publishFile(NEW_ROWS);

  expect(await crawlStartDates(site)).toEqual(NEW_DATES);
});

test('does not return to an old revision when the newest one fails', async () => {
  const site = createCalendarSite(['/eski.xlsx', PAGE_PATH]);
  site.setFile('/eski.xlsx', OLD_ROWS);
  site.publishFile(NEW_ROWS);
  await site.runJob();
  site.responses.delete('/program.xlsx');

  expect(await crawlStartDates(site)).toEqual(NEW_DATES);
});

test('reads a superseded file again once it is the only link of the page', async () => {
  const site = createCalendarSite();
  site.setFile('/a.xlsx', OLD_ROWS);
  site.setFile('/b.xlsx', OLD_ROWS);
  site.setLinks({ '/a.xlsx': 'Takvim', '/b.xlsx': 'Takvim' });
  await site.runJob();
  site.publishFile(NEW_ROWS, '/b.xlsx');

  expect(await crawlStartDates(site)).toEqual(NEW_DATES);
});

test('reads this year’s and next year’s programmes, each with the year of its link', async () => {
  const site = createCalendarSite();
  for (const path of ['/a.xlsx', '/b.xlsx', '/c.xlsx']) site.setFile(path, ['Bahar Kupası|24 Nisan|Sinop']);
  site.setLinks({ '/a.xlsx': '2023 Takvimi', '/b.xlsx': '2027 Takvimi', '/c.xlsx': '2028 Takvimi' });

  expect(await crawlStartDates(site)).toEqual(['2027-04-24', '2028-04-24']);
});

test('keeps the events of one branch when only its file fails', async () => {
  const site = createCalendarSite();
  site.setFile('/deniz.xlsx', NEW_ROWS);
  site.setFile('/salon.xlsx', ['Salon Kupası|5 Haziran 2027|Van']);
  site.setLinks({ '/deniz.xlsx': 'Deniz Küreği Takvimi', '/salon.xlsx': 'Salon Küreği Takvimi' });
  await site.runJob();
  site.responses.delete('/salon.xlsx');

  expect(await crawlStartDates(site)).toEqual(['2027-05-08', '2027-06-05', '2027-07-03']);
});

test('reports a failure of any file that is in use', async () => {
  const site = createCalendarSite(['/deniz.xlsx', '/salon.xlsx']);
  site.setFile('/deniz.xlsx', NEW_ROWS);
  site.setFile('/salon.xlsx', ['Salon Kupası|5 Haziran 2027|Van']);
  await site.runJob();
  site.setFile('/salon.xlsx', []);

  expect(await site.runJob()).toEqual({ state: 'failing', originalUrl: `${ORIGIN}/salon.xlsx` });
});

test('offers this year’s unreadable file although last year’s can be read', async () => {
  const site = createCalendarSite();
  site.setFile('/a.xlsx', ['Bahar Kupası|25 Nisan 2026|Sinop']);
  site.responses.set('/b.png', Buffer.from('\x89PNG\r\n', 'latin1'));
  site.setLinks({ '/a.xlsx': '2026 Takvimi', '/b.png': '2027 Takvimi' });

  expect(await site.runJob()).toEqual({ state: 'failing', originalUrl: `${ORIGIN}/b.png` });
});

test('follows a list of posts through the post to its file', async () => {
  const site = createCalendarSite();
  site.setLinks({ '/haber/41': '2027 Faaliyet Programı Yayımlandı' });
  site.setLinks({ '/ek.xlsx': 'İndir' }, '/haber/41');
  site.setFile('/ek.xlsx', NEW_ROWS);

  expect(await crawlStartDates(site)).toEqual(NEW_DATES);
});

test('does not read the file of one event as a programme', async () => {
  const site = createCalendarSite();
  site.setFile('/a.xlsx', NEW_ROWS);
  site.setFile('/b.xlsx', ['Teknik Toplantı|7 Mayıs 2027|Sinop']);
  site.setLinks({ '/a.xlsx': 'Deniz Küreği', '/b.xlsx': 'Bahar Kupası Reglamanı' });

  expect(await crawlStartDates(site)).toEqual(NEW_DATES);
});

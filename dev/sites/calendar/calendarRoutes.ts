import { getDateParts } from '../content/dates';
import { renderLinkList, renderTable } from '../pages/html';
import { renderPage } from '../pages/layout';
import { renderFile, type Route } from '../server/Route';
import { CALENDAR_PATH } from '../sitePaths';
import type { SiteState } from '../SiteState';
import { CALENDAR_FILE_GENERATORS, getHtmlCalendarRows, type Programme } from './calendarFiles';
import { generateEventsOfYear } from './generateEvents';

function getProgramme(site: SiteState, year: number): Programme {
  const allEvents =
    year === getDateParts(site.startDate).year ? site.events : generateEventsOfYear(site, year);
  const events = allEvents
    .filter(({ isCancelled }) => !isCancelled)
    .sort((left, right) => left.startDate.localeCompare(right.startDate));
  return { federationName: site.federation.name, year, events };
}

export function listCalendarRoutes(site: SiteState): Route[] {
  const format = site.profile.calendarFormat;
  const currentYear = getDateParts(site.startDate).year;
  if (format === 'html') {
    const render = () =>
      renderPage(
        site,
        `${currentYear} Faaliyet Programı`,
        renderTable(getHtmlCalendarRows(getProgramme(site, currentYear))),
      );
    return [{ path: CALENDAR_PATH, render }];
  }

  // The previous year's file comes first, so a crawler that takes the first link reads the wrong one.
  const files = [currentYear - 1, currentYear].map((year) => ({
    path: `/dosyalar/faaliyet-programi-${year}.${format}`,
    text: `${year} Yılı Faaliyet Programı`,
    render: () => renderFile(site, format, getProgramme(site, year), CALENDAR_FILE_GENERATORS[format]),
  }));
  return [
    { path: CALENDAR_PATH, render: () => renderPage(site, 'Faaliyet Programı', renderLinkList(files)) },
    ...files,
  ];
}

import { CATEGORIES } from '../../../domain/announcement';
import { getIstanbulDate } from '../../../domain/isoDates';
import { SOURCE_JOBS } from '../../../domain/sourceStatus';
import type { SimulatedSite } from '../createSite';
import { escapeHtml, renderLink } from '../pages/html';
import { CALENDAR_PATH } from '../sitePaths';
import { AVAILABILITIES } from '../SiteState';
import { POSTPONEMENT_DAYS, type ControlForm, type RecordAction } from './controlActions';

interface RecordRow {
  id: string;
  title: string;
  url: string;
  details: (string | false | undefined)[];
  actions: RecordAction[];
  isInactive: boolean;
}

const INSTRUCTIONS =
  'Change the site, run the matching job, then refresh the app. A removal takes two runs. An edit to an item older than 30 days can go unnoticed.';

const ACTION_LABELS: Record<RecordAction, string> = {
  reviseItem: 'Revise',
  moveDeadline: `Deadline +${POSTPONEMENT_DAYS} days`,
  removeItem: 'Remove',
  restoreItem: 'Restore',
  amendDocument: 'Amend',
  reuploadDocument: 'Re-upload',
  unlistDocument: 'Unlist',
  moveEvent: `Move +${POSTPONEMENT_DAYS} days`,
  cancelEvent: 'Cancel',
};

function renderButton(label: string, form: ControlForm): string {
  const inputs = Object.entries(form).map(
    ([name, value]) => `<input type="hidden" name="${name}" value="${escapeHtml(value)}">`,
  );
  return `<form method="post">${inputs.join('')}<button>${label}</button></form>`;
}

function renderOptions(values: readonly string[], selectedValue?: string): string {
  return values
    .map((value) => `<option${value === selectedValue ? ' selected' : ''}>${value}</option>`)
    .join('');
}

function renderSection(title: string, rows: RecordRow[]): string {
  const entries = rows.map(
    ({ id, title, url, details, actions, isInactive }) => `<li${isInactive ? ' class="inactive"' : ''}>
      <div>${renderLink({ path: url, text: title })}<small>${escapeHtml(details.filter(Boolean).join(' · '))}</small></div>
      ${actions.map((action) => renderButton(ACTION_LABELS[action], { action, id })).join('')}</li>`,
  );
  return `<details open><summary>${title} (${rows.length})</summary><ul>${entries.join('\n')}</ul></details>`;
}

function listItemRows(site: SimulatedSite): RecordRow[] {
  return site.listItems().map((item) => {
    const editActions: RecordAction[] = item.deadline ? ['moveDeadline', 'reviseItem'] : ['reviseItem'];
    return {
      ...item,
      details: [
        getIstanbulDate(new Date(item.publishedAt)),
        item.category,
        item.deadline && `deadline ${item.deadline}`,
        item.revisionCount > 0 && 'revised',
      ],
      actions: item.isRemoved ? ['restoreItem'] : [...editActions, 'removeItem'],
      isInactive: item.isRemoved,
    };
  });
}

function listDocumentRows(site: SimulatedSite): RecordRow[] {
  return site.listDocuments().map((document) => ({
    ...document,
    url: document.linkUrl,
    details: [
      document.kind,
      document.format,
      document.variant !== 'plain' && document.variant,
      document.amendmentCount > 0 && 'amended',
    ],
    actions: document.isListed ? ['amendDocument', 'reuploadDocument', 'unlistDocument'] : [],
    isInactive: !document.isListed,
  }));
}

function listEventRows(site: SimulatedSite): RecordRow[] {
  return site.listEvents().map((event) => ({
    id: event.id,
    title: event.name,
    url: site.origin + CALENDAR_PATH,
    details: [`${event.startDate} to ${event.endDate}`, event.place],
    actions: event.isCancelled ? [] : ['moveEvent', 'cancelEvent'],
    isInactive: event.isCancelled,
  }));
}

function renderSiteLink(site: SimulatedSite, isSelected: boolean): string {
  const badge = site.getAvailability() === 'up' ? '' : ` <mark>${site.getAvailability()}</mark>`;
  const name = escapeHtml(site.entry.federation.branchName);
  return `<a href="/?site=${site.federationId}"${isSelected ? ' aria-current="page" autofocus' : ''}>${name}${badge}</a>`;
}

export function renderControlPage(
  sites: SimulatedSite[],
  site: SimulatedSite,
  message: string | null,
): string {
  return `<!doctype html><html lang="en"><head><meta charset="utf-8"><title>Simulated sites · Saha Bülteni</title>
    <meta name="viewport" content="width=device-width, initial-scale=1"><link rel="stylesheet" href="/control.css"></head>
    <body><nav><h2>Simulated sites</h2>${sites.map((other) => renderSiteLink(other, other === site)).join('')}</nav>
    <main><h1>${escapeHtml(site.entry.federation.name)}</h1>
    <p>${renderLink({ path: site.origin, text: site.origin })} · ${site.getProfile().platform}</p>
    <p role="status">${escapeHtml(message ?? INSTRUCTIONS)}</p>
    <section>
      <h3>Run now</h3><div>${SOURCE_JOBS.map((job) => renderButton(`Crawl ${job}`, { action: 'runJob', job })).join('')}</div>
      <h3>New item</h3><form method="post">
        <select name="category" aria-label="Category">${renderOptions(CATEGORIES)}</select>
        <input name="title" aria-label="Title" placeholder="Title (generated when empty)">
        <button name="action" value="publishItem">Publish</button></form>
      <h3>Site</h3><div><form method="post">
        <select name="availability" aria-label="Availability">${renderOptions(AVAILABILITIES, site.getAvailability())}</select>
        <button name="action" value="setAvailability">Set availability</button></form>
        ${renderButton('Migrate CMS', { action: 'migrateCms' })}</div>
    </section>
    ${renderSection('Announcements', listItemRows(site))}
    ${renderSection('Documents', listDocumentRows(site))}
    ${renderSection('Events', listEventRows(site))}</main></body></html>`;
}

import { screen } from '@testing-library/react-native';
import { buildAnnouncement } from '../support/records';
import {
  listTexts,
  pressButton,
  pressElement,
  pressRadio,
  pressText,
  renderApp,
  typeText,
} from '../support/renderApp';
import { createTestServices, storeFollows } from '../support/testServices';

const ANNOUNCEMENTS = [
  buildAnnouncement({
    title: 'Duyuru: okçuluk',
    federationId: 'okculuk',
    publishedAt: '2027-03-01T06:06:00.000Z',
  }),
  buildAnnouncement({
    title: 'Duyuru: ortak seminer',
    category: 'seminar',
    refereeTopic: 'seminar',
    publishedAt: '2027-02-28T10:00:00.000Z',
  }),
  buildAnnouncement({
    title: 'Duyuru: aday hakem',
    federationId: 'voleybol',
    category: 'referee',
    refereeTopic: 'course',
    publishedAt: '2027-02-26T10:00:00.000Z',
  }),
];

const renderFeed = (announcements = ANNOUNCEMENTS) => renderApp(createTestServices({ announcements }));
const listTitles = () => listTexts(/^Duyuru: /);

async function filterByFederation(branchName: string) {
  await pressButton('Filter');
  await typeText('Search federations', branchName);
  await pressElement(screen.getByRole('checkbox', { name: branchName }));
}

test('lists announcements newest first', async () => {
  await renderFeed();

  expect(listTitles()).toEqual(['Duyuru: okçuluk', 'Duyuru: ortak seminer', 'Duyuru: aday hakem']);
});

test('pins the announcements of a starred federation', async () => {
  const services = createTestServices({ announcements: ANNOUNCEMENTS });
  storeFollows(services, ['voleybol']);

  await renderApp(services);

  expect(listTitles()).toEqual(['Duyuru: aday hakem', 'Duyuru: okçuluk', 'Duyuru: ortak seminer']);
});

test('a card shows the federation, date, title, summary and category', async () => {
  await renderFeed([
    buildAnnouncement({ title: 'Vize semineri', summary: 'Ankara’da yapılacak.', category: 'seminar' }),
  ]);

  expect(screen.getByRole('link')).toHaveTextContent(
    /Yüzme.*2 h ago.*Vize semineri.*Ankara’da yapılacak\..*Seminar/,
  );
});

test.each([
  [{ publishedAt: '2027-02-28T21:00:00.000Z' }, 'Today'],
  [{ isDateUnknown: true }, 'No date given'],
])('a card invents no time for %j', async (overrides, expected) => {
  await renderFeed([buildAnnouncement(overrides)]);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test.each([
  ['2027-03-26', 'Apply by 26 Mar'],
  ['2027-03-04', '3 days left'],
  ['2027-03-01', 'Closes today'],
  ['2027-02-28', 'Closed'],
])('a card shows the deadline %s as "%s"', async (deadline, expected) => {
  await renderFeed([buildAnnouncement({ deadline })]);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('the referee pill includes announcements for coaches and referees together', async () => {
  await renderFeed();

  await pressRadio('Referee');

  expect(listTitles()).toEqual(['Duyuru: ortak seminer', 'Duyuru: aday hakem']);
});

test('the filter sheet filters by federation', async () => {
  await renderFeed();

  await filterByFederation('Voleybol');
  await pressButton('Show 1 announcement');

  expect(listTitles()).toEqual(['Duyuru: aday hakem']);
});

test('a filter without matches offers to clear itself', async () => {
  await renderFeed();
  await pressRadio('Level');

  await pressButton('Clear filters');

  expect(listTitles()).toHaveLength(3);
});

test('opening an announcement clears its unread dot', async () => {
  await renderFeed();

  await pressText('Duyuru: okçuluk');
  await pressButton('Back');

  expect(screen.getAllByLabelText('Unread')).toHaveLength(2);
});

test('says that a followed site is blocked and links to it', async () => {
  const services = createTestServices({ announcements: ANNOUNCEMENTS });
  services.catalogApi.sourceStatuses = { basketbol: { announcements: { state: 'blocked' } } };
  storeFollows(services, ['basketbol']);
  await renderApp(services);

  await pressButton('Open the site');

  expect(screen.getByText('Basketbol: Site refuses access')).toBeOnTheScreen();
  expect(services.device.openedUrls).toEqual(['https://www.tbf.org.tr']);
});

test('warns about a followed site whose last successful crawl is a day old', async () => {
  const services = createTestServices();
  services.catalogApi.sourceStatuses = {
    yuzme: { announcements: { state: 'ok', lastSuccessAt: '2027-02-28T06:00:00.000Z' } },
  };
  storeFollows(services, ['yuzme']);

  await renderApp(services);

  expect(screen.getByText('Yüzme: Site cannot be read')).toBeOnTheScreen();
});

test('shows the empty state when the server has no announcements', async () => {
  await renderFeed([]);

  expect(screen.getByText('No announcements yet')).toBeOnTheScreen();
});

test('is in Turkish on a Turkish phone', async () => {
  const services = createTestServices({ announcements: ANNOUNCEMENTS });
  services.device.languageCode = 'tr';

  await renderApp(services);

  expect(screen.getByText('TÜM DUYURULAR')).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { shiftDate } from '../../domain/isoDates';
import { REMOVED_AT } from '../support/plannerRecords';
import { buildEvent } from '../support/records';
import {
  changeConnection,
  listTexts,
  pressButton,
  pressElement,
  pressRadio,
  pressTab,
  renderApp,
  runAndFlush,
  typeText,
} from '../support/renderApp';
import { createTestServices, setOnline, storeFollows } from '../support/testServices';

const SWIMMING = buildEvent({ name: 'Bahar Kupası' });
const BOXING = buildEvent({
  name: 'Ring Kupası',
  federationId: 'boks',
  startDate: '2027-04-30',
  endDate: '2027-05-02',
  place: undefined,
});
const NEXT_YEAR = buildEvent({
  name: 'Kış Kupası',
  federationId: 'gures',
  startDate: '2028-01-15',
  endDate: '2028-01-15',
  year: 2028,
});
const EVENTS = [SWIMMING, BOXING, NEXT_YEAR];

/** One event each Saturday from 2 January. Week 10 is the first after 1 March. */
const WEEKLY_EVENTS = Array.from({ length: 50 }, (_, index) => {
  const date = shiftDate('2027-01-02', index * 7);
  return buildEvent({ name: `Hafta ${index + 1}`, startDate: date, endDate: date });
});

/** Every row has this height under Jest. */
const ROW_HEIGHT = 80;

/** Returns the index of the row under the sticky month header, after the last programmatic scroll. */
const getAnchorRowIndex = () => ScrollView.prototype.scrollTo.mock.lastCall[0].y / ROW_HEIGHT + 1;

function getRowIndex(name: string): number {
  let element = screen.getByText(name);
  while (element.props.index === undefined) element = element.parent;
  return element.props.index;
}

async function openCalendar(events = EVENTS, { followedIds = [], sourceStatuses = {} } = {}) {
  const services = createTestServices({ events });
  services.catalogApi.sourceStatuses = sourceStatuses;
  storeFollows(services, followedIds);
  await renderApp(services);
  await pressTab('Calendar');
  return services;
}

const tapReminder = (services, eventId: string) =>
  runAndFlush(() => services.localNotifications.emitOpen({ type: 'event', eventId }));

test('lists the current year by month, with federation, name, dates and place', async () => {
  await openCalendar();

  expect([...new Set(listTexts(/[A-Z] 202\d|Kupası|Yüzme|Boks|March|April/))]).toEqual([
    'MARCH 2027',
    'Yüzme',
    'Bahar Kupası',
    '20–22 March · Trabzon',
    'APRIL 2027',
    'Boks',
    'Ring Kupası',
    '30 April – 2 May',
  ]);
});

test('opens at the first event that is not over', async () => {
  await openCalendar(WEEKLY_EVENTS);

  expect(getAnchorRowIndex()).toBe(getRowIndex('Hafta 10'));
});

test('scrolls to the event of a tapped reminder', async () => {
  const services = await openCalendar(WEEKLY_EVENTS);

  await tapReminder(services, WEEKLY_EVENTS[15].id);

  expect(getAnchorRowIndex()).toBe(getRowIndex('Hafta 16'));
});

test('"Today" scrolls back to today', async () => {
  const services = await openCalendar(WEEKLY_EVENTS);
  await tapReminder(services, WEEKLY_EVENTS[15].id);

  await pressButton('Today');

  expect(getAnchorRowIndex()).toBe(getRowIndex('Hafta 10'));
});

test('a second tap on the tab scrolls back to today', async () => {
  const services = await openCalendar(WEEKLY_EVENTS);
  await tapReminder(services, WEEKLY_EVENTS[15].id);

  await pressTab('Calendar');

  expect(getAnchorRowIndex()).toBe(getRowIndex('Hafta 10'));
});

test('keeps its scroll position while the user visits another tab', async () => {
  await openCalendar(WEEKLY_EVENTS);
  await pressButton('Today');
  await pressTab('More');
  ScrollView.prototype.scrollTo.mockClear();

  await pressTab('Calendar');

  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
});

test('a second link to the same event scrolls to it again', async () => {
  const services = await openCalendar(WEEKLY_EVENTS);
  await tapReminder(services, WEEKLY_EVENTS[15].id);
  ScrollView.prototype.scrollTo.mockClear();

  await tapReminder(services, WEEKLY_EVENTS[15].id);

  expect(getAnchorRowIndex()).toBe(getRowIndex('Hafta 16'));
});

test('starts with the followed federations', async () => {
  await openCalendar(EVENTS, { followedIds: ['boks'] });

  expect(listTexts(/Kupası/)).toEqual(['Ring Kupası']);
});

test('switches from the followed federations to all', async () => {
  await openCalendar(EVENTS, { followedIds: ['boks'] });

  await pressButton('Federation: Following');
  await pressRadio('All branches');
  await pressButton('Show 2 events');

  expect(listTexts(/Kupası/)).toEqual(['Bahar Kupası', 'Ring Kupası']);
});

test('filters by federation', async () => {
  await openCalendar();

  await pressButton('Federation: All branches');
  await typeText('Search federations', 'boks');
  await pressElement(screen.getAllByRole('checkbox', { name: /^Boks/ })[0]);
  await pressButton('Show 1 event');

  expect(listTexts(/Kupası/)).toEqual(['Ring Kupası']);
});

test('filters by year', async () => {
  await openCalendar();

  await pressButton('Year: 2027');
  await pressRadio(/2028/);

  expect(listTexts(/Kupası|January/)).toEqual(['Kış Kupası', '15 January 2028 · Trabzon']);
});

test('a search result brings its event into view whatever the filter', async () => {
  await openCalendar(EVENTS, { followedIds: ['boks'] });
  await pressButton('Search');
  await runAndFlush(() => screen.getByRole('searchbox').props.onChangeText('kış'));
  await runAndFlush();

  await pressButton(/Kış/);

  expect(listTexts(/Kupası/)).toEqual(['Kış Kupası']);
  expect(screen.getByRole('button', { name: 'Federation: Güreş' })).toBeOnTheScreen();
});

test('says so when a linked event is unknown', async () => {
  const services = await openCalendar();

  await tapReminder(services, 'unknown');

  expect(screen.getByText('That event is not in the calendar')).toBeOnTheScreen();
});

test('a moved event shows its earlier date', async () => {
  await openCalendar([{ ...SWIMMING, previousStartDate: '2027-03-13' }]);

  expect(screen.getByText('Moved from 13 March')).toBeOnTheScreen();
});

test('hides a cancelled event that the user had not planned for', async () => {
  await openCalendar([{ ...SWIMMING, removedAt: REMOVED_AT }, BOXING]);

  expect(listTexts(/Kupası/)).toEqual(['Ring Kupası']);
});

describe('an unreadable programme', () => {
  const sourceStatuses = {
    hokey: { calendar: { state: 'failing', originalUrl: 'https://hokey.example/program.pdf' } },
    judo: { calendar: { state: 'failing', originalUrl: 'https://judo.example/program.pdf' } },
    boks: { calendar: { state: 'blocked' } },
  };

  test('offers its original file', async () => {
    const { device } = await openCalendar(EVENTS, { followedIds: ['hokey'], sourceStatuses });

    await pressButton('Open original');

    expect(device.openedUrls).toEqual(['https://hokey.example/program.pdf']);
  });

  test('offers the site when no file is known', async () => {
    await openCalendar(EVENTS, { followedIds: ['boks'], sourceStatuses });

    expect(screen.getByRole('button', { name: 'Open the site' })).toBeOnTheScreen();
  });

  test.each([
    [['hokey', 'judo'], 'Show'],
    [[], 'Unreadable programmes'],
  ])('is listed with the others when the followed federations are %j', async (followedIds, buttonName) => {
    const { device } = await openCalendar(EVENTS, { followedIds, sourceStatuses });

    await pressButton(buttonName);
    await pressButton(/Judo/);

    expect(device.openedUrls).toEqual(['https://judo.example/program.pdf']);
  });
});

test.each([
  ['gures', 'Show 2028', ['Kış Kupası']],
  ['judo', 'Show all branches', ['Bahar Kupası', 'Ring Kupası']],
])('an empty year of %s offers "%s"', async (federationId, buttonName, expectedNames) => {
  await openCalendar(EVENTS, { followedIds: [federationId] });

  await pressButton(buttonName);

  expect(listTexts(/Kupası/)).toEqual(expectedNames);
});

test('an empty calendar offers a refresh', async () => {
  const services = await openCalendar([]);
  services.catalogApi.publishRecords('events', [SWIMMING]);

  await pressButton('Refresh');

  expect(listTexts(/Kupası/)).toEqual(['Bahar Kupası']);
});

test('shows a skeleton during the first sync', async () => {
  const services = createTestServices();
  services.catalogApi.fetchStatus = () => new Promise(() => undefined);
  await renderApp(services);

  await pressTab('Calendar');

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});

test('shows the offline state on a first launch without a connection', async () => {
  const services = createTestServices({ events: EVENTS });
  setOnline(services, false);
  await renderApp(services);

  await pressTab('Calendar');

  expect(screen.getByText('You are offline')).toBeOnTheScreen();
});

test('offline, shows the stored events under the age of the copy', async () => {
  const services = await openCalendar([SWIMMING]);

  await changeConnection(services, false);

  expect(listTexts(/Data as of|Kupası/)).toEqual(['Data as of 01.03 09:41', 'Bahar Kupası']);
});

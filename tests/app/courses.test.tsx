import { screen } from '@testing-library/react-native';
import { buildAnnouncement } from '../support/records';
import {
  changeConnection,
  listTexts,
  pressButton,
  pressElement,
  pressRadio,
  pressTab,
  renderApp,
} from '../support/renderApp';
import { createTestServices, setOnline } from '../support/testServices';

const ANNOUNCEMENTS = [
  buildAnnouncement({
    title: 'Duyuru: kurs',
    category: 'course',
    federationId: 'atletizm',
    deadline: '2027-03-19',
    publishedAt: '2027-02-28T10:00:00.000Z',
  }),
  buildAnnouncement({
    title: 'Duyuru: seminer',
    category: 'seminar',
    deadline: '2027-03-01',
    publishedAt: '2027-02-27T10:00:00.000Z',
  }),
  buildAnnouncement({
    title: 'Duyuru: kademe',
    category: 'level',
    deadline: '2027-02-28',
    publishedAt: '2027-02-26T10:00:00.000Z',
  }),
  buildAnnouncement({
    title: 'Duyuru: hakem',
    category: 'referee',
    refereeTopic: 'course',
    deadline: '2027-03-10',
  }),
  buildAnnouncement({ title: 'Duyuru: genel' }),
];

async function openCourses(services = createTestServices({ announcements: ANNOUNCEMENTS })) {
  await renderApp(services);
  await pressTab('Courses');
  return services;
}

test('lists course, seminar and level announcements only', async () => {
  await openCourses();

  expect(listTexts(/^Duyuru: /)).toEqual(['Duyuru: kurs', 'Duyuru: seminer', 'Duyuru: kademe']);
});

test('"Open for application" lists open deadlines, earliest first', async () => {
  await openCourses();

  await pressRadio('Open for application');

  expect(listTexts(/^Duyuru: /)).toEqual(['Duyuru: seminer', 'Duyuru: kurs']);
});

test('filters by category', async () => {
  await openCourses();

  await pressRadio('Level');

  expect(listTexts(/^Duyuru: /)).toEqual(['Duyuru: kademe']);
});

test('filters by federation', async () => {
  await openCourses();

  await pressButton('Filter');
  await pressElement(screen.getByRole('checkbox', { name: 'Atletizm' }));
  await pressButton('Show 1 announcement');

  expect(listTexts(/^Duyuru: /)).toEqual(['Duyuru: kurs']);
});

test('shows the empty state without courses', async () => {
  await openCourses(createTestServices());

  expect(screen.getByText('No courses yet')).toBeOnTheScreen();
});

test('shows the data age offline', async () => {
  await changeConnection(await openCourses(), false);

  expect(screen.getByText('Data as of 01.03 09:41')).toBeOnTheScreen();
});

test('shows the offline state before the first sync', async () => {
  const services = createTestServices();
  setOnline(services, false);

  await openCourses(services);

  expect(screen.getByText('You are offline')).toBeOnTheScreen();
});

test('shows skeletons during the first sync', async () => {
  const services = createTestServices();
  services.catalogApi.fetchStatus = () => new Promise(() => undefined);

  await openCourses(services);

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

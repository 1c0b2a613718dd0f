import { screen } from '@testing-library/react-native';
import { buildAnnouncement } from '../support/records';
import {
  changeConnection,
  listTexts,
  openFromMore,
  pressButton,
  pressElement,
  pressRadio,
  renderApp,
} from '../support/renderApp';
import { createTestServices, setOnline, storeFollows } from '../support/testServices';

const ANNOUNCEMENTS = [
  buildAnnouncement({
    title: 'Duyuru: aday hakem',
    category: 'referee',
    refereeTopic: 'course',
    federationId: 'atletizm',
    publishedAt: '2027-02-28T10:00:00.000Z',
  }),
  buildAnnouncement({
    title: 'Duyuru: terfi',
    category: 'referee',
    refereeTopic: 'promotion',
    publishedAt: '2027-02-27T10:00:00.000Z',
  }),
  buildAnnouncement({
    title: 'Duyuru: ortak seminer',
    category: 'seminar',
    refereeTopic: 'seminar',
    publishedAt: '2027-02-26T10:00:00.000Z',
  }),
  buildAnnouncement({ title: 'Duyuru: antrenör kursu', category: 'course' }),
];

async function openReferee(
  followedIds = [],
  services = createTestServices({ announcements: ANNOUNCEMENTS }),
) {
  storeFollows(services, followedIds);
  await renderApp(services);
  await pressButton('Referees');
  return services;
}

test('lists every federation when none is followed', async () => {
  await openReferee();

  expect(listTexts(/^Duyuru: /)).toEqual(['Duyuru: aday hakem', 'Duyuru: terfi', 'Duyuru: ortak seminer']);
});

test('lists the followed federations only', async () => {
  await openReferee(['yuzme']);

  expect(listTexts(/^Duyuru: /)).toEqual(['Duyuru: terfi', 'Duyuru: ortak seminer']);
});

test('filters by topic', async () => {
  await openReferee();

  await pressRadio('Promotion');

  expect(listTexts(/^Duyuru: /)).toEqual(['Duyuru: terfi']);
});

test('the federation filter reaches a federation that is not followed', async () => {
  await openReferee(['yuzme']);

  await pressButton('Filter');
  await pressElement(screen.getByRole('checkbox', { name: 'Atletizm' }));
  await pressButton('Show 1 announcement');

  expect(listTexts(/^Duyuru: /)).toEqual(['Duyuru: aday hakem']);
});

test('says that the followed federations have no referee announcements', async () => {
  await openReferee(['boks']);

  expect(screen.getByText(/federations that you follow have no referee announcements/)).toBeOnTheScreen();
});

test('a topic without matches offers to clear the filter', async () => {
  await openReferee();

  await pressRadio('Assignment');

  expect(screen.getByRole('button', { name: 'Clear filters' })).toBeOnTheScreen();
});

test('shows the data age offline', async () => {
  await changeConnection(await openReferee(), false);

  expect(screen.getByText('Data as of 01.03 09:41')).toBeOnTheScreen();
});

test('shows the offline state before the first sync', async () => {
  const services = createTestServices();
  setOnline(services, false);

  await openReferee([], services);

  expect(screen.getByText('You are offline')).toBeOnTheScreen();
});

test('opens from More, which counts the unread referee announcements', async () => {
  await renderApp(createTestServices({ announcements: ANNOUNCEMENTS }));

  await openFromMore(/3 new/);

  expect(listTexts(/^Duyuru: /)).toHaveLength(3);
});

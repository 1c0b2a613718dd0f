import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { buildAnnouncement } from '../support/records';
import { pressButton, pressText, renderApp } from '../support/renderApp';
import { createTestServices, setOnline } from '../support/testServices';

const SOURCE_URL = 'https://federasyon.example/vize';

async function openDetail(overrides = {}) {
  const announcement = buildAnnouncement({ title: 'Vize semineri', sourceUrl: SOURCE_URL, ...overrides });
  const services = await renderApp(createTestServices({ announcements: [announcement] }));
  await pressText('Vize semineri');
  return services;
}

async function launchWithLink(url: string, services) {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValueOnce(url);
  await renderApp(services);
}

test('shows the summary with the source notice', async () => {
  await openDetail({ summary: 'Seminer Ankara’da yapılacak.' });

  expect(screen.getByText('Seminer Ankara’da yapılacak.')).toBeOnTheScreen();
  expect(screen.getByText(/original text is binding/)).toBeOnTheScreen();
});

test('explains a missing summary', async () => {
  await openDetail({ summary: '' });

  expect(screen.getByText('No summary')).toBeOnTheScreen();
});

test('marks a revised announcement as updated', async () => {
  await openDetail({ revisedAt: '2027-03-01T06:00:00.000Z' });

  expect(screen.getByText('Updated')).toBeOnTheScreen();
});

test.each([
  ['2027-03-26', '25 days left'],
  ['2027-03-02', 'Closes tomorrow'],
  ['2027-03-01', 'Closes today'],
  ['2027-02-20', 'Closed'],
])('the deadline card shows %s as "%s"', async (deadline, expected) => {
  await openDetail({ deadline });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('"Open original" opens the source in the in-app browser', async () => {
  const { device } = await openDetail();

  await pressButton('Open original');

  expect(device.openedUrls).toEqual([SOURCE_URL]);
});

test('says so when the browser cannot open', async () => {
  const { device } = await openDetail();
  device.openWebPage = () => Promise.reject(new Error('No browser'));

  await pressButton('Open original');

  expect(screen.getByText(/could not be opened/)).toBeOnTheScreen();
});

test('opens an attachment', async () => {
  const attachment = {
    title: 'Seminer programı',
    url: 'https://federasyon.example/program.pdf',
    format: 'pdf',
  };
  const { device } = await openDetail({ attachments: [attachment] });

  await pressText('Seminer programı');

  expect(device.openedUrls).toEqual([attachment.url]);
});

test('shares the title and the source URL', async () => {
  const { device } = await openDetail();

  await pressButton('Share');

  expect(device.sharedTexts).toEqual([`Vize semineri\n${SOURCE_URL}`]);
});

test('shows one ad first on the free tier', async () => {
  const { adService } = await openDetail();

  expect(adService.shownCount).toBe(1);
});

test('opens without an ad when the ad fails to load', async () => {
  const services = createTestServices({ announcements: [buildAnnouncement({ title: 'Vize semineri' })] });
  services.adService.shouldFailLoad = true;
  await renderApp(services);

  await pressText('Vize semineri');

  expect(screen.getByText('Open original')).toBeOnTheScreen();
});

test('a deep link opens the announcement', async () => {
  await launchWithLink(
    'sahabulteni://announcements/vize',
    createTestServices({ announcements: [buildAnnouncement({ id: 'vize' })] }),
  );

  expect(screen.getByText('Open original')).toBeOnTheScreen();
});

test('a link to an unknown announcement says that it was not found', async () => {
  await launchWithLink('sahabulteni://announcements/unknown', createTestServices());

  expect(screen.getByText('Announcement not found')).toBeOnTheScreen();
});

test('offline, a link to an announcement that has not synced offers a retry', async () => {
  const services = createTestServices();
  setOnline(services, false);

  await launchWithLink('sahabulteni://announcements/vize', services);

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

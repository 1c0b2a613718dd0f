import { screen } from '@testing-library/react-native';
import { buildAnnouncement } from '../support/records';
import { pressText, renderApp } from '../support/renderApp';
import { createTestServices } from '../support/testServices';

test('opens an announcement', async () => {
  await renderApp(createTestServices({ announcements: [buildAnnouncement({ title: 'Kurs' })] }));
  await pressText('Kurs');
  expect(screen.getByText('Open original')).toBeOnTheScreen();
});

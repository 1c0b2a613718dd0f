import { screen } from '@testing-library/react-native';
import { AnnouncementChips } from '../../components/announcements/AnnouncementChips';
import { FederationTile } from '../../components/IconTile';
import { buildAnnouncement } from '../support/records';
import { openFromMore, pressButton, pressElement, renderApp } from '../support/renderApp';
import { createTestServices } from '../support/testServices';

// Every card and every federation row renders one FederationTile, so its calls count row renders.
jest.mock('../../components/IconTile', () => {
  const actual = jest.requireActual('../../components/IconTile');
  return { ...actual, FederationTile: jest.fn(actual.FederationTile) };
});
jest.mock('../../components/announcements/AnnouncementChips', () => ({
  AnnouncementChips: jest.fn(() => null),
}));

const ANNOUNCEMENTS = ['yuzme', 'boks', 'atletizm'].map((federationId) =>
  buildAnnouncement({ federationId }),
);

const getRenderedFederationIds = () => [
  ...new Set(FederationTile.mock.calls.map(([props]) => props.federationId)),
];

test('saving an announcement re-renders no card', async () => {
  await renderApp(createTestServices({ announcements: ANNOUNCEMENTS }));
  FederationTile.mockClear();

  await pressElement(screen.getAllByRole('button', { name: 'Save' })[0]);

  expect(getRenderedFederationIds()).toEqual([]);
});

test('starring a federation re-renders no row of another federation', async () => {
  await renderApp(createTestServices({ announcements: ANNOUNCEMENTS }));
  await openFromMore(/Federations/);
  FederationTile.mockClear();

  await pressButton('Follow Atletizm');

  expect(getRenderedFederationIds().filter((id) => id !== 'atletizm')).toEqual([]);
});

test('a render error shows a retry that brings the app back', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  AnnouncementChips.mockImplementation(() => {
    throw new Error('Render failure');
  });
  await renderApp(createTestServices({ announcements: ANNOUNCEMENTS }));
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  AnnouncementChips.mockImplementation(() => null);

  await pressButton('Try again');

  expect(screen.getAllByRole('link')).toHaveLength(3);
});

import { screen } from '@testing-library/react-native';
import { THEME_COLORS } from '../../constants/theme';
import {
  downloadFromRow,
  getPdfProps,
  navigateToFederation,
  openViewer,
  pressDocumentRow,
  TITLE,
} from '../support/libraryScreens';
import {
  changeConnection,
  pressButton,
  pressRadio,
  pressText,
  restartApp,
  runAndFlush,
  typeText,
} from '../support/renderApp';

const ACTIVE_MATCH_STYLE = { backgroundColor: THEME_COLORS.dark.accent };

async function submitPageNumber(text: string) {
  await pressText('1 / 3');
  await typeText('Page number (1–3)', text);
  await pressText('Go');
}

async function findInDocument(query: string) {
  await openViewer({ format: 'html' });
  await typeText('Find in document', query);
}

test('shows the source notice and the age of the copy', async () => {
  await openViewer();

  expect(screen.getByText(/original text is binding/)).toBeOnTheScreen();
  expect(screen.getByText(/Today 09:41/)).toBeOnTheScreen();
});

test('opens the original in the in-app browser', async () => {
  const { services, document } = await openViewer();

  await pressText('Open original');

  expect(services.device.openedUrls).toEqual([document.fileUrl]);
});

test('jumps to a page', async () => {
  await openViewer();

  await submitPageNumber('3');

  expect(getPdfProps().pageNumber).toBe(3);
  expect(screen.getByText('3 / 3')).toBeOnTheScreen();
});

test('rejects a page number beyond the document', async () => {
  await openViewer();

  await submitPageNumber('4');

  expect(screen.getByText('Enter a number from 1 to 3.')).toBeOnTheScreen();
});

test('remembers the last page across a restart', async () => {
  const { services } = await openViewer();
  await runAndFlush(() => getPdfProps().onPageChange(2));

  await restartApp(services);
  await navigateToFederation();
  await pressDocumentRow();

  expect(getPdfProps().pageNumber).toBe(2);
});

test('opens only the web links of a PDF', async () => {
  const { services } = await openViewer();

  await runAndFlush(() =>
    ['file:///belge.pdf', 'https://federasyon.example/'].forEach(getPdfProps().onLinkPress),
  );

  expect(services.device.openedUrls).toEqual(['https://federasyon.example/']);
});

test('shows the text offline after only the pages were opened', async () => {
  const { services } = await openViewer();
  await changeConnection(services, false);

  await pressRadio('Text');

  expect(screen.getByText('Amaç ve kapsam')).toBeOnTheScreen();
});

test('opens a Word document as text', async () => {
  await openViewer({ format: 'docx', fileUrl: 'https://federasyon.example/talimat.docx' });

  expect(screen.getByText('Amaç ve kapsam')).toBeOnTheScreen();
});

test('find highlights the first match and counts all', async () => {
  await findInDocument('vize');

  expect(screen.getByText('vizesi')).toHaveStyle(ACTIVE_MATCH_STYLE);
  expect(screen.getByText('1 of 2 matches · page 2')).toBeOnTheScreen();
});

test.each(['Next match', 'Previous match'])(
  '"%s" moves to the other match and wraps around',
  async (label) => {
    await findInDocument('vize');

    await pressButton(label);
    expect(screen.getByText('VİZE')).toHaveStyle(ACTIVE_MATCH_STYLE);

    await pressButton(label);
    expect(screen.getByText('1 of 2 matches · page 2')).toBeOnTheScreen();
  },
);

test('find says when nothing matches', async () => {
  await findInDocument('zeplin');

  expect(screen.getByText('No matches')).toBeOnTheScreen();
});

test('a Search hit opens the text with its match highlighted', async () => {
  await downloadFromRow();
  await pressButton('Search');
  await typeText('Announcements, events, documents', 'ucret');

  await pressText('ücreti');

  expect(screen.getByText('ücreti')).toHaveStyle(ACTIVE_MATCH_STYLE);
});

test('says that a scan has no text', async () => {
  await openViewer({ textStatus: 'scanned' }, ['']);

  await pressRadio('Text');

  expect(screen.getByText('This document is a scan')).toBeOnTheScreen();
});

test('says that an encrypted file cannot be opened', async () => {
  await openViewer({ textStatus: 'encrypted' }, []);

  expect(screen.getByText('This document is encrypted')).toBeOnTheScreen();
});

test('downloads a PDF again when it cannot be rendered', async () => {
  await openViewer();
  await runAndFlush(() => getPdfProps().onError(new Error('Load pdf failed')));

  await pressText('Download again');

  expect(screen.getByTestId('pdf-view')).toBeOnTheScreen();
});

test('downloads a document again when its stored text is corrupt', async () => {
  const { services } = await openViewer();
  services.fileStorage.files.set(getPdfProps().path.replace('.pdf', '.pages.json'), '["Ama');
  await pressRadio('Text');

  await pressText('Download again');

  expect(screen.getByText('Amaç ve kapsam')).toBeOnTheScreen();
});

test('shares the file under its title', async () => {
  const { services } = await openViewer();

  await pressButton('Share');

  expect(services.documentFiles.sharedFiles).toEqual([
    { path: getPdfProps().path, fileName: `${TITLE}.pdf`, mimeType: 'application/pdf' },
  ]);
});

test('shares a web page as a link', async () => {
  const { services, document } = await openViewer({ format: 'html' });

  await pressButton('Share');

  expect(services.device.sharedTexts).toEqual([`${TITLE}\n${document.fileUrl}`]);
});

test('reports a failed share', async () => {
  const { services } = await openViewer();
  services.documentFiles.shareFile = () => Promise.reject(new Error('ENOSPC'));

  await pressButton('Share');

  expect(screen.getByText(/could not be opened/)).toBeOnTheScreen();
});

describe('a long text', () => {
  const LONG_PAGES = Array.from({ length: 300 }, (_, index) => `Hüküm ${index + 1} uygulanır.`);

  async function jumpToTextPage(pageNumber: number) {
    await openViewer({ format: 'html' }, LONG_PAGES);
    await pressText('1 / 300');
    await typeText('Page number (1–300)', String(pageNumber));
    await pressText('Go');
  }

  test('renders only the paragraphs around the page of a jump', async () => {
    await jumpToTextPage(250);

    expect(screen.getByText('Hüküm 250 uygulanır.')).toBeOnTheScreen();
    expect(screen.queryByText('Hüküm 1 uygulanır.')).toBeNull();
  });

  test('offers the pages that a jump skipped', async () => {
    await jumpToTextPage(122);

    await pressText('Show earlier pages');

    expect(screen.getByText('Hüküm 1 uygulanır.')).toBeOnTheScreen();
  });

  test('find shows a distant match', async () => {
    await openViewer({ format: 'html' }, LONG_PAGES);

    await typeText('Find in document', 'hukum 280');

    expect(screen.getByText('Hüküm 280')).toHaveStyle(ACTIVE_MATCH_STYLE);
  });
});

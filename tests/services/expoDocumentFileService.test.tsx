import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { expoDocumentFileService } from '../../services/library/expoDocumentFileService';
import { deviceFileStorage } from '../../services/storage/deviceFileStorage';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

// expo-file-system's mock of its native module makes no request, and answers with `mock:URL`.
const FILE_URL = 'https://federasyon.example/talimat.pdf';
const EXPECTED_BODY = `mock:${FILE_URL}`;

test('downloads into a directory that does not exist yet, with progress', async () => {
  const onProgress = jest.fn();

  await expoDocumentFileService.downloadFile(FILE_URL, 'new/a.pdf', {
    signal: new AbortController().signal,
    onProgress,
  });

  expect(await deviceFileStorage.readText('new/a.pdf')).toBe(EXPECTED_BODY);
  expect(onProgress).toHaveBeenLastCalledWith(EXPECTED_BODY.length);
});

test('rejects an aborted download', async () => {
  const controller = new AbortController();
  controller.abort();

  await expect(
    expoDocumentFileService.downloadFile(FILE_URL, 'downloads/b.pdf', {
      signal: controller.signal,
      onProgress: jest.fn(),
    }),
  ).rejects.toMatchObject({ name: 'AbortError' });
});

test.each([
  ['0123456789', '012', '6789'],
  ['01', '01', '01'],
])('samples both ends of the file "%s"', async (text, expectedHead, expectedTail) => {
  await deviceFileStorage.writeText('downloads/c.pdf', text);

  const { head, tail } = await expoDocumentFileService.readFileSample('downloads/c.pdf', 3, 4);

  expect([head, tail].map((bytes) => Buffer.from(bytes).toString())).toEqual([expectedHead, expectedTail]);
});

test('shares the current content under the readable name, also a second time', async () => {
  const options = { fileName: 'Ana Statü.pdf', mimeType: 'application/pdf' };
  for (const text of ['first', 'second']) {
    await deviceFileStorage.writeText('downloads/d.pdf', text);
    await expoDocumentFileService.shareFile('downloads/d.pdf', options);
  }

  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  expect(decodeURIComponent(uri)).toMatch(/\/Ana Statü\.pdf$/);
  expect(mimeType).toBe('application/pdf');
  expect(await new File(uri).text()).toBe('second');
});

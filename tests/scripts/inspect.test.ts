import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import iconv from 'iconv-lite';
import { afterAll, expect, test } from 'vitest';

const LISTING = '<ul><li><a href="kamp">Kış kampı kadrosu belli oldu</a> 18.03.2026</li></ul>';
const directory = mkdtempSync(join(tmpdir(), 'inspect-'));

afterAll(() => rmSync(directory, { recursive: true }));

function writeInput(fileName: string, content: string | Buffer): string {
  const path = join(directory, fileName);
  writeFileSync(path, content);
  return path;
}

function runInspect(...commandArguments: string[]) {
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    ['--import', 'tsx', 'scripts/inspect.ts', ...commandArguments],
    {
      encoding: 'utf8',
    },
  );
  return {
    status,
    stderr,
    lines: stdout
      .split('\n')
      .filter(Boolean)
      .map((line) => JSON.parse(line)),
  };
}

test('reads a file with the given URL and content type', () => {
  const path = writeInput('listing.html', iconv.encode(LISTING, 'windows-1254'));

  const result = runInspect(
    'listing',
    path,
    '--url',
    'https://federasyon.example/d/',
    '--content-type',
    'text/html; charset=windows-1254',
  );

  expect(result).toMatchObject({
    status: 0,
    lines: [
      {
        items: [
          {
            title: 'Kış kampı kadrosu belli oldu',
            sourceUrl: 'https://federasyon.example/d/kamp',
            publishedAt: '2026-03-17T21:00:00.000Z',
          },
        ],
      },
    ],
  });
});

test('prints an announcement with its analysis', () => {
  const summary = 'Başvurular 5 Nisan 2026 tarihine kadar e-Devlet üzerinden alınacaktır.';
  const path = writeInput(
    'announcement.html',
    `<h1>2. Kademe Antrenör Kursu</h1><p>18.03.2026</p><p>${summary}</p>`,
  );

  expect(runInspect('announcement', path).lines).toEqual([
    {
      title: '2. Kademe Antrenör Kursu',
      summary,
      category: 'level',
      coachLevels: [2],
      publishedAt: '2026-03-17T21:00:00.000Z',
      deadline: '2026-04-05',
      attachments: [],
      contentHash: expect.stringMatching(/^[\da-f]{64}$/),
    },
  ]);
});

test('prints an error line for each bad input and goes on with the others', () => {
  const inputs = [
    join(directory, 'missing.html'),
    writeInput('empty.html', ''),
    writeInput('large.html', Buffer.alloc(6_000_000)),
    writeInput('regulation.pdf', '%PDF-1.7'),
    writeInput('valid.html', LISTING),
  ];

  expect(runInspect('listing', ...inputs)).toMatchObject({
    status: 1,
    lines: [
      { error: expect.stringContaining('no such file') },
      { error: expect.stringContaining('is empty') },
      { error: expect.stringContaining('maxBytes=5242880') },
      { error: expect.stringContaining('is not HTML, a feed or JSON') },
      { items: [{ title: 'Kış kampı kadrosu belli oldu' }] },
    ],
  });
});

test.each([
  [['news', 'a.html'], 'Unknown KIND=news'],
  [['listing'], 'Missing INPUT'],
  [['listing', 'a.html', '--url', 'duyurular'], '--url=duyurular is not an absolute'],
])('explains the invalid arguments %j on stderr', (commandArguments, message) => {
  expect(runInspect(...commandArguments)).toEqual({
    status: 2,
    lines: [],
    stderr: expect.stringContaining(message),
  });
});

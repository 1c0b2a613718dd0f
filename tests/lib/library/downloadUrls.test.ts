import { expect, test } from 'vitest';
import { getDownloadUrls } from '../../../lib/library/downloadUrls';

test.each([
  ['http://federasyon.example/a.pdf?id=1', 'https://federasyon.example/a.pdf?id=1'],
  ['http://federasyon.example:8080/a.pdf', 'https://federasyon.example/a.pdf'],
])('tries the https form of %s first', (url, expectedFirstUrl) => {
  expect(getDownloadUrls(url)).toEqual([expectedFirstUrl, url]);
});

test.each([
  'https://federasyon.example/a.pdf',
  'http://127.0.0.1:4401/a.pdf',
  'http://192.168.1.20:4401/a.pdf',
])('tries only %s', (url) => {
  expect(getDownloadUrls(url)).toEqual([url]);
});

test.each([
  ['Talimatı.pdf', 'Talimat%C4%B1.pdf'],
  ['Ana%20Stat%C3%BC.pdf', 'Ana%20Stat%C3%BC.pdf'],
  ['a[1]|%.pdf#page=2', 'a%5B1%5D%7C%25.pdf'],
])('encodes %s as %s', (fileName, expectedFileName) => {
  expect(getDownloadUrls(`https://federasyon.example/${fileName}`)).toEqual([
    `https://federasyon.example/${expectedFileName}`,
  ]);
});

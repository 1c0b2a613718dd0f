import { expect, test } from 'vitest';
import { createI18n, getTranslation } from '../../../lib/i18n/createI18n';
import { resolveLanguage } from '../../../lib/i18n/language';

function listMessages(node, prefix = '') {
  return Object.entries(node)
    .filter(([key]) => !/_(zero|one)$/.test(key))
    .flatMap(([key, value]) =>
      typeof value === 'string' ? [[prefix + key, value]] : listMessages(value, `${prefix}${key}.`),
    );
}

function getPlaceholdersByKey(language) {
  return Object.fromEntries(
    listMessages(getTranslation(language)).map(([key, text]) => [key, (text.match(/{{\w+}}/g) ?? []).sort()]),
  );
}

test('Turkish and English have the same keys and placeholders', () => {
  expect(getPlaceholdersByKey('en')).toEqual(getPlaceholdersByKey('tr'));
});

test('English uses the singular for a count of one', async () => {
  const { t } = await createI18n('en');

  expect([1, 2].map((count) => t('feed.showCount', { count }))).toEqual([
    'Show 1 announcement',
    'Show 2 announcements',
  ]);
});

test.each([
  ['system', 'tr', 'tr'],
  ['system', 'de', 'en'],
  ['tr', 'de', 'tr'],
])('setting %s on a %s phone gives %s', (setting, deviceLanguageCode, expected) => {
  expect(resolveLanguage(setting, deviceLanguageCode)).toBe(expected);
});

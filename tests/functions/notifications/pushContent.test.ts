import { expect, test } from 'vitest';
import { createPushContent } from '../../../functions/src/notifications/pushContent';
import { buildPushRequest } from '../../support/pushRecords';

test('keeps a short title and body unchanged', () => {
  const request = buildPushRequest();

  expect(createPushContent(request)).toEqual({
    title: request.title,
    body: request.body,
    data: request.target,
  });
});

test.each(['ğ', '🏊', '\u0001'])('keeps a long text of %j within 4,096 bytes', (character) => {
  const longId = 'a'.repeat(128);
  const request = buildPushRequest({
    title: character.repeat(5000),
    body: character.repeat(5000),
    target: { type: 'documents', federationId: longId, documentId: longId },
  });

  expect(Buffer.byteLength(JSON.stringify(createPushContent(request)))).toBeLessThan(4096);
});

test('truncates between code points and appends an ellipsis', () => {
  const { body } = createPushContent(buildPushRequest({ body: '🏊'.repeat(1000) }));

  expect(body).toMatch(/^🏊+…$/u);
});

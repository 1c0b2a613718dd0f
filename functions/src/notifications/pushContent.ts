import type { PushRequest } from './pushRequest';
import type { PushContent } from './PushSender';

/** A code point takes at most 6 bytes in JSON, so title, body and data stay under Expo's 4,096 bytes. */
const MAX_TITLE_LENGTH = 150;
const MAX_BODY_LENGTH = 350;

function truncateText(text: string, maxLength: number): string {
  const codePoints = Array.from(text);
  return codePoints.length <= maxLength ? text : `${codePoints.slice(0, maxLength - 1).join('')}…`;
}

export function createPushContent({ title, body, target }: PushRequest): PushContent {
  return {
    title: truncateText(title, MAX_TITLE_LENGTH),
    body: truncateText(body, MAX_BODY_LENGTH),
    data: target,
  };
}

import { randomUUID } from 'node:crypto';
import type { InstallRegistration } from '../../domain/install';
import type { PushRequest } from '../../functions/src/notifications/pushRequest';

export function createPushToken(name: string = randomUUID()): string {
  return `ExponentPushToken[${name}]`;
}

export function buildRegistration(overrides: Partial<InstallRegistration> = {}): InstallRegistration {
  return {
    installId: randomUUID(),
    pushToken: createPushToken(),
    followedFederationIds: ['yuzme'],
    mutedTopics: [],
    ...overrides,
  };
}

export function buildPushRequest(overrides: Partial<PushRequest> = {}): PushRequest {
  return {
    id: randomUUID(),
    federationId: 'yuzme',
    topics: ['seminar'],
    title: 'Yüzme',
    body: 'Antrenör vize semineri başvuruları başladı',
    target: { type: 'announcement', announcementId: 'yuzme-1' },
    ...overrides,
  };
}

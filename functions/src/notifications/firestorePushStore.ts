import { addDays } from 'date-fns';
import type { Firestore, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { z } from 'zod';
import { INSTALLS_COLLECTION, installSchema } from '../../../domain/install';
import { sentPageSchema, type Follower, type PushStore } from './PushStore';

const PUSH_TICKETS_COLLECTION = 'pushTickets';

/** Firestore's TTL policy deletes a sent page after this period. Until then it blocks a repeated delivery. */
const SENT_PAGE_RETENTION_DAYS = 7;

function getPushToken(snapshot: QueryDocumentSnapshot): string {
  return z.string().parse(snapshot.get('pushToken'));
}

/** Returns no follower for an invalid install, so that it cannot block the rest of its page. */
function parseFollower(snapshot: QueryDocumentSnapshot): Follower[] {
  const install = installSchema.safeParse(snapshot.data()).data;
  return install ? [{ ...install, uid: snapshot.id, pushToken: getPushToken(snapshot) }] : [];
}

/** `firestore` must have the `ignoreUndefinedProperties` setting. */
export function createFirestorePushStore(firestore: Firestore): PushStore {
  const installs = firestore.collection(INSTALLS_COLLECTION);
  const sentPages = firestore.collection(PUSH_TICKETS_COLLECTION);

  return {
    async listFollowers(federationId, pageSize, cursor = '') {
      const { docs } = await installs
        .where('followedFederationIds', 'array-contains', federationId)
        .where('pushToken', '>', cursor)
        .orderBy('pushToken')
        .limit(pageSize)
        .get();
      const lastOfFullPage = docs[pageSize - 1];
      return {
        followers: docs.flatMap(parseFollower),
        nextCursor: lastOfFullPage && getPushToken(lastOfFullPage),
      };
    },

    async readSentPage(pageId) {
      return sentPageSchema.optional().parse((await sentPages.doc(pageId).get()).data());
    },

    async saveSentPage(pageId, page) {
      const expiresAt = addDays(new Date(), SENT_PAGE_RETENTION_DAYS);
      await sentPages.doc(pageId).set({ ...page, expiresAt });
    },

    async removePushToken(uid, pushToken) {
      await firestore.runTransaction(async (transaction) => {
        const install = await transaction.get(installs.doc(uid));
        if (install.get('pushToken') === pushToken) transaction.update(install.ref, { pushToken: null });
      });
    },
  };
}

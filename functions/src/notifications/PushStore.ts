import { z } from 'zod';
import type { Install } from '../../../domain/install';

export interface Follower extends Install {
  uid: string;
  pushToken: string;
}

export interface FollowerPage {
  followers: Follower[];
  /** Absent on the last page. */
  nextCursor?: string;
}

/** A record of `pushTickets`: one page of one push that was handed to the push service. */
export const sentPageSchema = z.object({
  tickets: z.array(
    z.object({
      uid: z.string(),
      pushToken: z.string(),
      receiptId: z.string().optional(),
      errorCode: z.string().optional(),
    }),
  ),
  nextCursor: z.string().optional(),
});
export type SentPage = z.infer<typeof sentPageSchema>;

export interface PushStore {
  /** Lists the installs that follow the federation and have a token, in token order after `cursor`. */
  listFollowers(federationId: string, pageSize: number, cursor?: string): Promise<FollowerPage>;
  readSentPage(pageId: string): Promise<SentPage | undefined>;
  saveSentPage(pageId: string, page: SentPage): Promise<void>;
  /** Has no effect when the install has registered another token since. */
  removePushToken(uid: string, pushToken: string): Promise<void>;
}

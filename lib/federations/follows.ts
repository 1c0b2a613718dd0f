import { z } from 'zod';
import { idSchema, timestampSchema } from '../../domain/primitives';
import type { StoreDefinition } from '../storage/persistedStore';

const followSchema = z.object({ federationId: idSchema, followedAt: timestampSchema });
export type Follow = z.infer<typeof followSchema>;

/** Ordered earliest follow first: the first five are the ones that notify on the free tier. */
export const FOLLOWS_STORE: StoreDefinition<Follow[]> = {
  key: 'follows',
  version: 1,
  schema: z.array(followSchema),
  initialState: [],
};

export function getFollowedIds(follows: Follow[]): string[] {
  return follows.map(({ federationId }) => federationId);
}

export function isFollowed(follows: Follow[], federationId: string): boolean {
  return follows.some((follow) => follow.federationId === federationId);
}

export function addFollow(follows: Follow[], federationId: string, now: Date): Follow[] {
  return isFollowed(follows, federationId)
    ? follows
    : [...follows, { federationId, followedAt: now.toISOString() }];
}

export function removeFollow(follows: Follow[], federationId: string): Follow[] {
  return follows.filter((follow) => follow.federationId !== federationId);
}

import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useAppModel } from '../contexts/AppModelContext';
import type { Federation } from '../domain/federation';
import { getFollowedIds } from '../lib/federations/follows';

export function useFederations(): Federation[] {
  return useStore(useAppModel().federations);
}

export function useFederation(federationId: string): Federation | undefined {
  return useStore(useAppModel().federations, (federations) =>
    federations.find(({ id }) => id === federationId),
  );
}

/** Earliest follow first. */
export function useFollowedIds(): string[] {
  return useStore(useAppModel().follows, useShallow(getFollowedIds));
}

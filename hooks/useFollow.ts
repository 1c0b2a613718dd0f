import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAppModel } from '../contexts/AppModelContext';
import type { Federation } from '../domain/federation';
import { canAddFollow } from '../domain/subscription';
import { runInBackground } from '../lib/async';
import { addFollow, isFollowed, removeFollow } from '../lib/federations/follows';

/** The one way to star a federation: past the free limit it opens the Paywall instead. */
export function useFollow({ id: federationId, branchName }: Federation) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { follows, settings, subscription, toasts, notificationPermission } = useAppModel();
  const isFollowing = useStore(follows, (state) => isFollowed(state, federationId));

  function followFederation(): void {
    if (!canAddFollow(follows.getState().length, subscription.isPremium())) {
      navigation.navigate('Paywall', { federationId });
      return;
    }
    // A pending undo would restore a follow list that lacks this star.
    toasts.dismissToast();
    void follows.updateState((state) => addFollow(state, federationId, new Date()));
    const { hasFinishedOnboarding, isPushEnabled } = settings.getState();
    if (hasFinishedOnboarding && isPushEnabled) {
      runInBackground('Requesting the notification permission', notificationPermission.requestPermission());
    }
  }

  function unfollowFederation(): void {
    const previousFollows = follows.getState();
    void follows.updateState((state) => removeFollow(state, federationId));
    toasts.showToast({
      message: t('federations.unfollowed', { branchName }),
      action: { label: t('common.undo'), onPress: () => void follows.updateState(() => previousFollows) },
    });
  }

  return { isFollowing, toggleFollow: isFollowing ? unfollowFederation : followFederation };
}

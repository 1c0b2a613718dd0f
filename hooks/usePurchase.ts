import { useMutation } from '@tanstack/react-query';
import { useAppModel } from '../contexts/AppModelContext';
import { addFollow } from '../lib/federations/follows';
import { PurchaseCancelledError } from '../services/billing/BillingService';

export type PurchaseProblem = 'cancelled' | 'purchaseFailed' | 'restoreFailed' | 'nothingToRestore';

type PurchaseRequest = { type: 'purchase'; planId: string } | { type: 'restore' };

/** Runs a purchase or a restore. A success also stars `pendingFederationId`. */
export function usePurchase(pendingFederationId: string | undefined) {
  const { subscription, follows } = useAppModel();

  const {
    mutate,
    data: isUnlocked,
    error,
    variables: lastRequest,
    isPending,
  } = useMutation({
    async mutationFn(request: PurchaseRequest) {
      const isPremium = await (request.type === 'purchase'
        ? subscription.purchasePlan(request.planId)
        : subscription.restorePurchases());
      if (isPremium && pendingFederationId)
        await follows.updateState((state) => addFollow(state, pendingFederationId, new Date()));
      return isPremium;
    },
  });

  function getProblem(): PurchaseProblem | undefined {
    if (error instanceof PurchaseCancelledError) return 'cancelled';
    if (error) return lastRequest?.type === 'restore' ? 'restoreFailed' : 'purchaseFailed';
    if (isUnlocked === false) return lastRequest?.type === 'restore' ? 'nothingToRestore' : 'purchaseFailed';
    return undefined;
  }

  return {
    purchasePlan: (planId: string) => mutate({ type: 'purchase', planId }),
    restorePurchases: () => mutate({ type: 'restore' }),
    pendingRequestType: isPending ? lastRequest.type : undefined,
    hasSucceeded: isUnlocked === true,
    problem: getProblem(),
  };
}
export type Purchase = ReturnType<typeof usePurchase>;

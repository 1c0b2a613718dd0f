import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { GAP } from '../../constants/theme';
import { useAppModel } from '../../contexts/AppModelContext';
import { FREE_FOLLOW_LIMIT } from '../../domain/subscription';
import type { Purchase } from '../../hooks/usePurchase';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ScreenScrollView } from '../Screen';
import { Skeleton, SkeletonBlock } from '../Skeleton';
import { TrackHeading } from '../TrackHeading';
import { PlanOption } from './PlanOption';
import { PremiumBenefits } from './PremiumBenefits';
import { ProblemBanner } from './ProblemBanner';

function usePlans() {
  const model = useAppModel();
  const isOnline = useStore(model.isOnline);
  const { data, isError, isFetching, refetch } = useQuery({
    queryKey: ['plans'],
    queryFn: () => model.services.billingService.getPlans(),
    enabled: isOnline,
  });

  function getState() {
    if (!isOnline) return 'offline';
    if (data) return data.length > 0 ? 'loaded' : 'noPlans';
    return isError && !isFetching ? 'plansFailed' : 'loading';
  }

  return {
    plansState: getState(),
    plans: (isOnline && data) || [],
    retryFetch: () => void refetch(),
  } as const;
}

export function PremiumOffer({ purchase }: { purchase: Purchase }) {
  const { t } = useTranslation();
  const { plansState, plans, retryFetch } = usePlans();
  const [selectedPlanId, setSelectedPlanId] = useState<string>();
  const selectedPlan = plans.find(({ id }) => id === selectedPlanId) ?? plans[0];
  const isPurchasing = purchase.pendingRequestType === 'purchase';
  const isRestoring = purchase.pendingRequestType === 'restore';

  return (
    <ScreenScrollView>
      <TrackHeading
        icon="diamond"
        color="accentText"
        progress={1}
        title={t('paywall.headline')}
        message={t('paywall.freeLimit', { limit: FREE_FOLLOW_LIMIT })}
      />
      <PremiumBenefits />
      {plansState === 'loading' && (
        <Skeleton>
          <SkeletonBlock width="100%" height={70} />
          <SkeletonBlock width="100%" height={70} />
        </Skeleton>
      )}
      {(plansState === 'offline' || plansState === 'noPlans') && <ProblemBanner problem={plansState} />}
      {plansState === 'plansFailed' && <ProblemBanner problem={plansState} onRetry={retryFetch} />}
      {plans.map((plan) => (
        <PlanOption
          key={plan.id}
          plan={plan}
          isSelected={plan === selectedPlan}
          onSelect={() => setSelectedPlanId(plan.id)}
        />
      ))}

      <View style={styles.actions}>
        {purchase.problem && <ProblemBanner problem={purchase.problem} />}
        <View>
          {selectedPlan && (
            <Button
              label={t(isPurchasing ? 'paywall.purchasing' : 'paywall.purchase')}
              isBusy={isPurchasing}
              isDisabled={isRestoring}
              onPress={() => purchase.purchasePlan(selectedPlan.id)}
            />
          )}
          <Button
            label={t('paywall.restore')}
            variant="text"
            color="textSecondary"
            isBusy={isRestoring}
            isDisabled={isPurchasing || plansState === 'offline'}
            onPress={purchase.restorePurchases}
          />
          {selectedPlan && (
            <AppText variant="caption" color="textMuted" isCentered>
              {t('paywall.renewalTerms')}
            </AppText>
          )}
        </View>
      </View>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  actions: { flexGrow: 1, justifyContent: 'flex-end', gap: GAP },
});

import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { AppText } from '../components/AppText';
import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { HeaderRow } from '../components/Header';
import { IconButton } from '../components/IconButton';
import { PremiumBenefits } from '../components/paywall/PremiumBenefits';
import { PremiumOffer } from '../components/paywall/PremiumOffer';
import { ProblemBanner } from '../components/paywall/ProblemBanner';
import { Screen, ScreenFooter, ScreenScrollView } from '../components/Screen';
import { TrackHeading } from '../components/TrackHeading';
import { useAppModel } from '../contexts/AppModelContext';
import { useFederation } from '../hooks/useFederations';
import { usePurchase } from '../hooks/usePurchase';
import { useSubscriptionLabel } from '../hooks/useSubscriptionLabel';
import type { StackScreenProps } from './routes';

export function PaywallScreen({ navigation, route }: StackScreenProps<'Paywall'>) {
  const { t } = useTranslation();
  const pendingFederation = useFederation(route.params?.federationId ?? '');
  const purchase = usePurchase(pendingFederation?.id);
  const subscriptionLabel = useSubscriptionLabel();
  // After a reinstall the store reports premium, but the server learns of it only from a receipt.
  const hasReceipt = useStore(useAppModel().subscription.store, ({ receipt }) => receipt !== undefined);

  return (
    <Screen>
      <HeaderRow>
        <IconButton icon="close" label={t('common.close')} onPress={() => navigation.goBack()} />
      </HeaderRow>
      {subscriptionLabel === undefined || purchase.pendingRequestType ? (
        <PremiumOffer purchase={purchase} />
      ) : (
        <>
          <ScreenScrollView>
            <TrackHeading
              icon="checkmark-circle"
              color="success"
              progress={1}
              title={t(purchase.hasSucceeded ? 'paywall.success' : 'paywall.alreadyPremium')}
              message={subscriptionLabel}
            />
            {purchase.hasSucceeded && pendingFederation && (
              <Banner
                icon="star"
                title={t('paywall.followCompleted', { branchName: pendingFederation.branchName })}
              />
            )}
            {!hasReceipt && (
              <Banner
                icon="notifications"
                title={t('paywall.restoreNeeded.title')}
                message={t('paywall.restoreNeeded.message')}
                action={{ label: t('paywall.restore'), onPress: purchase.restorePurchases }}
              />
            )}
            {purchase.problem && <ProblemBanner problem={purchase.problem} />}
            <PremiumBenefits />
            <AppText variant="caption" color="textMuted" isCentered>
              {t('paywall.renewalTerms')}
            </AppText>
          </ScreenScrollView>
          <ScreenFooter>
            <Button label={t('common.continue')} onPress={() => navigation.goBack()} />
          </ScreenFooter>
        </>
      )}
    </Screen>
  );
}

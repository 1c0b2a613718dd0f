import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAppModel } from '../contexts/AppModelContext';
import { useFormatters } from './useFormatters';
import { useIsPremium } from './useIsPremium';

/** Returns how long premium lasts, or `undefined` on the free tier. */
export function useSubscriptionLabel(): string | undefined {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { expiresAt } = useStore(useAppModel().subscription.store);
  if (!useIsPremium()) return undefined;
  return expiresAt
    ? t('paywall.activeUntil', { date: formatDate(expiresAt, 'd MMMM yyyy') })
    : t('paywall.active');
}

import { useTranslation } from 'react-i18next';
import { FREE_FOLLOW_LIMIT } from '../domain/subscription';
import { useFollowedIds } from './useFederations';
import { useIsPremium } from './useIsPremium';

/** Returns "3/5 followed", or "7 followed" with premium. */
export function useFollowCounter(): string {
  const { t } = useTranslation();
  const count = useFollowedIds().length;
  return useIsPremium()
    ? t('federations.unlimitedCounter', { count })
    : t('federations.counter', { count, limit: FREE_FOLLOW_LIMIT });
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../components/Banner';
import { FollowList } from '../components/federations/FollowList';
import { StackHeader } from '../components/Header';
import { Screen } from '../components/Screen';
import { FREE_FOLLOW_LIMIT, getNotifiedFederationIds } from '../domain/subscription';
import { useFollowedIds } from '../hooks/useFederations';
import { useIsPremium } from '../hooks/useIsPremium';

function LapsedPremiumBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const followedIds = useFollowedIds();
  const notifiedIds = getNotifiedFederationIds(followedIds, useIsPremium());
  if (notifiedIds.length === followedIds.length) return null;
  return (
    <Banner
      icon="diamond"
      title={t('federations.lapsed.title')}
      message={t('federations.lapsed.message', { limit: FREE_FOLLOW_LIMIT })}
      action={{ label: t('federations.lapsed.action'), onPress: () => navigation.navigate('Paywall') }}
    />
  );
}

export function FederationsScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader title={t('federations.title')} />
      <FollowList header={<LapsedPremiumBanner />} />
    </Screen>
  );
}

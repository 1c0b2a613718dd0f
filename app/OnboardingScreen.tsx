import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { FollowList } from '../components/federations/FollowList';
import { HeaderRow } from '../components/Header';
import { Logo } from '../components/Logo';
import { Pill } from '../components/Pill';
import { Screen, ScreenFooter } from '../components/Screen';
import { useSettings } from '../hooks/useSettings';
import type { StackScreenProps } from './routes';

export function OnboardingScreen({ navigation }: StackScreenProps<'Onboarding'>) {
  const { t } = useTranslation();
  const { updateSettings } = useSettings();
  return (
    <Screen>
      <HeaderRow>
        <Pill label={t('onboarding.skip')} onPress={() => updateSettings({ hasFinishedOnboarding: true })} />
      </HeaderRow>
      <FollowList
        header={
          <>
            <View style={styles.brand}>
              <Logo size={54} />
              <AppText role="heading" variant="screenTitle" style={styles.appName}>
                {t('common.appName')}
              </AppText>
            </View>
            <AppText variant="heading">{t('onboarding.headline')}</AppText>
            <AppText variant="caption" color="textMuted">
              {t('common.independenceNotice')}
            </AppText>
          </>
        }
      />
      <ScreenFooter>
        <Button label={t('common.continue')} onPress={() => navigation.navigate('OnboardingNotifications')} />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  appName: { flex: 1, fontSize: 34, lineHeight: 40 },
});

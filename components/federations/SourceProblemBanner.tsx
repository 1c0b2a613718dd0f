import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import { useAppModel } from '../../contexts/AppModelContext';
import type { SourceJob } from '../../domain/sourceStatus';
import { useExternalActions } from '../../hooks/useExternalActions';
import { useFederations } from '../../hooks/useFederations';
import { getSourceProblem } from '../../lib/federations/sourceState';
import { Banner } from '../Banner';

const MAX_NAMED_FEDERATION_COUNT = 4;

interface SourceProblemBannerProps {
  federationIds: readonly string[];
  job: SourceJob;
  style?: StyleProp<ViewStyle>;
}

/** Says which of `federationIds` the server cannot read, so that silence is not mistaken for "no news". */
export function SourceProblemBanner({ federationIds, job, style }: SourceProblemBannerProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openWebPage } = useExternalActions();
  const syncStatus = useStore(useAppModel().syncStatus);
  const affectedFederations = useFederations().flatMap((federation) => {
    const problem = federationIds.includes(federation.id) && getSourceProblem(federation, job, syncStatus);
    return problem ? [{ ...federation, problem }] : [];
  });

  const [firstFederation] = affectedFederations;
  if (!firstFederation) return null;
  const { branchName, sourceUrl, problem } = firstFederation;
  const branchNames = affectedFederations
    .slice(0, MAX_NAMED_FEDERATION_COUNT)
    .map((federation) => federation.branchName);
  if (affectedFederations.length > MAX_NAMED_FEDERATION_COUNT) branchNames.push('…');

  return (
    <View style={style}>
      {affectedFederations.length === 1 ? (
        <Banner
          icon="warning"
          tone="orange"
          title={`${branchName}: ${t(`federations.state.${problem}`)}`}
          message={t(`federations.problem.${problem}`)}
          action={
            sourceUrl
              ? { label: t('federations.openSite'), onPress: () => openWebPage(sourceUrl) }
              : undefined
          }
        />
      ) : (
        <Banner
          icon="warning"
          tone="orange"
          title={t('federations.problemCount', { count: affectedFederations.length })}
          message={t('federations.problemList', { branchNames: branchNames.join(', ') })}
          action={{
            label: t('federations.sourceStatus.title'),
            onPress: () => navigation.navigate('SourceStatus', { job }),
          }}
        />
      )}
    </View>
  );
}

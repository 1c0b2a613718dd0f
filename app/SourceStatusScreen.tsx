import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { AppText } from '../components/AppText';
import { FederationList } from '../components/federations/FederationList';
import { StackHeader } from '../components/Header';
import { IconButton } from '../components/IconButton';
import { FederationTile } from '../components/IconTile';
import { ListRow } from '../components/ListRow';
import { Screen } from '../components/Screen';
import { SearchField } from '../components/SearchField';
import { SegmentedControl } from '../components/SegmentedControl';
import { DataAgeBanner } from '../components/sync/DataAgeBanner';
import { useAppModel } from '../contexts/AppModelContext';
import type { Federation } from '../domain/federation';
import { SOURCE_JOBS, type SourceJob } from '../domain/sourceStatus';
import { useExternalActions } from '../hooks/useExternalActions';
import { useFederations } from '../hooks/useFederations';
import { useFormatters } from '../hooks/useFormatters';
import { moveFederationsFirst } from '../lib/federations/federationList';
import { getSourceProblem, getSourceState } from '../lib/federations/sourceState';
import type { StackScreenProps } from './routes';

const STATE_COLORS = {
  ok: 'success',
  failing: 'orange',
  blocked: 'orange',
  notConfigured: 'orange',
  unknown: 'textMuted',
} as const;

function SourceRow({ federation, job }: { federation: Federation; job: SourceJob }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { openWebPage } = useExternalActions();
  const syncStatus = useStore(useAppModel().syncStatus);
  const { id, branchName, sourceUrl } = federation;
  const state = getSourceState(federation, job, syncStatus) ?? 'unknown';
  const lastSuccessAt = syncStatus.sourceStatuses[id]?.[job]?.lastSuccessAt;
  return (
    <ListRow
      title={branchName}
      leading={<FederationTile federationId={id} />}
      accessory={
        sourceUrl && (
          <IconButton
            icon="open-outline"
            color="textMuted"
            isPlain
            label={`${branchName}: ${t('federations.openSite')}`}
            onPress={() => openWebPage(sourceUrl)}
          />
        )
      }
    >
      <AppText variant="chip" color={STATE_COLORS[state]}>
        {t(`federations.state.${state}`)}
      </AppText>
      {lastSuccessAt && (
        <AppText variant="caption" color="textMuted">
          {t('federations.sourceStatus.lastSuccess', { time: formatDate(lastSuccessAt, 'd MMM HH:mm') })}
        </AppText>
      )}
    </ListRow>
  );
}

export function SourceStatusScreen({ route }: StackScreenProps<'SourceStatus'>) {
  const { t } = useTranslation();
  const federations = useFederations();
  const syncStatus = useStore(useAppModel().syncStatus);
  const [job, setJob] = useState(route.params?.job ?? 'announcements');
  const [query, setQuery] = useState('');
  const problemIds = federations
    .filter((federation) => getSourceProblem(federation, job, syncStatus))
    .map(({ id }) => id);
  return (
    <Screen>
      <StackHeader title={t('federations.sourceStatus.title')} />
      <DataAgeBanner />
      <FederationList
        federations={moveFederationsFirst(federations, problemIds)}
        renderRow={(federation) => <SourceRow federation={federation} job={job} />}
        query={query}
        onClearQuery={() => setQuery('')}
      >
        <SegmentedControl
          options={SOURCE_JOBS.map((value) => ({ value, label: t(`federations.sourceStatus.job.${value}`) }))}
          selectedValue={job}
          onSelect={setJob}
        />
        <AppText color="textSecondary">{t('federations.sourceStatus.explanation')}</AppText>
        <SearchField label={t('federations.search')} value={query} onChangeText={setQuery} />
      </FederationList>
    </Screen>
  );
}

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useAppModel } from '../../contexts/AppModelContext';
import type { Federation } from '../../domain/federation';
import { getNotifiedFederationIds } from '../../domain/subscription';
import { useFederations } from '../../hooks/useFederations';
import { useFollowCounter } from '../../hooks/useFollowCounter';
import { useIsPremium } from '../../hooks/useIsPremium';
import { moveFederationsFirst } from '../../lib/federations/federationList';
import { getFollowedIds } from '../../lib/federations/follows';
import { getSourceProblem } from '../../lib/federations/sourceState';
import { AppText } from '../AppText';
import { Chip } from '../Chip';
import { FederationTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { SearchField } from '../SearchField';
import { FederationList } from './FederationList';
import { StarButton } from './StarButton';

function FollowRow({ federation }: { federation: Federation }) {
  const { t } = useTranslation();
  const { follows, syncStatus } = useAppModel();
  const isPremium = useIsPremium();
  const problem = useStore(syncStatus, (status) => getSourceProblem(federation, 'announcements', status));
  const stateAfterLapse = useStore(follows, (state) => {
    const followedIds = getFollowedIds(state);
    const notifiedIds = getNotifiedFederationIds(followedIds, isPremium);
    if (notifiedIds.length === followedIds.length || !followedIds.includes(federation.id)) return undefined;
    return notifiedIds.includes(federation.id) ? 'notifies' : 'silent';
  });
  return (
    <ListRow
      title={federation.branchName}
      subtitle={federation.name}
      leading={<FederationTile federationId={federation.id} />}
      accessory={<StarButton federation={federation} />}
    >
      {problem && (
        <AppText variant="chip" color="orange">
          {t(`federations.state.${problem}`)}
        </AppText>
      )}
      {stateAfterLapse && (
        <AppText variant="chip" color={stateAfterLapse === 'notifies' ? 'success' : 'danger'}>
          {t(`federations.lapsed.${stateAfterLapse}`)}
        </AppText>
      )}
    </ListRow>
  );
}

function FollowCounter() {
  return <Chip label={useFollowCounter()} tone="accentText" />;
}

/** Every federation with its star, under a search field and the follow counter. */
export function FollowList({ header }: { header?: ReactNode }) {
  const { t } = useTranslation();
  const { follows } = useAppModel();
  const [query, setQuery] = useState('');
  // The order is fixed when the list opens, so a row does not move when it is starred.
  const [firstIds] = useState(() => getFollowedIds(follows.getState()));
  return (
    <FederationList
      federations={moveFederationsFirst(useFederations(), firstIds)}
      renderRow={(federation) => <FollowRow federation={federation} />}
      query={query}
      onClearQuery={() => setQuery('')}
    >
      {header}
      <View style={styles.searchRow}>
        <SearchField
          label={t('federations.search')}
          value={query}
          onChangeText={setQuery}
          style={styles.searchField}
        />
        <FollowCounter />
      </View>
    </FederationList>
  );
}

const styles = StyleSheet.create({
  searchRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 10 },
  searchField: { flexGrow: 1, flexBasis: 190 },
});

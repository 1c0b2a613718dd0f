import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CardGroupItem } from '../components/Card';
import { EmptyState } from '../components/EmptyState';
import { BackButton, HeaderRow } from '../components/Header';
import { ListRow } from '../components/ListRow';
import { Pill, PillRow } from '../components/Pill';
import { LIST_CONTENT_STYLE, LIST_ITEM_STYLE, Screen, ScreenScrollView } from '../components/Screen';
import {
  AnnouncementResultRow,
  DocumentResultRow,
  EventResultRow,
} from '../components/search/SearchResultRows';
import { SearchField } from '../components/SearchField';
import { SectionLabel } from '../components/SectionLabel';
import { RowListSkeleton } from '../components/Skeleton';
import { CatalogPlaceholder } from '../components/sync/CatalogPlaceholder';
import { DataAgeBanner } from '../components/sync/DataAgeBanner';
import { GAP } from '../constants/theme';
import { useSearch } from '../hooks/useSearch';
import { createResultRows, type ResultGroup, type ResultRow } from '../lib/search/resultRows';

const GROUP_COLORS = { announcements: 'course', events: 'seminar', documents: 'level' } as const;

type Results = NonNullable<ReturnType<typeof useSearch>['results']>;

function Result({ results, group, index }: { results: Results; group: ResultGroup; index: number }) {
  const { query, terms } = results;
  if (group === 'announcements') {
    const announcement = results.announcements[index];
    return announcement && <AnnouncementResultRow announcement={announcement} terms={terms} />;
  }
  if (group === 'events') {
    const event = results.events[index];
    return event && <EventResultRow event={event} terms={terms} />;
  }
  const hit = results.documents[index];
  return hit && <DocumentResultRow hit={hit} query={query} terms={terms} />;
}

export function SearchScreen() {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [selectedGroup, setSelectedGroup] = useState<ResultGroup>();
  const { results, isQueryValid, areSourcesLoaded } = useSearch(query);
  const rows = results ? createResultRows(results, selectedGroup) : [];

  function changeQuery(nextQuery: string): void {
    setQuery(nextQuery);
    setSelectedGroup(undefined);
  }

  function renderRow({ item: row, index }: { item: ResultRow; index: number }) {
    if (row.type === 'heading') {
      return (
        <View style={[LIST_ITEM_STYLE, index > 0 && styles.laterHeading]}>
          <SectionLabel
            label={`${t(`search.group.${row.group}`)} · ${row.resultCount}`}
            color={GROUP_COLORS[row.group]}
          />
        </View>
      );
    }
    if (row.type === 'showAll') {
      return (
        <CardGroupItem isFirst={false} isLast>
          <ListRow
            title={t('common.showAll')}
            titleColor="accentText"
            onPress={() => setSelectedGroup(row.group)}
          />
        </CardGroupItem>
      );
    }
    return (
      <CardGroupItem isFirst={row.index === 0} isLast={row.isLast}>
        {results && <Result results={results} group={row.group} index={row.index} />}
      </CardGroupItem>
    );
  }

  function renderPlaceholder() {
    if (!isQueryValid)
      return (
        <EmptyState icon="search" title={t('search.prompt.title')} message={t('search.prompt.message')} />
      );
    if (!results || !areSourcesLoaded) return <RowListSkeleton />;
    return (
      <CatalogPlaceholder collection="announcements" skeleton={<RowListSkeleton />}>
        <EmptyState
          icon="search"
          title={t('search.noResults.title')}
          message={t('search.noResults.message')}
          action={{ label: t('search.noResults.action'), onPress: () => changeQuery('') }}
        />
      </CatalogPlaceholder>
    );
  }

  return (
    <Screen>
      <HeaderRow>
        <BackButton />
        <SearchField
          label={t('search.placeholder')}
          value={query}
          onChangeText={changeQuery}
          autoFocus
          style={styles.field}
        />
      </HeaderRow>
      <DataAgeBanner />
      {selectedGroup && (
        <PillRow>
          <Pill
            label={t(`search.group.${selectedGroup}`)}
            accessibilityLabel={t('common.removeFilter', { label: t(`search.group.${selectedGroup}`) })}
            trailingIcon="close"
            isSelected
            onPress={() => setSelectedGroup(undefined)}
          />
        </PillRow>
      )}
      {rows.length === 0 ? (
        <ScreenScrollView>{renderPlaceholder()}</ScreenScrollView>
      ) : (
        <FlashList
          key={selectedGroup}
          data={rows}
          renderItem={renderRow}
          getItemType={({ type, group }) => `${group}.${type}`}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={LIST_CONTENT_STYLE}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
  laterHeading: { paddingTop: GAP },
});

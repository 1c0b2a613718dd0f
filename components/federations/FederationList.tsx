import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GAP } from '../../constants/theme';
import type { Federation } from '../../domain/federation';
import { searchFederations } from '../../lib/federations/federationList';
import { CardGroupItem } from '../Card';
import { EmptyState } from '../EmptyState';
import { LIST_CONTENT_STYLE } from '../Screen';

interface FederationListProps {
  federations: readonly Federation[];
  renderRow: (federation: Federation) => ReactElement;
  query: string;
  onClearQuery: () => void;
  /** Scrolls with the list, above its first row. */
  children: ReactNode;
}

/** The federations that match `query`, as the rows of one card. */
export function FederationList({
  federations,
  renderRow,
  query,
  onClearQuery,
  children,
}: FederationListProps) {
  const { t } = useTranslation();
  const matches = useMemo(() => searchFederations(federations, query), [federations, query]);
  return (
    <FlashList
      data={matches}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <CardGroupItem isFirst={index === 0} isLast={index === matches.length - 1}>
          {renderRow(item)}
        </CardGroupItem>
      )}
      ListHeaderComponent={<View style={styles.header}>{children}</View>}
      ListEmptyComponent={
        <EmptyState
          icon="search"
          title={t('federations.noMatch.title')}
          message={t('federations.noMatch.message')}
          action={{ label: t('federations.noMatch.action'), onPress: onClearQuery }}
        />
      }
      contentContainerStyle={LIST_CONTENT_STYLE}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: GAP, paddingBottom: GAP },
});

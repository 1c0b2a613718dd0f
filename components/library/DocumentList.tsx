import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { GAP } from '../../constants/theme';
import type { LibraryDocument } from '../../domain/document';
import { CardGroupItem } from '../Card';
import { LIST_CONTENT_STYLE } from '../Screen';
import { SourceNotice } from '../SourceNotice';
import { DocumentRow } from './DocumentRow';

type ListProps = Pick<
  FlashListProps<LibraryDocument>,
  'ListHeaderComponent' | 'ListEmptyComponent' | 'refreshControl'
>;

interface DocumentListProps extends ListProps, Omit<ComponentProps<typeof DocumentRow>, 'document'> {
  documents: readonly LibraryDocument[];
}

/** The documents as the rows of one card, followed by the source notice. */
export function DocumentList({ documents, showsFederation, onOpen, ...listProps }: DocumentListProps) {
  return (
    <FlashList
      {...listProps}
      data={documents}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <CardGroupItem isFirst={index === 0} isLast={index === documents.length - 1}>
          <DocumentRow document={item} showsFederation={showsFederation} onOpen={onOpen} />
        </CardGroupItem>
      )}
      ListFooterComponent={documents.length > 0 ? SourceNotice : null}
      ListFooterComponentStyle={styles.footer}
      contentContainerStyle={LIST_CONTENT_STYLE}
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: GAP },
});

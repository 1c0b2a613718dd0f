import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GAP } from '../../constants/theme';
import { useAvailableDocuments } from '../../hooks/useDocuments';
import { useNow } from '../../hooks/useNow';
import {
  selectRefereeDocuments,
  selectRefereePreview,
  sortDocuments,
} from '../../lib/library/documentSelection';
import { Button } from '../Button';
import { CardGroup } from '../Card';
import { SectionLabel } from '../SectionLabel';
import { Sheet } from '../Sheet';
import { DocumentList } from './DocumentList';
import { DocumentRow } from './DocumentRow';

/** Few enough to keep the announcements below them in view. */
const PREVIEW_ROW_COUNT = 2;

/** The game rules and referee directives of `federationIds`, or of all federations when it is empty. */
export function RefereeDocuments({ federationIds }: { federationIds: readonly string[] }) {
  const { t } = useTranslation();
  const availableDocuments = useAvailableDocuments();
  const now = useNow();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = useCallback(() => setIsSheetOpen(false), []);
  const documents = useMemo(
    () => sortDocuments(selectRefereeDocuments(availableDocuments, federationIds), now),
    [availableDocuments, federationIds, now],
  );
  if (documents.length === 0) return null;

  return (
    <View style={styles.section}>
      <SectionLabel label={t('library.referee.title')} icon="book" color="referee" />
      <CardGroup>
        {selectRefereePreview(documents, PREVIEW_ROW_COUNT).map((document) => (
          <DocumentRow key={document.id} document={document} showsFederation />
        ))}
        {documents.length > PREVIEW_ROW_COUNT && (
          <Button
            variant="text"
            label={`${t('common.showAll')} · ${t('library.documentCount', { count: documents.length })}`}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </CardGroup>
      {isSheetOpen && (
        <Sheet title={t('library.referee.title')} isFullHeight onClose={closeSheet}>
          <DocumentList documents={documents} showsFederation onOpen={closeSheet} />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: GAP, paddingBottom: GAP },
});

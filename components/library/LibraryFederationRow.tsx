import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useAppModel } from '../../contexts/AppModelContext';
import type { DocumentKind } from '../../domain/document';
import { getSourceProblem } from '../../lib/federations/sourceState';
import type { FederationRowData } from '../../lib/library/federationRows';
import { AppText } from '../AppText';
import { CardGroupItem } from '../Card';
import { FederationTile } from '../IconTile';
import { Chevron, ListRow } from '../ListRow';
import { LIST_ITEM_STYLE } from '../Screen';
import { SectionLabel } from '../SectionLabel';

/** The first row of a section also renders the section's label. */
export const LibraryFederationRow = memo(function LibraryFederationRow({
  federation,
  kind,
  isFollowed,
  documentCount,
  downloadedCount,
  isFirst,
  isLast,
}: FederationRowData & { kind: DocumentKind }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const problem = useStore(useAppModel().syncStatus, (status) =>
    getSourceProblem(federation, 'documents', status),
  );
  const counts = [
    documentCount > 0 ? t('library.documentCount', { count: documentCount }) : t('library.noDocuments'),
    downloadedCount > 0 && t('library.downloadedCount', { count: downloadedCount }),
  ];

  return (
    <View style={isLast && LIST_ITEM_STYLE}>
      {isFirst && (
        <View style={LIST_ITEM_STYLE}>
          <SectionLabel label={t(isFollowed ? 'common.following' : 'library.allFederations')} />
        </View>
      )}
      <CardGroupItem isFirst={isFirst} isLast={isLast}>
        <ListRow
          title={federation.branchName}
          subtitle={counts.filter(Boolean).join(' · ')}
          leading={<FederationTile federationId={federation.id} />}
          trailing={<Chevron />}
          onPress={() => navigation.navigate('FederationDocuments', { federationId: federation.id, kind })}
        >
          {problem && (
            <AppText variant="caption" color="orange">
              {t(`federations.state.${problem}`)}
            </AppText>
          )}
        </ListRow>
      </CardGroupItem>
    </View>
  );
});

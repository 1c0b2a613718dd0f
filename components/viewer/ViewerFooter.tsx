import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GAP } from '../../constants/theme';
import { useColors } from '../../contexts/ThemeContext';
import type { LibraryDocument } from '../../domain/document';
import { useDayAndTime } from '../../hooks/useDayAndTime';
import { useLocalDocument } from '../../hooks/useDocuments';
import { useExternalActions } from '../../hooks/useExternalActions';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { SourceNotice } from '../SourceNotice';

/** The copy's age, the link to the source and the source notice. It scrolls rather than crowd out the document. */
export function ViewerFooter({ document }: { document: LibraryDocument }) {
  const { t } = useTranslation();
  const { openWebPage } = useExternalActions();
  const time = useDayAndTime(useLocalDocument(document.id)?.downloadedAt);
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={[styles.footer, { borderTopColor: useColors().divider }]}
      contentContainerStyle={styles.content}
    >
      <SourceNotice />
      <View style={styles.row}>
        <View style={styles.age}>
          <Icon
            name={time ? 'checkmark-circle' : 'cloud-outline'}
            size={18}
            color={time ? 'success' : 'textMuted'}
          />
          <AppText variant="caption" color="textSecondary" style={styles.ageText}>
            {time ? t('viewer.downloadedAt', { time }) : t('viewer.notDownloaded')}
          </AppText>
        </View>
        <Button
          variant="text"
          label={t('common.openOriginal')}
          trailingIcon="open-outline"
          onPress={() => openWebPage(document.fileUrl)}
        />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  footer: { flexGrow: 0, flexShrink: 0, maxHeight: '22%', borderTopWidth: 1 },
  content: { paddingHorizontal: GAP, paddingTop: 10 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  age: { flexDirection: 'row', alignItems: 'center', gap: 9, flexGrow: 1, flexBasis: '50%', paddingLeft: 4 },
  ageText: { flexShrink: 1 },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../constants/theme';
import { useAppModel } from '../../contexts/AppModelContext';
import type { LibraryDocument } from '../../domain/document';
import { useDownloadState, useLocalDocument } from '../../hooks/useDocuments';
import { isDownloadPending } from '../../lib/library/downloadQueue';
import { needsDownload } from '../../lib/library/localDocuments';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';

/** Starts, cancels or retries a download, and turns into the downloaded indicator. */
export function DownloadButton({ document }: { document: LibraryDocument }) {
  const { t } = useTranslation();
  const { downloads } = useAppModel().library;
  const { id, title } = document;
  const localDocument = useLocalDocument(id);
  const state = useDownloadState(id);

  if (isDownloadPending(state)) {
    return (
      <IconButton
        icon="close-circle-outline"
        color="textMuted"
        label={t('library.download.cancel', { title })}
        isPlain
        onPress={() => downloads.cancelDownloads([id])}
      />
    );
  }
  const hasFailed = state?.status === 'failed';
  if (hasFailed || needsDownload(document, localDocument)) {
    return (
      <IconButton
        icon={hasFailed ? 'refresh' : 'cloud-download-outline'}
        color={hasFailed || localDocument ? 'accentText' : 'textMuted'}
        label={t(hasFailed || localDocument ? 'library.download.retry' : 'library.download.start', { title })}
        isPlain
        hasHaptic
        onPress={() => downloads.enqueueDownloads([id])}
      />
    );
  }
  return (
    <View accessible role="img" aria-label={t('library.download.done')} style={styles.indicator}>
      <Icon name="checkmark-circle" color="success" />
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: { width: MIN_TOUCH_SIZE, alignItems: 'center' },
});

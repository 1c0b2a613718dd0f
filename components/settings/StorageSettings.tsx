import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppModel } from '../../contexts/AppModelContext';
import { useFormatters } from '../../hooks/useFormatters';
import { getCatalogSizeBytes } from '../../lib/sync/localCatalog';
import { CardGroup } from '../Card';
import { ConfirmationSheet } from '../ConfirmationSheet';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { SectionLabel } from '../SectionLabel';

export function StorageSettings() {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatters();
  const { catalog, library, toasts } = useAppModel();
  const [isConfirming, setIsConfirming] = useState(false);

  const { data: usage, refetch } = useQuery({
    queryKey: ['storageUsage'],
    queryFn: async () => ({
      catalogBytes: await getCatalogSizeBytes(catalog),
      downloadBytes: await library.getDownloadsSizeBytes(),
    }),
  });
  const { mutate: clearDownloads } = useMutation({
    mutationFn: () => library.clearDownloads(),
    onSuccess: () => toasts.showToast({ message: t('settings.storage.cleared') }),
    onError: () => toasts.showToast({ message: t('settings.storage.clearFailed'), isError: true }),
    onSettled: () => refetch(),
  });

  return (
    <>
      <SectionLabel label={t('settings.storage.title')} />
      <CardGroup>
        <ListRow
          title={t('settings.storage.used')}
          subtitle={
            usage
              ? t('settings.storage.usage', {
                  downloads: formatFileSize(usage.downloadBytes),
                  catalog: formatFileSize(usage.catalogBytes),
                })
              : t('common.loading')
          }
          leading={<IconTile icon="server" tone="teal" />}
        />
        <ListRow
          title={t('settings.storage.clear')}
          titleColor="danger"
          leading={<IconTile icon="trash" tone="danger" />}
          isDisabled={usage?.downloadBytes === 0}
          onPress={() => setIsConfirming(true)}
        />
      </CardGroup>
      {isConfirming && (
        <ConfirmationSheet
          title={t('settings.storage.confirm.title')}
          message={t('settings.storage.confirm.message')}
          confirmLabel={t('settings.storage.confirm.action')}
          onConfirm={clearDownloads}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

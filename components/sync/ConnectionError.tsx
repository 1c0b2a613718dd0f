import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAppModel } from '../../contexts/AppModelContext';
import { EmptyState } from '../EmptyState';

/** The state of a screen whose content could not be fetched and has no stored copy. */
export function ConnectionError({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  const cause = useStore(useAppModel().isOnline) ? 'server' : 'offline';
  return (
    <EmptyState
      icon={cause === 'offline' ? 'cloud-offline' : 'warning'}
      color="orange"
      title={t(`common.connectionError.${cause}.title`)}
      message={t(`common.connectionError.${cause}.message`)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AnnouncementContent } from '../components/announcements/AnnouncementContent';
import { SaveButton } from '../components/announcements/SaveButton';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { StackHeader } from '../components/Header';
import { IconButton } from '../components/IconButton';
import { Screen, ScreenFooter, ScreenScrollView } from '../components/Screen';
import { Skeleton, SkeletonBlock } from '../components/Skeleton';
import { ConnectionError } from '../components/sync/ConnectionError';
import { DataAgeBanner } from '../components/sync/DataAgeBanner';
import { useAppModel } from '../contexts/AppModelContext';
import type { Announcement } from '../domain/announcement';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useExternalActions } from '../hooks/useExternalActions';
import { addReadId } from '../lib/feed/readState';
import type { StackScreenProps } from './routes';

function LoadedDetail({ announcement }: { announcement: Announcement }) {
  const { t } = useTranslation();
  const { readIds } = useAppModel();
  const { openWebPage, shareText } = useExternalActions();
  const { id, title, sourceUrl } = announcement;

  useEffect(() => void readIds.updateState((ids) => addReadId(ids, id)), [readIds, id]);

  return (
    <Screen>
      <StackHeader title={t('announcement.title')}>
        <SaveButton announcement={announcement} />
        <IconButton
          icon="share-outline"
          label={t('common.share')}
          onPress={() => shareText(`${title}\n${sourceUrl}`)}
        />
      </StackHeader>
      <DataAgeBanner />
      <AnnouncementContent announcement={announcement} />
      <ScreenFooter>
        <Button
          label={t('common.openOriginal')}
          trailingIcon="open-outline"
          onPress={() => openWebPage(sourceUrl)}
        />
      </ScreenFooter>
    </Screen>
  );
}

function DetailSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock width="65%" height={48} />
      <SkeletonBlock width="95%" height={26} />
      <SkeletonBlock width="60%" height={26} />
      <SkeletonBlock width={90} height={24} />
      <SkeletonBlock width="100%" height={16} />
      <SkeletonBlock width="100%" height={16} />
      <SkeletonBlock width="75%" height={16} />
    </Skeleton>
  );
}

export function AnnouncementDetailScreen({ navigation, route }: StackScreenProps<'AnnouncementDetail'>) {
  const { t } = useTranslation();
  const { announcement, isNotFound, hasFailed, retryFetch } = useAnnouncement(route.params.announcementId);
  if (announcement) return <LoadedDetail announcement={announcement} />;

  return (
    <Screen>
      <StackHeader title={t('announcement.title')} />
      <ScreenScrollView>
        {isNotFound && (
          <EmptyState
            icon="newspaper"
            title={t('announcement.notFound.title')}
            message={t('announcement.notFound.message')}
            action={{ label: t('feed.browse'), onPress: () => navigation.popTo('Tabs', { screen: 'Feed' }) }}
          />
        )}
        {hasFailed && <ConnectionError onRetry={retryFetch} />}
        {!isNotFound && !hasFailed && <DetailSkeleton />}
      </ScreenScrollView>
    </Screen>
  );
}

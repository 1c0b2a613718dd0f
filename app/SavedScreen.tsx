import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useStore } from 'zustand';
import { AnnouncementCard } from '../components/announcements/AnnouncementCard';
import { AppText } from '../components/AppText';
import { EmptyState } from '../components/EmptyState';
import { StackHeader } from '../components/Header';
import { Icon } from '../components/Icon';
import { LIST_CONTENT_STYLE, LIST_ITEM_STYLE, Screen, ScreenScrollView } from '../components/Screen';
import { GAP, getTint, RADII } from '../constants/theme';
import { useAppModel } from '../contexts/AppModelContext';
import { useColors } from '../contexts/ThemeContext';
import type { Announcement } from '../domain/announcement';
import { useSavedAnnouncement } from '../hooks/useSavedAnnouncement';
import type { StackScreenProps } from './routes';

function UnsaveAction() {
  return (
    <View style={styles.actionArea}>
      <View style={[styles.action, { backgroundColor: getTint(useColors(), 'danger') }]}>
        <Icon name="trash-outline" size={26} color="danger" />
      </View>
    </View>
  );
}

function SavedRow({ announcement }: { announcement: Announcement }) {
  const { toggleSaved } = useSavedAnnouncement(announcement);
  const [isSwiping, setIsSwiping] = useState(false);
  return (
    <View style={LIST_ITEM_STYLE}>
      <Swipeable
        onSwipeableOpenStartDrag={() => setIsSwiping(true)}
        onSwipeableClose={() => setIsSwiping(false)}
        renderRightActions={() => <UnsaveAction />}
        onSwipeableOpen={toggleSaved}
      >
        <AnnouncementCard announcement={announcement} isSwiping={isSwiping} />
      </Swipeable>
    </View>
  );
}

export function SavedScreen({ navigation }: StackScreenProps<'Saved'>) {
  const { t } = useTranslation();
  const savedItems = useStore(useAppModel().savedItems);
  return (
    <Screen>
      <StackHeader title={t('feed.saved.title')} />
      {savedItems.length === 0 ? (
        <ScreenScrollView>
          <EmptyState
            icon="bookmark"
            title={t('feed.saved.empty.title')}
            message={t('feed.saved.empty.message')}
            action={{ label: t('feed.browse'), onPress: () => navigation.popTo('Tabs', { screen: 'Feed' }) }}
          />
        </ScreenScrollView>
      ) : (
        <FlashList
          data={savedItems}
          keyExtractor={({ announcementId }) => announcementId}
          // The key stops a recycled row from inheriting the swiped-open position.
          renderItem={({ item }) => <SavedRow key={item.announcementId} announcement={item.snapshot} />}
          ListFooterComponent={
            <AppText variant="caption" color="textMuted" isCentered>
              {t('feed.saved.swipeHint')}
            </AppText>
          }
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={LIST_CONTENT_STYLE}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  actionArea: { width: 120, paddingLeft: GAP },
  action: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.card },
});

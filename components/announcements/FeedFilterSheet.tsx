import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useAppModel } from '../../contexts/AppModelContext';
import { CATEGORIES } from '../../domain/announcement';
import { toggleItem } from '../../lib/arrays';
import { createFilterPredicate, EMPTY_FILTER, type AnnouncementFilter } from '../../lib/feed/feedSelection';
import { FederationFilterSheet } from '../federations/FederationFilterSheet';
import { Pill } from '../Pill';
import { SectionLabel } from '../SectionLabel';

interface FeedFilterSheetProps {
  filter: AnnouncementFilter;
  onChange: (filter: AnnouncementFilter) => void;
  onClose: () => void;
}

export function FeedFilterSheet({ filter, onChange, onClose }: FeedFilterSheetProps) {
  const { t } = useTranslation();
  const { records } = useStore(useAppModel().catalog.announcements);
  return (
    <FederationFilterSheet
      selectedIds={filter.federationIds}
      onChange={(federationIds) => onChange({ ...filter, federationIds })}
      onClear={() => onChange(EMPTY_FILTER)}
      onClose={onClose}
      submitLabel={t('feed.showCount', { count: records.filter(createFilterPredicate(filter)).length })}
    >
      <SectionLabel label={t('feed.category')} />
      <View style={styles.pills}>
        {CATEGORIES.map((category) => (
          <Pill
            key={category}
            role="checkbox"
            label={t(`announcement.category.${category}`)}
            isSelected={filter.categories.includes(category)}
            onPress={() => onChange({ ...filter, categories: toggleItem(filter.categories, category) })}
          />
        ))}
      </View>
    </FederationFilterSheet>
  );
}

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});

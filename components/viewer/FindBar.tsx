import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN } from '../../constants/theme';
import type { TextFind } from '../../hooks/useTextFind';
import { isFindQuery } from '../../lib/library/findInText';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { SearchField } from '../SearchField';

/** `children` follow the field while there are no matches to step through. */
export function FindBar({
  query,
  setQuery,
  matches,
  activeMatch,
  goToNextMatch,
  goToPreviousMatch,
  children,
}: TextFind & { children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <View style={styles.controls}>
        <SearchField
          label={t('viewer.find.label')}
          value={query}
          onChangeText={setQuery}
          style={styles.field}
        />
        {matches.length > 1 ? (
          <>
            <IconButton icon="chevron-up" label={t('viewer.find.previous')} onPress={goToPreviousMatch} />
            <IconButton icon="chevron-down" label={t('viewer.find.next')} onPress={goToNextMatch} />
          </>
        ) : (
          children
        )}
      </View>
      {isFindQuery(query) && (
        <AppText
          aria-live="polite"
          variant="caption"
          weight="semiBold"
          color="textMuted"
          style={styles.count}
        >
          {activeMatch
            ? t('viewer.find.position', {
                position: matches.indexOf(activeMatch) + 1,
                count: matches.length,
                pageNumber: activeMatch.pageNumber,
              })
            : t('viewer.find.noMatches')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 6, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8 },
  controls: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  field: { flex: 1 },
  count: { paddingHorizontal: 14 },
});

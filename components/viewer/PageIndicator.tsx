import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GAP, MIN_TOUCH_SIZE, SCREEN_MARGIN } from '../../constants/theme';
import { useColors } from '../../contexts/ThemeContext';
import { Button } from '../Button';
import { PageJumpSheet } from './PageJumpSheet';

/** The bottom padding that lets content scroll clear of the indicator. */
export const PAGE_INDICATOR_CLEARANCE = MIN_TOUCH_SIZE + 3 * GAP;

interface PageIndicatorProps {
  pageNumber: number;
  pageCount: number;
  onSelect: (pageNumber: number) => void;
}

/** Floats in the bottom corner of its parent, and opens "Go to page". */
export function PageIndicator({ pageNumber, pageCount, onSelect }: PageIndicatorProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        isCompact
        label={`${pageNumber} / ${pageCount}`}
        accessibilityLabel={t('viewer.page.indicator', { pageNumber, pageCount })}
        trailingIcon="chevron-expand"
        onPress={() => setIsSheetOpen(true)}
        style={[styles.button, { borderColor: useColors().divider }]}
      />
      {isSheetOpen && (
        <PageJumpSheet pageCount={pageCount} onSelect={onSelect} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', right: SCREEN_MARGIN, bottom: GAP, borderWidth: 1 },
});

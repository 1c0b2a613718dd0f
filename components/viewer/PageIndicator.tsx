import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Button } from '../Button';
import { PageJumpSheet } from './PageJumpSheet';

interface PageIndicatorProps {
  pageNumber: number;
  pageCount: number;
  onSelect: (pageNumber: number) => void;
  style?: StyleProp<ViewStyle>;
}

/** Shows the current page, and opens "Go to page". */
export function PageIndicator({ pageNumber, pageCount, onSelect, style }: PageIndicatorProps) {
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
        style={style}
      />
      {isSheetOpen && (
        <PageJumpSheet pageCount={pageCount} onSelect={onSelect} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

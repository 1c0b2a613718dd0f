import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { FONT_FAMILIES, RADII, SCREEN_MARGIN } from '../../constants/theme';
import { useColors, useThemeName } from '../../contexts/ThemeContext';
import { parsePageNumber } from '../../lib/library/viewerNavigation';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ScreenScrollView } from '../Screen';
import { Sheet } from '../Sheet';

interface PageJumpSheetProps {
  pageCount: number;
  onSelect: (pageNumber: number) => void;
  onClose: () => void;
}

export function PageJumpSheet({ pageCount, onSelect, onClose }: PageJumpSheetProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const pageNumber = parsePageNumber(text, pageCount);
  const hasError = isSubmitted && pageNumber === undefined;
  const label = t('viewer.page.field', { pageCount });

  function handleSubmit(): void {
    setIsSubmitted(true);
    if (pageNumber === undefined) return;
    onClose();
    onSelect(pageNumber);
  }

  return (
    <Sheet title={t('viewer.page.jump')} onClose={onClose}>
      <ScreenScrollView>
        <AppText variant="label" color="textSecondary">
          {label}
        </AppText>
        <TextInput
          aria-label={label}
          value={text}
          onChangeText={setText}
          onSubmitEditing={handleSubmit}
          submitBehavior="submit"
          autoFocus
          inputMode="numeric"
          maxFontSizeMultiplier={2}
          keyboardAppearance={useThemeName()}
          selectionColor={colors.accent}
          style={[
            styles.input,
            { color: colors.text, backgroundColor: colors.surface },
            { borderColor: hasError ? colors.danger : colors.divider },
          ]}
        />
        {hasError && (
          <AppText role="alert" variant="caption" color="danger">
            {t('viewer.page.invalid', { pageCount })}
          </AppText>
        )}
        <Button label={t('viewer.page.submit')} onPress={handleSubmit} />
      </ScreenScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 56,
    paddingHorizontal: SCREEN_MARGIN,
    borderRadius: RADII.banner,
    borderWidth: 1,
    fontFamily: FONT_FAMILIES.bold,
    fontSize: 22,
  },
});

import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { FONT_FAMILIES, GAP, getTint } from '../../constants/theme';
import { useColors } from '../../contexts/ThemeContext';
import { splitIntoSpans, type TextMatch } from '../../lib/library/findInText';
import type { Paragraph } from '../../lib/library/paragraphs';
import { AppText } from '../AppText';
import { SectionLabel } from '../SectionLabel';

const ROLE_PROPS = {
  body: { variant: 'reading', color: 'textSecondary' },
  heading: { variant: 'cardTitle', role: 'heading', style: { paddingTop: 8 } },
  runningLine: { variant: 'caption', color: 'textMuted' },
} as const;

interface TextParagraphProps {
  paragraph: Paragraph;
  paragraphIndex: number;
  /** The matches of the whole document. */
  matches: readonly TextMatch[];
  /** Set only on the paragraph that contains it. */
  activeMatch?: TextMatch;
}

export const TextParagraph = memo(function TextParagraph({
  paragraph: { text, pageNumber, isPageStart, role },
  paragraphIndex,
  matches,
  activeMatch,
}: TextParagraphProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const ownMatches = matches.filter((match) => match.paragraphIndex === paragraphIndex);
  const matchStyle = {
    color: colors.accentText,
    backgroundColor: getTint(colors, 'accentText'),
    textDecorationLine: 'underline',
  } as const;
  const activeMatchStyle = { color: colors.onAccent, backgroundColor: colors.accent };

  return (
    <View style={styles.paragraph}>
      {isPageStart && <SectionLabel label={t('viewer.page.label', { pageNumber })} />}
      <AppText {...ROLE_PROPS[role]} selectable>
        {splitIntoSpans(text, ownMatches).map((span, spanIndex) => (
          <Text
            key={spanIndex}
            style={[
              span.isArticleLabel && { color: colors.text, fontFamily: FONT_FAMILIES.bold },
              span.match && (span.match === activeMatch ? activeMatchStyle : matchStyle),
            ]}
          >
            {span.text}
          </Text>
        ))}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  paragraph: { gap: GAP, paddingVertical: 5 },
});

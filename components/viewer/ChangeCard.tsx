import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { FONT_FAMILIES } from '../../constants/theme';
import { useColors } from '../../contexts/ThemeContext';
import type { ArticleChange } from '../../domain/document';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Chip } from '../Chip';

type Segment = ArticleChange['segments'][number];

const CHANGE_TONES = { added: 'success', removed: 'danger', changed: 'accentText' } as const;

const SEGMENT_COLORS = { unchanged: 'textSecondary', added: 'success', removed: 'danger' } as const;

/** The trailing space stays undecorated, so that a replaced word and its replacement do not run together. */
function SegmentText({ type, text }: Segment) {
  const words = text.trimEnd();
  return (
    <>
      <Text style={[{ color: useColors()[SEGMENT_COLORS[type]] }, type !== 'unchanged' && styles[type]]}>
        {words}
      </Text>
      {text.slice(words.length)}
    </>
  );
}

function WordDifference({ segments }: { segments: Segment[] }) {
  const { t } = useTranslation();
  const spokenText = segments
    .map(({ type, text }) =>
      type === 'unchanged' ? text : ` (${t(`viewer.changes.type.${type}`)}: ${text.trim()}) `,
    )
    .join('');
  return (
    <AppText variant="reading" aria-label={spokenText}>
      {segments.map((segment, index) => (
        <SegmentText key={index} {...segment} />
      ))}
    </AppText>
  );
}

interface ChangeCardProps {
  change: ArticleChange;
  /** Omit it when the change's page number belongs to another version than the one that would open. */
  onOpenPage?: (pageNumber: number) => void;
}

export function ChangeCard({
  change: { type, label, heading, pageNumber, segments },
  onOpenPage,
}: ChangeCardProps) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="cardTitle" style={styles.title}>
          {[label, heading].filter(Boolean).join(' · ') || t('viewer.changes.paragraph')}
        </AppText>
        <Chip label={t(`viewer.changes.type.${type}`)} tone={CHANGE_TONES[type]} />
      </View>
      <WordDifference segments={segments} />
      {onOpenPage && pageNumber !== undefined && (
        <Button
          variant="text"
          label={t('viewer.page.label', { pageNumber })}
          trailingIcon="chevron-forward"
          onPress={() => onOpenPage(pageNumber)}
          style={styles.pageLink}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, paddingVertical: 14 },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  title: { flexGrow: 1, flexBasis: '70%' },
  // The decorations keep colour from being the only cue.
  added: { fontFamily: FONT_FAMILIES.bold, textDecorationLine: 'underline' },
  removed: { textDecorationLine: 'line-through' },
  pageLink: { alignSelf: 'flex-start', gap: 2, marginTop: -10, marginBottom: -10, paddingHorizontal: 0 },
});

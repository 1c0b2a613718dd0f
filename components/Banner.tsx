import { StyleSheet, View } from 'react-native';
import { getTint, MIN_TOUCH_SIZE, RADII, type Tone } from '../constants/theme';
import { useColors } from '../contexts/ThemeContext';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';

interface BannerProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void; isBusy?: boolean };
}

/** A tinted notice. The action sits beside a lone title, and under a message. */
export function Banner({ icon, title, message, tone = 'accentText', action }: BannerProps) {
  return (
    <View style={[styles.banner, { backgroundColor: getTint(useColors(), tone) }]}>
      <View style={styles.icon}>
        <Icon name={icon} size={19} color={tone} />
      </View>
      <View style={[styles.content, !message && styles.inlineContent]}>
        <View style={[styles.texts, Boolean(message && action) && styles.textsAboveAction]}>
          <AppText variant="label" color={tone}>
            {title}
          </AppText>
          {message ? (
            <AppText variant="caption" color="textSecondary">
              {message}
            </AppText>
          ) : null}
        </View>
        {action && (
          <Button
            {...action}
            variant="text"
            color={tone}
            style={[styles.action, !message && styles.inlineAction]}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: 9, paddingHorizontal: 14, borderRadius: RADII.banner },
  icon: { height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  content: { flex: 1 },
  inlineContent: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  texts: { flexShrink: 1, gap: 2, paddingVertical: 12 },
  textsAboveAction: { paddingBottom: 0 },
  inlineAction: { alignSelf: 'center' },
  action: { alignSelf: 'flex-start', maxWidth: '100%', paddingHorizontal: 0 },
});

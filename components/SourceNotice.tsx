import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** States that the federation's own text is binding. Every detail and document screen shows it. */
export function SourceNotice() {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Icon name="information-circle-outline" size={18} color="textMuted" />
      <AppText variant="caption" color="textMuted" style={styles.text}>
        {t('common.sourceNotice')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 9, paddingHorizontal: 4 },
  text: { flex: 1 },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GAP } from '../../constants/theme';
import { useColors } from '../../contexts/ThemeContext';
import { useFormatters } from '../../hooks/useFormatters';
import type { Plan } from '../../services/billing/BillingService';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { SelectionIcon } from '../ListRow';
import { SpringPressable } from '../SpringPressable';

const MONTHS_PER_YEAR = 12;

export function PlanOption({
  plan,
  isSelected,
  onSelect,
}: {
  plan: Plan;
  isSelected: boolean;
  onSelect: () => void;
}) {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatPrice } = useFormatters();
  const { period, price, currencyCode } = plan;
  return (
    <SpringPressable role="radio" aria-checked={isSelected} hasHaptic pressedScale={0.98} onPress={onSelect}>
      <Card style={[styles.card, { borderColor: isSelected ? colors.accent : colors.surface }]}>
        <SelectionIcon role="radio" isSelected={isSelected} />
        <View style={styles.content}>
          <View style={styles.texts}>
            <AppText variant="label">{t(`paywall.plan.${period}.title`)}</AppText>
            <AppText variant="caption" color="textMuted">
              {t(`paywall.plan.${period}.subtitle`, {
                price: formatPrice(price / MONTHS_PER_YEAR, currencyCode),
              })}
            </AppText>
          </View>
          <AppText variant="heading">{formatPrice(price, currencyCode)}</AppText>
        </View>
      </Card>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: GAP, borderWidth: 2, padding: 14 },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  texts: { flexGrow: 1, flexBasis: 110, gap: 2 },
});

import { useTranslation } from 'react-i18next';
import { useFederation } from '../../hooks/useFederations';
import { IconButton } from '../IconButton';
import { Pill } from '../Pill';

export function FilterButton({ isActive, onPress }: { isActive: boolean; onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <IconButton icon="options-outline" label={t('common.filter')} hasBadge={isActive} onPress={onPress} />
  );
}

/** Names an active federation filter and clears it, so that a filtered list is not taken for the whole. */
export function FederationFilterPill({
  selectedIds,
  onClear,
}: {
  selectedIds: readonly string[];
  onClear: () => void;
}) {
  const { t } = useTranslation();
  const firstFederation = useFederation(selectedIds[0] ?? '');
  if (selectedIds.length === 0) return null;
  const label =
    selectedIds.length === 1 && firstFederation
      ? firstFederation.branchName
      : t('federations.count', { count: selectedIds.length });
  return (
    <Pill
      label={label}
      accessibilityLabel={t('common.removeFilter', { label })}
      trailingIcon="close"
      isSelected
      onPress={onClear}
    />
  );
}

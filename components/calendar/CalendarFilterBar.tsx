import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getIsoYear } from '../../domain/isoDates';
import type { CalendarSelection } from '../../hooks/useCalendarEvents';
import { useFederation, useFollowedIds } from '../../hooks/useFederations';
import { useToday } from '../../hooks/useToday';
import type { CalendarFilter } from '../../lib/calendar/eventSelection';
import { FederationFilterSheet } from '../federations/FederationFilterSheet';
import { Pill, PillRow } from '../Pill';
import { YearSheet } from './YearSheet';

export interface CalendarFilterProps {
  selection: CalendarSelection;
  onChange: (changes: Partial<CalendarFilter>) => void;
}

function getScope({ filter, federationIds }: CalendarSelection) {
  if (federationIds.length === 0) return 'all';
  return filter.federations === 'followed' ? 'followed' : 'custom';
}

function useFederationLabel(selection: CalendarSelection): string {
  const { t } = useTranslation();
  const { federationIds } = selection;
  const firstFederation = useFederation(federationIds[0] ?? '');
  const scope = getScope(selection);
  if (scope !== 'custom') return t(`calendar.scope.${scope}`);
  return federationIds.length === 1 && firstFederation
    ? firstFederation.branchName
    : t('federations.count', { count: federationIds.length });
}

function ScopePills({ selection, onChange }: CalendarFilterProps) {
  const { t } = useTranslation();
  const scope = getScope(selection);
  if (useFollowedIds().length === 0) return null;
  return (
    <View style={styles.scopePills}>
      <Pill
        role="radio"
        label={t('calendar.scope.followed')}
        isSelected={scope === 'followed'}
        onPress={() => onChange({ federations: 'followed' })}
      />
      <Pill
        role="radio"
        label={t('calendar.scope.all')}
        isSelected={scope === 'all'}
        onPress={() => onChange({ federations: [] })}
      />
    </View>
  );
}

export function CalendarFilterBar({ selection, onChange }: CalendarFilterProps) {
  const { t } = useTranslation();
  const currentYear = getIsoYear(useToday());
  const federationLabel = useFederationLabel(selection);
  const [openSheet, setOpenSheet] = useState<'year' | 'federations'>();
  const closeSheet = () => setOpenSheet(undefined);
  const { year } = selection.filter;

  return (
    <>
      <PillRow>
        <Pill
          label={String(year)}
          accessibilityLabel={t('calendar.yearFilter', { year })}
          trailingIcon="chevron-down"
          onPress={() => setOpenSheet('year')}
        />
        <Pill
          label={federationLabel}
          accessibilityLabel={t('calendar.federationFilter', { label: federationLabel })}
          trailingIcon="chevron-down"
          isSelected={getScope(selection) === 'custom'}
          onPress={() => setOpenSheet('federations')}
        />
        <Pill label={t('common.today')} onPress={() => onChange({ year: currentYear })} />
      </PillRow>
      {openSheet === 'year' && (
        <YearSheet
          options={selection.yearOptions}
          selectedYear={year}
          onSelect={(selectedYear) => onChange({ year: selectedYear })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'federations' && (
        <FederationFilterSheet
          selectedIds={selection.federationIds}
          onChange={(federations) => onChange({ federations })}
          onClose={closeSheet}
          submitLabel={t('calendar.showCount', { count: selection.events.length })}
        >
          <ScopePills selection={selection} onChange={onChange} />
        </FederationFilterSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scopePills: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});

import { useTranslation } from 'react-i18next';
import { useCatalogSync } from '../../hooks/useCatalogSync';
import { useUnreadableProgrammes } from '../../hooks/useUnreadableProgrammes';
import { EmptyState } from '../EmptyState';
import type { CalendarFilterProps } from './CalendarFilterBar';

/** Offers the nearest way to a list with events: another year, then every federation, then a refresh. */
export function CalendarEmptyState({ selection, onChange }: CalendarFilterProps) {
  const { t } = useTranslation();
  const { refreshCatalog } = useCatalogSync();
  const { filter, federationIds, yearOptions } = selection;
  const latestYear = yearOptions.filter(({ eventCount }) => eventCount > 0).at(-1)?.year;
  const unreadableProgrammes = useUnreadableProgrammes(federationIds);
  const hasUnreadableProgramme = federationIds.length > 0 && unreadableProgrammes.length > 0;

  if (latestYear === undefined && federationIds.length === 0) {
    return (
      <EmptyState
        icon="calendar"
        title={t('calendar.empty.title')}
        message={t('calendar.empty.message')}
        action={{ label: t('common.refresh'), onPress: () => void refreshCatalog() }}
      />
    );
  }
  return (
    <EmptyState
      icon="calendar"
      title={t('calendar.noMatch.title')}
      message={
        hasUnreadableProgramme
          ? t('calendar.unreadable.message')
          : t('calendar.noMatch.message', { year: filter.year })
      }
      action={
        latestYear === undefined
          ? { label: t('calendar.noMatch.showAll'), onPress: () => onChange({ federations: [] }) }
          : {
              label: t('calendar.noMatch.showYear', { year: latestYear }),
              onPress: () => onChange({ year: latestYear }),
            }
      }
    />
  );
}

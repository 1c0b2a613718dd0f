import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getFederationIcon } from '../../constants/federationIcons';
import { GAP } from '../../constants/theme';
import type { FederationEvent } from '../../domain/event';
import { getIsoYear } from '../../domain/isoDates';
import { useFederation } from '../../hooks/useFederations';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useToday';
import { formatEventDates } from '../../lib/calendar/eventDates';
import { AppText } from '../AppText';
import { Chip } from '../Chip';
import { DateTile } from '../DateTile';

function EventChips({ event }: { event: FederationEvent }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const today = useToday();
  const { startDate, endDate, previousStartDate, removedAt, year } = event;
  const isOngoing = !removedAt && startDate <= today && today <= endDate;
  if (!removedAt && !isOngoing && !previousStartDate) return null;

  return (
    <View style={styles.chips}>
      {removedAt && <Chip label={t('calendar.removed')} icon="close-circle-outline" tone="danger" />}
      {isOngoing && (
        <Chip label={t(startDate === today ? 'common.today' : 'calendar.ongoing')} tone="success" />
      )}
      {previousStartDate && !removedAt && (
        <Chip
          label={t('calendar.moved', {
            date: formatEventDates(
              { startDate: previousStartDate, endDate: previousStartDate },
              formatters,
              year,
            ),
          })}
          icon="swap-horizontal"
          tone="orange"
        />
      )}
    </View>
  );
}

/** The event's first day, federation, name, date range and place. */
export function EventSummary({ event }: { event: FederationEvent }) {
  const formatters = useFormatters();
  const today = useToday();
  const { federationId, name, place, startDate, endDate, removedAt } = event;
  const federation = useFederation(federationId);
  const dates = formatEventDates(event, formatters, getIsoYear(today));

  return (
    <View style={styles.row}>
      <DateTile date={startDate} caption="weekday" />
      <View style={styles.texts}>
        <AppText variant="caption" weight="semiBold" color={getFederationIcon(federationId).tone}>
          {federation?.branchName}
        </AppText>
        <AppText
          variant="cardTitle"
          color={removedAt || endDate < today ? 'textMuted' : 'text'}
          style={Boolean(removedAt) && styles.removedName}
        >
          {name}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {place ? `${dates} · ${place}` : dates}
        </AppText>
        <EventChips event={event} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: GAP },
  texts: { flex: 1, gap: 3 },
  removedName: { textDecorationLine: 'line-through' },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, paddingTop: 4 },
});

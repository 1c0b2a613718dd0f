import { useNavigation } from '@react-navigation/native';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { FONT_FAMILIES } from '../../constants/theme';
import { useAppModel } from '../../contexts/AppModelContext';
import { useColors } from '../../contexts/ThemeContext';
import type { Announcement } from '../../domain/announcement';
import type { FederationEvent } from '../../domain/event';
import { useFederation } from '../../hooks/useFederations';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { useOpenAnnouncement } from '../../hooks/useOpenAnnouncement';
import { usePublicationLabel } from '../../hooks/usePublicationLabel';
import { formatEventDates } from '../../lib/calendar/eventDates';
import type { DocumentHit } from '../../lib/search/searchCatalog';
import { foldWords, matchesAllTerms, splitByMatches, type SearchTerm } from '../../lib/search/searchText';
import { createSnippet } from '../../lib/search/snippet';
import { AppText } from '../AppText';
import { FederationTile } from '../IconTile';
import { Chevron, ListRow } from '../ListRow';

function MatchedText({ text, terms }: { text: string; terms: SearchTerm[] }) {
  const matchStyle = { color: useColors().accentText, fontFamily: FONT_FAMILIES.bold };
  return splitByMatches(text, terms).map((segment, index) =>
    segment.isMatch ? (
      <Text key={index} style={matchStyle}>
        {segment.text}
      </Text>
    ) : (
      segment.text
    ),
  );
}

interface ResultRowProps {
  federationId: string;
  title: string;
  snippet?: string;
  details: (string | undefined)[];
  terms: SearchTerm[];
  onPress: () => void;
}

function ResultRow({ federationId, title, snippet, details, terms, onPress }: ResultRowProps) {
  const federation = useFederation(federationId);
  return (
    <ListRow
      title={<MatchedText text={title} terms={terms} />}
      leading={<FederationTile federationId={federationId} />}
      trailing={<Chevron />}
      onPress={onPress}
    >
      {snippet ? (
        <AppText variant="caption" color="textSecondary" numberOfLines={3}>
          <MatchedText text={snippet} terms={terms} />
        </AppText>
      ) : null}
      <AppText variant="caption" color="textMuted">
        {[federation?.branchName, ...details].filter(Boolean).join(' · ')}
      </AppText>
    </ListRow>
  );
}

export function AnnouncementResultRow({
  announcement,
  terms,
}: {
  announcement: Announcement;
  terms: SearchTerm[];
}) {
  const { id, federationId, title, summary } = announcement;
  const publicationLabel = usePublicationLabel(announcement, 'relative');
  const openAnnouncement = useOpenAnnouncement();
  const snippet = matchesAllTerms(foldWords(title), terms) ? undefined : createSnippet(summary, terms);
  return (
    <ResultRow
      federationId={federationId}
      title={title}
      snippet={snippet}
      details={[publicationLabel]}
      terms={terms}
      onPress={() => openAnnouncement(id)}
    />
  );
}

export function EventResultRow({ event, terms }: { event: FederationEvent; terms: SearchTerm[] }) {
  const navigation = useNavigation();
  const dates = formatEventDates(event, useFormatters(), useNow().getFullYear());
  return (
    <ResultRow
      federationId={event.federationId}
      title={event.name}
      details={[dates, event.place]}
      terms={terms}
      onPress={() =>
        navigation.navigate('Tabs', { screen: 'Calendar', params: { eventId: event.id } }, { pop: true })
      }
    />
  );
}

export function DocumentResultRow({
  hit: { document, pageNumber },
  query,
  terms,
}: {
  hit: DocumentHit;
  query: string;
  terms: SearchTerm[];
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { library } = useAppModel();
  const { data: pageText } = useQuery({
    queryKey: ['searchPageText', document.id, pageNumber],
    queryFn: pageNumber
      ? async () => (await library.readPages(document.id))[pageNumber - 1] ?? ''
      : skipToken,
  });
  return (
    <ResultRow
      federationId={document.federationId}
      title={document.title}
      snippet={pageText && createSnippet(pageText, terms)}
      details={[pageNumber ? t('search.page', { pageNumber }) : t(`library.format.${document.format}`)]}
      terms={terms}
      onPress={() =>
        navigation.navigate('DocumentViewer', {
          documentId: document.id,
          pageNumber,
          query: pageNumber ? query : undefined,
        })
      }
    />
  );
}

import { FlashList, type ViewToken } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useListWindow } from '../../hooks/useListWindow';
import { useTextFind } from '../../hooks/useTextFind';
import { findPageStartIndex, splitIntoParagraphs, type Paragraph } from '../../lib/library/paragraphs';
import { Button } from '../Button';
import { LIST_CONTENT_STYLE } from '../Screen';
import { FindBar } from './FindBar';
import { PageIndicator } from './PageIndicator';
import { TextParagraph } from './TextParagraph';

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 20, minimumViewTime: 100 };

export interface TextReaderProps {
  pages: string[];
  pageNumber: number;
  initialQuery: string;
  onPageChange: (pageNumber: number) => void;
}

export function TextReader({ pages, pageNumber, initialQuery, onPageChange }: TextReaderProps) {
  const { t } = useTranslation();
  const paragraphs = useMemo(() => splitIntoParagraphs(pages), [pages]);
  const find = useTextFind(paragraphs, pageNumber, initialQuery);
  const { matches, activeMatch } = find;
  const { listRef, listKey, windowItems, firstIndex, initialScrollIndex, showItem } = useListWindow(
    paragraphs,
    () => activeMatch?.paragraphIndex ?? findPageStartIndex(paragraphs, pageNumber),
  );

  const showMatchParagraph = useEffectEvent(showItem);
  useEffect(() => {
    if (activeMatch) showMatchParagraph(activeMatch.paragraphIndex);
  }, [activeMatch]);

  function goToPage(nextPageNumber: number): void {
    showItem(findPageStartIndex(paragraphs, nextPageNumber));
    onPageChange(nextPageNumber);
  }

  function handleViewableItemsChange({ viewableItems }: { viewableItems: ViewToken<Paragraph>[] }): void {
    if (viewableItems[0]) onPageChange(viewableItems[0].item.pageNumber);
  }

  return (
    <>
      <FindBar {...find}>
        <PageIndicator pageNumber={pageNumber} pageCount={pages.length} onSelect={goToPage} />
      </FindBar>
      <FlashList
        key={listKey}
        ref={listRef}
        data={windowItems}
        // Without keys, FlashList does not hold its position when it measures the paragraphs above.
        keyExtractor={(_paragraph, index) => String(index)}
        renderItem={({ item, index }) => (
          <TextParagraph
            paragraph={item}
            paragraphIndex={firstIndex + index}
            matches={matches}
            activeMatch={activeMatch?.paragraphIndex === firstIndex + index ? activeMatch : undefined}
          />
        )}
        ListHeaderComponent={
          firstIndex > 0 ? (
            <Button
              variant="text"
              icon="arrow-up"
              label={t('viewer.page.showEarlier')}
              onPress={() => showItem(firstIndex - 1)}
            />
          ) : null
        }
        initialScrollIndex={initialScrollIndex}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={handleViewableItemsChange}
        contentContainerStyle={LIST_CONTENT_STYLE}
      />
    </>
  );
}

import { FlashList, type FlashListRef, type ViewToken } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTextFind } from '../../hooks/useTextFind';
import { findPageStartIndex, splitIntoParagraphs, type Paragraph } from '../../lib/library/paragraphs';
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
  const listRef = useRef<FlashListRef<Paragraph>>(null);
  const paragraphs = useMemo(() => splitIntoParagraphs(pages), [pages]);
  const find = useTextFind(paragraphs, pageNumber, initialQuery);
  const { matches, activeMatch } = find;
  const [initialIndex] = useState(
    () => activeMatch?.paragraphIndex ?? findPageStartIndex(paragraphs, pageNumber),
  );
  const [isListLoaded, setIsListLoaded] = useState(false);

  useEffect(() => {
    if (isListLoaded && activeMatch)
      void listRef.current?.scrollToIndex({ index: activeMatch.paragraphIndex });
  }, [isListLoaded, activeMatch]);

  function goToPage(nextPageNumber: number): void {
    void listRef.current?.scrollToIndex({ index: findPageStartIndex(paragraphs, nextPageNumber) });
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
        ref={listRef}
        data={paragraphs}
        renderItem={({ item, index }) => (
          <TextParagraph
            paragraph={item}
            paragraphIndex={index}
            matches={matches}
            activeMatch={activeMatch?.paragraphIndex === index ? activeMatch : undefined}
          />
        )}
        initialScrollIndex={initialIndex}
        onLoad={() => setIsListLoaded(true)}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={handleViewableItemsChange}
        contentContainerStyle={LIST_CONTENT_STYLE}
      />
    </>
  );
}

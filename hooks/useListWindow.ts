import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState } from 'react';

const LEADING_ITEM_COUNT = 120;

/**
 * Lets a long FlashList jump to an exact item. FlashList keeps re-estimating the heights of the items that a jump
 * skipped, so `scrollToIndex` can miss by many screens. A jump therefore mounts a new list, under `listKey`, whose
 * data starts shortly before the target.
 */
export function useListWindow<Item>(items: Item[], getInitialIndex: () => number) {
  const listRef = useRef<FlashListRef<Item>>(null);
  const [{ targetIndex, listKey }, setJump] = useState(() => ({
    targetIndex: getInitialIndex(),
    listKey: 0,
  }));
  const firstIndex = Math.max(0, targetIndex - LEADING_ITEM_COUNT);
  const windowItems = useMemo(() => items.slice(firstIndex), [items, firstIndex]);

  /** An item that is in view has been measured, so the mounted list can scroll to it. */
  function showItem(index: number): void {
    const windowIndex = index - firstIndex;
    const visibleRange = listRef.current?.computeVisibleIndices();
    if (visibleRange && visibleRange.startIndex <= windowIndex && windowIndex <= visibleRange.endIndex) {
      void listRef.current?.scrollToIndex({ index: windowIndex });
    } else {
      setJump({ targetIndex: index, listKey: listKey + 1 });
    }
  }

  return {
    listRef,
    listKey,
    windowItems,
    firstIndex,
    initialScrollIndex: targetIndex - firstIndex,
    showItem,
  };
}

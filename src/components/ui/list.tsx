import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';

/** By default FlashList scrolls past an item that is inserted at the top, such as a new best tune. */
const KEEP_SCROLL_OFFSET = { disabled: true };

export function List<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactElement {
  return <FlashList maintainVisibleContentPosition={KEEP_SCROLL_OFFSET} {...props} />;
}

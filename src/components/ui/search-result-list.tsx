import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';
import { List } from './list';

/** A list below a search field. A new `query` scrolls back to the first result. */
export function SearchResultList<Item>({
  query,
  ...listProps
}: FlashListProps<Item> & { query: string }): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);
  return (
    <List
      ref={listRef}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...listProps}
    />
  );
}

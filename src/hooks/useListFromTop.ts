import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';

/** A ref for a list that goes back to its best match whenever `question` changes. */
export function useListFromTop<Item>(question: string) {
  const list = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [question]);
  return list;
}

import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type { Ref } from 'react';
import { Keyboard } from 'react-native';

export type ListRef<Item> = FlashListRef<Item>;

// Results that change as the user types must start at the top again.
const NO_ANCHORING = { disabled: true };

/** Every long list. Rows are recycled, so they keep no state of their own. */
export function List<Item>(
  props: FlashListProps<Item> & { ref?: Ref<ListRef<Item>> },
) {
  return (
    <FlashList
      onScrollBeginDrag={() => Keyboard.dismiss()}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={NO_ANCHORING}
      {...props}
    />
  );
}

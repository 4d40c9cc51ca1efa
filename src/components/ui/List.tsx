import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import { useDeferredValue, useMemo, type Ref } from 'react';
import { Keyboard, StyleSheet, View, type ViewProps } from 'react-native';

export type ListRef<Item> = FlashListRef<Item>;

// Results that change as the user types must start at the top again.
const NO_ANCHORING = { disabled: true };
// By default the first screenful is drawn and measured two rows at a time.
const FIRST_DRAW = { initialDrawBatchSize: 16 };
/** A row that is reused further away than this has been jumped over. */
const MOST_ROWS_SCROLLED = 50;

const hideKeyboard = () => Keyboard.dismiss();

/**
 * A keystroke or a jump changes every row at once. The list must lay itself out
 * in one go, but what is in the rows can follow in slices. A row that scrolls in
 * cannot wait.
 */
function Cell({ index, children, ...props }: ViewProps & { index: number }) {
  const drawn = useDeferredValue(
    useMemo(() => ({ index, children }), [index, children]),
  );
  const distance = Math.abs(index - drawn.index);
  const hasJumped = distance > MOST_ROWS_SCROLLED;
  return (
    <View {...props} style={[props.style, hasJumped && styles.outdated]}>
      {distance === 0 || hasJumped ? drawn.children : children}
    </View>
  );
}

/** Every long list. Rows are recycled, so they keep no state of their own. */
export function List<Item>(
  props: FlashListProps<Item> & { ref?: Ref<ListRef<Item>> },
) {
  return (
    <FlashList
      onScrollBeginDrag={hideKeyboard}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={NO_ANCHORING}
      overrideProps={FIRST_DRAW}
      CellRendererComponent={Cell}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  outdated: { opacity: 0, pointerEvents: 'none' },
});

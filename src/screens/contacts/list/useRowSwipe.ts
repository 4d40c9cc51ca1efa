import { useCallback, useRef, useState, type RefObject } from 'react';
import { usePanGesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { ListRef } from '../../../components/ui';

/** A finger must move this far sideways, and less than this up or down, to start. */
const SLOP = 12;
const TRIGGER_DISTANCE = 72;
const FARTHEST = 112;

/** The row at a height on the screen, and where it lies there. */
function rowAt<Item>(list: ListRef<Item>, y: number) {
  const scrolled =
    list.getAbsoluteLastScrollOffset() - list.getFirstItemOffset();
  const { startIndex, endIndex } = list.computeVisibleIndices();
  for (let index = startIndex; index <= endIndex; index++) {
    const layout = list.getLayout(index);
    const item = list.props.data?.[index];
    if (item && layout && y + scrolled < layout.y + layout.height) {
      return { item, top: layout.y - scrolled, height: layout.height };
    }
  }
  return undefined;
}

/**
 * Lets any row of a list be pulled either way, and acts when it is let go far
 * enough out. A gesture for each row would make the list slow to appear.
 */
export function useRowSwipe<Item>(
  list: RefObject<ListRef<Item> | null>,
  onSwipe: (item: Item) => void,
) {
  const [row, setRow] = useState<ReturnType<typeof rowAt<Item>>>();
  const [isArmed, setArmed] = useState(false);
  // A quick swipe is over before the gesture has been given newer callbacks.
  const held = useRef(row);
  const offset = useSharedValue(0);

  function hold(y?: number) {
    held.current =
      list.current && y !== undefined ? rowAt(list.current, y) : undefined;
    setRow(held.current);
    setArmed(false);
  }
  const act = () => held.current && onSwipe(held.current.item);

  const gesture = usePanGesture({
    activeOffsetX: [-SLOP, SLOP],
    failOffsetY: [-SLOP, SLOP],
    onActivate: ({ y }) => {
      'worklet';
      offset.set(0);
      scheduleOnRN(hold, y);
    },
    onUpdate: ({ translationX }) => {
      'worklet';
      offset.set(Math.max(-FARTHEST, Math.min(translationX, FARTHEST)));
      scheduleOnRN(setArmed, Math.abs(translationX) >= TRIGGER_DISTANCE);
    },
    onDeactivate: ({ canceled }) => {
      'worklet';
      if (!canceled && Math.abs(offset.get()) >= TRIGGER_DISTANCE)
        scheduleOnRN(act);
      offset.set(
        withTiming(0, { duration: 200 }, isBack => {
          if (isBack) scheduleOnRN(hold);
        }),
      );
    },
  });

  const isUnderWay = useCallback(() => held.current !== undefined, []);
  return { gesture, row, offset, isArmed, isUnderWay };
}

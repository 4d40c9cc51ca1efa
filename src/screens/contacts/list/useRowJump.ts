import { useRef, type RefObject } from 'react';
import type { ListRef } from '../../../components/ui';

/** Rows around the target are measured well within this time. */
const SETTLING_MS = 1000;

/**
 * Jumps to a row in one render. `scrollToIndex` renders five screenfuls on the
 * way, which is too slow to follow a finger. Call `settle` after each layout,
 * since the row's place is only an estimate until it has been drawn.
 */
export function useRowJump<Item>(list: RefObject<ListRef<Item> | null>) {
  const target = useRef<{ row: number; until: number; offset?: number }>(
    undefined,
  );

  function settle() {
    const aim = target.current;
    if (!aim || Date.now() > aim.until) return;
    const offset = list.current?.getLayout(aim.row)?.y;
    if (offset === undefined || Math.ceil(offset) === aim.offset) return;
    aim.offset = Math.ceil(offset);
    list.current?.scrollToOffset({ offset: aim.offset, animated: false });
  }

  function jumpTo(row: number) {
    target.current = { row, until: Date.now() + SETTLING_MS };
    settle();
  }

  return { jumpTo, settle };
}

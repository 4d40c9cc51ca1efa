import type { Locator } from '@playwright/test';

/** Rows are recycled and dragged, so their order on the screen is not that of the document. */
export const textsFromTop = (rows: Locator) =>
  rows.evaluateAll((all: HTMLElement[]) =>
    all
      .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
      .map(row => row.innerText),
  );

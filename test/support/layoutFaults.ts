import { TOUCH } from '../../src/theme/tokens';
import type { PhoneDriver } from './phoneDriver';

export const SMALL_PHONE = { width: 320, height: 640 };

/** Runs in the page. `appTexts` tells the app's words from a user's, which may be cut short. */
function clippedTexts(appTexts: string) {
  const SLACK = 1.5;
  // Chinese, Japanese and Korean may break between any two characters.
  const WORD =
    /(?:(?![\p{scx=Han}\p{scx=Hira}\p{scx=Kana}\p{scx=Hang}])[\p{L}\p{M}])+/gu;
  const ADDRESS = /\S*(@|:\/\/)\S*/g;
  const appWords = new Set(appTexts.match(/[\p{L}\p{M}]+/gu));
  const isOwn = (text: string) =>
    text.match(/[\p{L}\p{M}]+/gu)?.every(word => appWords.has(word));

  function rangeOf(node: Node, start = 0, end = node.textContent!.length) {
    const range = new Range();
    range.setStart(node, start);
    range.setEnd(node, end);
    return range;
  }

  function brokenWord(node: Node) {
    const text = node.textContent!.replace(ADDRESS, ({ length }) =>
      ' '.repeat(length),
    );
    return [...text.matchAll(WORD)].find(({ 0: word, index }) => {
      if (!appWords.has(word)) return false;
      const parts = [
        ...rangeOf(node, index, index + word.length).getClientRects(),
      ];
      return parts.some(part => part.top > parts[0].top + parts[0].height / 2);
    })?.[0];
  }

  function cut(node: Node) {
    const text = rangeOf(node).getBoundingClientRect();
    const own = node.parentElement!.getBoundingClientRect();
    // A space at the end of a wrapped line hangs outside its box.
    const box =
      getComputedStyle(node.parentElement!).display === 'inline' ? text : own;
    let scrollsAcross = false;
    let scrollsDown = false;
    for (let at = node.parentElement; at; at = at.parentElement) {
      const style = getComputedStyle(at);
      if (
        style.textOverflow === 'ellipsis' ||
        style.webkitLineClamp !== 'none'
      ) {
        const isShortened =
          at.scrollWidth > at.clientWidth ||
          at.scrollHeight > at.clientHeight + parseFloat(style.fontSize) / 2;
        if (isShortened) return isOwn(at.textContent!) && 'ellipsized';
      }
      scrollsAcross ||= /auto|scroll/.test(style.overflowX);
      scrollsDown ||= /auto|scroll/.test(style.overflowY);
      const frame = at.getBoundingClientRect();
      const beside = Math.max(frame.left - box.left, box.right - frame.right);
      const beyond = Math.max(frame.top - box.top, box.bottom - frame.bottom);
      if (
        (style.overflowX === 'hidden' && !scrollsAcross && beside > SLACK) ||
        (style.overflowY === 'hidden' && !scrollsDown && beyond > SLACK)
      )
        return 'cut off';
    }
    const outside = Math.max(-box.left, box.right - innerWidth);
    return !scrollsAcross && outside > SLACK && 'off the screen';
  }

  const faults: string[] = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const parent = node.parentElement!;
    if (!parent.checkVisibility() || parent.closest('[aria-hidden=true]'))
      continue;
    const word = brokenWord(node);
    const fault = word ? `broken inside "${word}"` : cut(node);
    if (fault) faults.push(`${fault}: ${node.textContent}`);
  }
  return faults;
}

/** Runs in the page. Switches and the letter index are left out: `hitSlop` widens them. */
function smallControls(least: number) {
  const controls = document.querySelectorAll<HTMLElement>(
    '[role=button], [role=link], [role=tab], [role=radio], [role=checkbox], textarea, input:not([role=switch])',
  );
  return [...controls]
    .filter(
      control =>
        control.checkVisibility() &&
        !control.closest('[aria-hidden=true]') &&
        Math.min(control.offsetWidth, control.offsetHeight) < least,
    )
    .map(
      ({ offsetWidth, offsetHeight, ariaLabel, textContent }) =>
        `only ${offsetWidth} × ${offsetHeight}: ${ariaLabel ?? textContent}`,
    );
}

/** Names each text that is clipped, and each control that is too small for a thumb. */
export async function layoutFaults({ page, run }: PhoneDriver) {
  const appTexts = await run(({ app }) => {
    const { i18n } = app.language;
    const textsOf = (part: object): string[] =>
      Object.values(part).flatMap(value =>
        typeof value === 'string' ? value : textsOf(value),
      );
    return textsOf(i18n.getResourceBundle(i18n.language, 'translation')).join(
      ' ',
    );
  });
  return [
    ...new Set([
      ...(await page.evaluate(clippedTexts, appTexts)),
      ...(await page.evaluate(smallControls, TOUCH)),
    ]),
  ];
}

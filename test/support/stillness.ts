/**
 * Runs in the page. Settles once nothing but a progress bar has moved or changed
 * for a moment. It counts frames too, since a busy machine may draw none in that time.
 */
export async function stillness() {
  const QUIET_MS = 120;
  const QUIET_FRAMES = 4;
  let quiet = { since: performance.now(), frames: 0 };
  function restart() {
    quiet = { since: performance.now(), frames: 0 };
  }
  function isProgress({ target }: MutationRecord) {
    const element = target instanceof Element ? target : target.parentElement;
    return element?.closest('[role=progressbar]');
  }

  const observer = new MutationObserver(changes => {
    if (!changes.every(isProgress)) restart();
  });
  observer.observe(document.body, {
    subtree: true,
    childList: true,
    attributes: true,
    characterData: true,
  });
  addEventListener('scroll', restart, true);
  while (
    quiet.frames++ < QUIET_FRAMES ||
    performance.now() - quiet.since < QUIET_MS
  ) {
    await new Promise(requestAnimationFrame);
  }
  observer.disconnect();
  removeEventListener('scroll', restart, true);
  await document.fonts.ready;
}

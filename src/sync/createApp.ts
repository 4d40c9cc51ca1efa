import type { Services } from '../services/Services';
import { createCore } from '../store/core';
import { saveIfChanged, startAutoSave } from './autoSave';
import { createLanguage } from './language';
import { flushUploads, startCloud } from './uploadQueue';
import { watchBook } from './watchBook';

export type TidykinApp = ReturnType<typeof createApp>;

/** The app without its screens. It lives as long as the process does. */
export function createApp(services: Services) {
  const core = createCore(services);
  const language = createLanguage(core);
  let started: Promise<void> | undefined;

  // A record that fails to load is tried again by whatever needs it next.
  const loadRecords = () =>
    Promise.allSettled([
      core.settings.load(),
      core.favorites.load(),
      core.groups.load(),
    ]);

  /** The system may cut this short, so the local backup comes first. */
  async function runInBackground() {
    await loadRecords();
    await saveIfChanged(core);
    await flushUploads(core);
  }

  async function launch() {
    services.network.watch(online => core.online.setState(online));
    await loadRecords();
    startAutoSave(core, runInBackground);
    startCloud(core);
    // Nothing can be drawn without the texts, so reading must not delay them.
    await language.start();
    await watchBook(core);
  }

  return {
    core,
    language,
    runInBackground,
    start: () => (started ??= launch()),
  };
}

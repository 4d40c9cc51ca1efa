import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { BatchResult } from '../domain/batches/plan';
import { isProblem } from '../domain/problem';
import { chooseWork } from '../domain/restore/steps';
import type { Preview } from '../domain/restore/types';
import { useRoutes } from '../navigation/routes';
import { letScreenDraw } from '../services/pacing';
import type {
  RestoreFile,
  RestoreSource,
} from '../usecases/restore/openRestoreFile';
import { planRestore } from '../usecases/restore/planRestore';
import { useBatch } from './useBatch';
import { useCore } from './useCore';
import { useAttempt } from './useFeedback';
import { useSelection } from './useSelection';

export interface Previewed {
  source: RestoreSource;
  file: RestoreFile;
  preview: Preview;
}

export type RestoreReview = ReturnType<typeof useRestoreReview>;

/** The user's choices about a preview, and the restore that carries them out. */
export function useRestoreReview(previewed: Previewed) {
  const { source, file, preview } = previewed;
  const { t } = useTranslation();
  const core = useCore();
  const routes = useRoutes();
  const attempt = useAttempt();
  const runBatch = useBatch();

  // Bringing back people who are all still here can only mean their old details.
  const [replace, setReplace] = useState(
    source.positions !== undefined &&
      preview.missing.length + preview.doubtful.length === 0,
  );
  const [containerId, setContainerId] = useState<string>();
  const skipping = useSelection<number>();
  const refusing = useSelection();
  const choices = useMemo(
    () => ({
      replace,
      containerId,
      skipped: skipping.keys,
      refused: refusing.keys,
    }),
    [containerId, refusing.keys, replace, skipping.keys],
  );
  const work = useMemo(() => chooseWork(preview, choices), [preview, choices]);

  function message() {
    const count = work.added.length + work.replaced.length;
    if (source.purpose === 'group') return t('restore.done.group');
    if (count === 0) return t('restore.done.marks');
    const outcome = work.added.length === 0 ? 'replace' : source.purpose;
    return t(`restore.done.${outcome}`, { count });
  }

  // iOS tells that an account is read-only only by refusing a write.
  function noteRefusal({ error, failedStep }: BatchResult) {
    const write = failedStep?.writes[0];
    if (isProblem(error, 'writeFailed') && write?.type === 'create') {
      refusing.setMany([write.containerId], true);
    }
  }

  function leave() {
    const groups = core.groups.getState();
    const group = groups.find(({ name }) => name === file.groupName);
    if (group) routes.replace('GroupDetail', { groupId: group.id });
    else routes.goBack();
  }

  async function start() {
    const result = await attempt(() =>
      runBatch(planRestore(core, file.path, preview, choices), { message }),
    );
    await letScreenDraw();
    if (result?.state === 'finished') leave();
    else if (result) noteRefusal(result);
  }

  return {
    ...previewed,
    choices,
    work,
    skipping,
    setReplace,
    /** Choosing again also gives an account that refused another try. */
    chooseAccount(id?: string) {
      setContainerId(id);
      refusing.setMany(refusing.keys, false);
    },
    start,
    leave,
  };
}

import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useReducer, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { isProblem } from '../domain/problem';
import type { BackupStatus } from '../store/backupState';
import { backUpNow } from '../usecases/backups/backUpNow';
import { useCore } from './useCore';
import { useAttempt, useToast } from './useFeedback';
import { useFormats } from './useLocale';

const LOW_SPACE_BYTES = 50e6;
const CLOCK_TICK_MS = 30_000;

/** The backups on this phone, newest first. */
export const useBackups = () => useStore(useCore().backups.catalog);

export const useBackupStatus = <Part>(select: (status: BackupStatus) => Part) =>
  useStore(useCore().backups.status, select);

export const useBackupWatch = () => useStore(useCore().backups.watch);

/** Makes a manual backup, and tells the user how it ended. */
export function useBackUpNow() {
  const { t } = useTranslation();
  const core = useCore();
  const attempt = useAttempt();
  const toast = useToast();
  return useCallback(
    () =>
      attempt(async () => {
        const backup = await backUpNow(core).catch(error => {
          if (!isProblem(error, 'cancelled')) throw error;
          toast({ message: t('backupStatus.cancelled') });
        });
        if (!backup) return;
        core.services.haptics.play('success');
        const count = backup.contactCount;
        toast({ message: t('backupStatus.done', { count }) });
      }),
    [attempt, core, t, toast],
  );
}

/** Changes when the screen or the app comes back, and now and then while it shows. */
function useTick() {
  const { device } = useCore().services;
  const isFocused = useIsFocused();
  const [tick, advance] = useReducer(count => count + 1, 0);
  useEffect(() => {
    if (!isFocused) return undefined;
    advance();
    const timer = setInterval(advance, CLOCK_TICK_MS);
    const stop = device.onForeground(advance);
    return () => {
      clearInterval(timer);
      stop();
    };
  }, [device, isFocused]);
  return tick;
}

/** "5 minutes ago", kept true as time passes. */
export function useAgo(moment?: string) {
  const format = useFormats();
  useTick();
  return moment && format.ago(moment);
}

/** The free bytes, when they are so few that the user should know. */
export function useLowSpace() {
  const { files } = useCore().services;
  const tick = useTick();
  const backups = useBackups();
  const isRunning = useBackupStatus(status => status.run !== undefined);
  const [free, setFree] = useState(Infinity);
  useEffect(() => {
    files.freeBytes().then(setFree, () => setFree(Infinity));
  }, [files, tick, backups, isRunning]);
  return free < LOW_SPACE_BYTES ? free : undefined;
}

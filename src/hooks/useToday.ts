import { startOfDay } from 'date-fns';
import { useMemo, useSyncExternalStore } from 'react';
import { useCore } from './useCore';

/** The start of today, looked at again whenever the app comes back. */
export function useToday(): Date {
  const { clock, device } = useCore().services;
  const time = useSyncExternalStore(device.onForeground, () =>
    startOfDay(clock.now()).getTime(),
  );
  return useMemo(() => new Date(time), [time]);
}

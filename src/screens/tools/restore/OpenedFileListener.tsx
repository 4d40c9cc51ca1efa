import { StackActions } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useCore } from '../../../hooks/useCore';
import { useAttempt } from '../../../hooks/useFeedback';
import { useRoutes, type Routes } from '../../../navigation/routes';
import type { NamedFile } from '../../../services/Sharing';

/** Leads to Import when another app opens a file with Tidykin. */
export function OpenedFileListener() {
  const { sharing } = useCore().services;
  const attempt = useAttempt();
  const routes = useRoutes();

  const open = useEffectEvent(async (copy: Promise<NamedFile>) => {
    const file = await attempt(() => copy);
    if (!file) return;
    const source: Routes['Restore'] = { file, purpose: 'import' };
    routes.dispatch(StackActions.push('Restore', source));
  });

  // Android hands over the launch file again with each subscription.
  useEffect(() => sharing.onFileOpened(copy => open(copy)), [sharing]);

  return null;
}

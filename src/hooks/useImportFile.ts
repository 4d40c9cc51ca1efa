import { useRoutes } from '../navigation/routes';
import { useCore } from './useCore';
import { useAttempt } from './useFeedback';

/** Opens the document picker, then the preview of the chosen file. */
export function useImportFile(
  purpose: 'import' | 'group',
  how: 'push' | 'replace' = 'push',
) {
  const { sharing } = useCore().services;
  const attempt = useAttempt();
  const routes = useRoutes();
  return async () => {
    const file = await attempt(() => sharing.pickFile());
    if (file) routes[how]('Restore', { file, purpose });
  };
}

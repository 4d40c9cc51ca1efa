import { useCallback } from 'react';
import { useStore } from 'zustand';
import { failedWith } from '../api/failures';
import { Problem } from '../domain/problem';
import { useRoutes } from '../navigation/routes';
import { useCore } from './useCore';

export const useAccount = () => useStore(useCore().cloud.account);

type Detour = 'SignIn' | 'Paywall';

function detourFor(error: unknown): Detour | undefined {
  if (failedWith(error, 'signedOut')) return 'SignIn';
  return failedWith(error, 'subscriptionRequired') ? 'Paywall' : undefined;
}

/** Opens a screen, and resolves when the user has left it. */
const visit = (routes: ReturnType<typeof useRoutes>, screen: Detour) =>
  new Promise<void>(resolve => {
    routes.navigate(screen);
    const stop = routes.addListener('state', () => {
      if (routes.getState().routes.some(({ name }) => name === screen)) return;
      stop();
      resolve();
    });
  });

/**
 * Runs a cloud action. If it needs a session or a subscription, Sign-in or the
 * Paywall opens, once each, and the action carries on afterwards. It is cancelled
 * if the user backs out, or signs in to another account than it was meant for.
 */
export function useCloudGate() {
  const { account } = useCore().cloud;
  const routes = useRoutes();
  return useCallback(
    async <Result>(action: () => Promise<Result>): Promise<Result> => {
      const visited = new Set<Detour>();
      for (;;) {
        const meantFor = account.getState()?.uid;
        try {
          return await action();
        } catch (error) {
          const detour = detourFor(error);
          if (!detour || visited.has(detour)) throw error;
          // A slow answer must not open a screen over wherever the user has gone.
          if (!routes.isFocused()) throw new Problem('cancelled');
          visited.add(detour);
          await visit(routes, detour);
          const now = account.getState();
          const canGoOn =
            now?.expired === false &&
            now.uid === (meantFor ?? now.uid) &&
            (detour === 'SignIn' || now.entitlement.active);
          if (!canGoOn) throw new Problem('cancelled');
        }
      }
    },
    [account, routes],
  );
}

import { useQuery } from '@tanstack/react-query';
import { CONTACT_ACTIONS, type ContactAction } from '../domain/contact/marks';
import { actionUrl } from '../domain/links/urls';
import { openLink } from '../usecases/openLink';
import { useCore } from './useCore';
import { useAttempt } from './useFeedback';

/** The actions that this device has, and how to start one on a number or an address. */
export function useContactActions() {
  const core = useCore();
  const attempt = useAttempt();
  const { device } = core.services;
  const { data: hasFaceTime } = useQuery({
    queryKey: ['faceTime'],
    queryFn: () => device.supportsFaceTime(),
    staleTime: Infinity,
    gcTime: Infinity,
  });
  return {
    actions: CONTACT_ACTIONS.filter(
      action => action !== 'faceTime' || hasFaceTime,
    ),
    start: (action: ContactAction, value: string) =>
      attempt(() =>
        openLink(core, actionUrl(action, value, device.platform), action),
      ),
    openUrl: (url: string) => attempt(() => openLink(core, url, 'other')),
  };
}

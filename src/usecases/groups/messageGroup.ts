import type { Contact } from '../../domain/contact/types';
import {
  planGroupMessage,
  type Channel,
} from '../../domain/links/groupMessage';
import { targetFor } from '../../domain/links/targets';
import { emailUrl, textUrl } from '../../domain/links/urls';
import type { Core } from '../../store/core';
import { openLink, requireApp } from '../openLink';

export type GroupMessage = Awaited<ReturnType<typeof prepareGroupMessage>>;

/** Works out the recipients, and rejects at once if the phone has no composer. */
export async function prepareGroupMessage(
  core: Core,
  members: readonly Contact[],
  channel: Channel,
) {
  const url = (addresses: string[], field?: 'to' | 'bcc') =>
    channel === 'text'
      ? textUrl(addresses, core.services.device.platform)
      : emailUrl(addresses, field);
  await requireApp(core, url(['']), channel);

  const choices = new Map(
    core.favorites.getState().map(star => [star.contactId, star.choices]),
  );
  const plan = planGroupMessage(
    members,
    channel,
    member => targetFor(member, channel, choices.get(member.id))?.value,
  );
  return {
    ...plan,
    channel,
    compose: (part: number, field: 'to' | 'bcc' = 'bcc') =>
      openLink(
        core,
        url(
          plan.parts[part].map(({ address }) => address),
          field,
        ),
        channel,
      ),
  };
}

import { Problem } from '../domain/problem';
import type { Core } from '../store/core';

const MISSING_APP = {
  call: 'noPhoneApp',
  text: 'messagesNotSetUp',
  faceTime: 'faceTimeNotSetUp',
  email: 'mailNotSetUp',
  other: 'noAppForLink',
} as const;

type LinkKind = keyof typeof MISSING_APP;

/** Rejects, naming the app, when this phone has none for the link. */
export async function requireApp(core: Core, url: string, kind: LinkKind) {
  if (!(await core.services.links.canOpen(url)))
    throw new Problem(MISSING_APP[kind]);
}

export async function openLink(core: Core, url: string, kind: LinkKind) {
  await requireApp(core, url, kind);
  // With an app to take it, iOS rejects only when the user declines its "Call?" prompt.
  await core.services.links.open(url).catch(cause => {
    throw new Problem('cancelled', {}, { cause });
  });
}

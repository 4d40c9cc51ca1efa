import { emailKey } from '../contact/normalize';
import type { Card } from '../contact/types';
import { indexBy } from '../matching/collections';
import { holdsNumber, numberFullness, numberKey } from '../merging/numbers';
import { lineNumber } from './dialString';
import { mailAddress } from './urls';

export const MAX_RECIPIENTS = 100;

export type Channel = 'text' | 'email';

interface Recipient<Member> {
  member: Member;
  address: string;
}

interface Skipped<Member> {
  member: Member;
  /** Who has the same number or address, when that is the reason. */
  sharesWith?: Member;
}

const CHANNELS = {
  text: {
    clean: lineNumber,
    keyOf: numberKey,
    fullness: numberFullness,
    covers: holdsNumber,
  },
  email: {
    clean: mailAddress,
    keyOf: emailKey,
    fullness: () => 0,
    covers: () => true,
  },
};

/** Who gets a group's message, in parts that a composer takes, and who does not. */
export function planGroupMessage<Member extends Card>(
  members: readonly Member[],
  channel: Channel,
  addressOf: (member: Member) => string | undefined,
) {
  const { clean, keyOf, fullness, covers } = CHANNELS[channel];
  const all = members.map(member => ({
    member,
    address: clean(addressOf(member) ?? ''),
  }));
  const alike = indexBy(all, ({ address }) =>
    address ? [keyOf(address)] : [],
  );
  // A shared line is reached by its fullest spelling.
  for (const some of alike.values())
    some.sort((a, b) => fullness(b.address) - fullness(a.address));

  const parts: Recipient<Member>[][] = [];
  const skipped: Skipped<Member>[] = [];
  for (const recipient of all) {
    const { member, address } = recipient;
    const first = alike
      .get(keyOf(address))
      ?.find(other => covers(other.address, address));
    const part = parts.at(-1);
    if (first !== recipient)
      skipped.push({ member, sharesWith: first?.member });
    else if (part && part.length < MAX_RECIPIENTS) part.push(recipient);
    else parts.push([recipient]);
  }
  return { parts, skipped };
}

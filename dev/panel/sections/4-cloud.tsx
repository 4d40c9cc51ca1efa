import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import {
  switchesSchema,
  type InboxMessage,
  type Switches,
} from '../../backend/controls';
import type { Running } from '../../browser/runPhone';
import { Action, Choice, Group, Toggle } from '../controls';

const INBOX_POLL_MS = 1500;
const MESSAGES_SHOWN = 2;

function Inbox({ phone: { cloud } }: Running) {
  const [messages, setMessages] = useState<InboxMessage[]>([]);
  useEffect(() => {
    const read = () => cloud.readInbox().then(setMessages, () => {});
    const timer = setInterval(read, INBOX_POLL_MS);
    return () => clearInterval(timer);
  }, [cloud]);
  return (
    <Group title="Inbox">
      {messages.length === 0 && <p>Sign-in codes for any address land here.</p>}
      {messages.slice(0, MESSAGES_SHOWN).map(message => (
        <article key={message.receivedAt} ref={reveal}>
          <strong>{message.code ?? message.subject}</strong>
          <p>To {message.to}</p>
        </article>
      ))}
    </Group>
  );
}

function reveal(message: HTMLElement | null) {
  message?.scrollIntoView({ block: 'nearest' });
}

function Store({ phone: { cloud, system } }: Running) {
  const { login, cancelsSignIn, storeAnswer } = useStore(cloud.settings);
  const { setState } = cloud.settings;
  const play = (event: () => Promise<unknown>) => () =>
    event().then(system.returnToApp);
  return (
    <Group title="Sign-in and store">
      <Choice
        label="Test login"
        options={{ Alex: 'alex', Sam: 'sam', Robin: 'robin' }}
        value={login}
        onChange={chosen => setState({ login: chosen })}
      />
      <Toggle
        label="Cancel the sign-in sheet"
        initial={cancelsSignIn}
        onChange={on => setState({ cancelsSignIn: on })}
      />
      <Choice
        label="The store answers"
        options={{
          Purchased: 'purchased',
          Pending: 'pending',
          Cancelled: 'cancelled',
          Refused: 'refused',
          'Not at all': 'unreachable',
        }}
        value={storeAnswer}
        onChange={chosen => setState({ storeAnswer: chosen })}
      />
      <Action label="Approve pending" run={play(cloud.store.approvePending)} />
      <Action label="Renew" run={play(cloud.store.renew)} />
      <Action label="Lapse" run={play(cloud.store.lapse)} />
      <Action label="Refund" run={play(cloud.store.refund)} />
    </Group>
  );
}

function Backend({ phone: { cloud } }: Running) {
  const [switches, setSwitches] = useState(() => switchesSchema.parse({}));
  useEffect(() => {
    cloud.readSwitches().then(setSwitches);
  }, [cloud]);
  const change = (changes: Partial<Switches>) =>
    cloud.setSwitches({ ...switches, ...changes }).then(setSwitches);
  return (
    <Group title="Backend">
      <Choice
        label="Delay"
        options={{ None: 0, '2 s': 2000, '10 s': 10_000, '40 s': 40_000 }}
        value={switches.delayMs}
        onChange={delayMs => change({ delayMs })}
      />
      <Choice
        label="Fault"
        options={{
          None: 'none',
          Stall: 'stall',
          'Failure (500)': 'failure',
          'Signed out (401)': '401',
          'Not subscribed (403)': '403',
        }}
        value={switches.fault}
        onChange={fault => change({ fault })}
      />
      <Choice
        label="Transfer speed"
        options={{ Full: 0, '100 KB/s': 100_000, '5 KB/s': 5000 }}
        value={useStore(cloud.settings, state => state.bytesPerSecond)}
        onChange={bytesPerSecond => cloud.settings.setState({ bytesPerSecond })}
      />
    </Group>
  );
}

export default function CloudSection(running: Running) {
  if (!running.phone.cloud.hasBackend) {
    return (
      <Group title="Cloud">
        <p>
          There is no backend, so the cloud is offline. Start PostgreSQL or set
          DATABASE_URL, then run npm run dev again.
        </p>
      </Group>
    );
  }
  return (
    <>
      <Inbox {...running} />
      <Store {...running} />
      <Backend {...running} />
    </>
  );
}

import { useStore } from 'zustand';
import type { Running } from '../../browser/runPhone';
import { Action, Choice, Group, Toggle } from '../controls';

const DAY_MS = 86_400_000;

export default function PhoneSection({ phone, app }: Running) {
  const { contacts, services, system } = phone;
  const { platform } = services.device;
  const access = useStore(app.core.book, book => book.access);

  async function refreshInBackground() {
    const task = system.getState().backgroundTask;
    if (!task) return 'Turn on “Save every change” in Backups first.';
    await task();
    return 'Background refresh ran.';
  }

  return (
    <Group title="Phone">
      <Choice
        label="In your hand"
        options={{ 'First phone': false, 'Second phone': true }}
        value={phone.isSecond}
        onChange={second => (parent.location.search = second ? '?phone=2' : '')}
      />
      <Choice
        label="Make (resets it)"
        options={{ iPhone: 'ios', Android: 'android' }}
        value={platform}
        onChange={phone.reset}
      />
      <Choice
        label="Contacts access"
        options={{
          'Not asked yet': 'undetermined',
          Allowed: 'granted',
          Limited: 'limited',
          Denied: 'denied',
        }}
        value={access ?? 'undetermined'}
        onChange={chosen => contacts.setAccess(chosen).then(system.returnToApp)}
      />
      <Choice
        label="Clock"
        options={{
          Today: 0,
          'In a week': 7,
          'In 31 days': 31,
          'In 100 days': 100,
        }}
        onChange={days => {
          system.setState({ clockOffsetMs: days * DAY_MS });
          system.returnToApp();
        }}
      />
      <Toggle
        label="Offline"
        initial={!system.getState().online}
        onChange={offline => system.setState({ online: !offline })}
      />
      <label>
        Clipboard
        <input
          value={useStore(system, state => state.clipboard)}
          onChange={event => system.setState({ clipboard: event.target.value })}
        />
      </label>
      <Action label="Leave and come back" run={system.returnToApp} />
      <Action label="Kill and restart" run={() => location.reload()} />
      <Action label="Reset this phone" run={() => phone.reset(platform)} />
      <Action label="Background refresh" run={refreshInBackground} />
    </Group>
  );
}

import { useState } from 'react';
import type { Running } from '../../browser/runPhone';
import { ROOMY_PHONE_BYTES } from '../../standins/files';
import { Action, Choice, Group, Toggle } from '../controls';

const COMPOSERS = ['sms', 'smsto', 'mailto'];

export default function FaultsSection({ phone }: Running) {
  const { contacts, files, services, system } = phone;
  const [nth, setNth] = useState('2');
  return (
    <Group title="Faults">
      <Choice
        label="Free space"
        options={{ '20 GB': ROOMY_PHONE_BYTES, '30 MB': 30e6, '20 KB': 20e3 }}
        onChange={files.setFreeBytes}
      />
      <Toggle
        label="No Messages or Mail"
        onChange={on => system.setState({ missingApps: on ? COMPOSERS : [] })}
      />
      <Toggle
        label="The work account drops birthdays"
        onChange={on => contacts.dropFields('work', on ? ['birthday'] : [])}
      />
      {services.device.platform === 'ios' && (
        <Toggle
          label="Built without the notes entitlement"
          initial={!contacts.settings.notesAvailable}
          onChange={on =>
            contacts.setNotesAvailable(!on).then(system.returnToApp)
          }
        />
      )}
      <label>
        Write number
        <input
          type="number"
          min={1}
          value={nth}
          onChange={event => setNth(event.target.value)}
        />
      </label>
      <Action
        label="Fail that write"
        run={() => {
          contacts.failWrite(Number(nth));
          return `Write ${nth} from now will fail.`;
        }}
      />
      <Action label="Cut the next read short" run={contacts.cutNextRead} />
    </Group>
  );
}

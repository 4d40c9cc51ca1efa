import { useState } from 'react';
import { displayName } from '../../../src/domain/contact/names';
import type { Contact } from '../../../src/domain/contact/types';
import { describeError } from '../../../src/i18n/translator';
import { chooseFile } from '../../browser/openPhone';
import type { Running } from '../../browser/runPhone';
import { contactsInFile } from '../../standins/loadFile';
import { Action, Group } from '../controls';

/** What the user, or a syncing account, does outside Tidykin. */
export default function ContactsSection({ phone, app }: Running) {
  const { contacts, files, sharing } = phone;
  const [typed, setTyped] = useState('');
  const everyone = () => app.core.book.getState().contacts;
  const recordIds = (some: Contact[]) =>
    some.flatMap(({ records }) => records.map(({ id }) => id));

  async function onNamed(
    verb: string,
    change: (contact: Contact) => Promise<void>,
  ) {
    const contact = everyone().find(one =>
      displayName(one).toLowerCase().includes(typed.toLowerCase()),
    );
    if (!contact) return 'Nobody has that name.';
    await change(contact);
    return `${verb} ${displayName(contact)}.`;
  }

  const edit = ({ records }: Contact) =>
    contacts.edit(records[0].id, card => ({
      ...card,
      jobTitle: `Edited at ${new Date().toLocaleTimeString()}`,
    }));

  async function load(file?: File) {
    if (!file) return undefined;
    try {
      const read = await contactsInFile(
        files,
        (await sharing.receive(file)).path,
      );
      await contacts.clear();
      await contacts.add(read.contacts);
      return `The phone now holds ${read.contacts.length} cards.${read.cutOff ? ' The file is cut off.' : ''}`;
    } catch (error) {
      return describeError(app.language.i18n.t, error);
    }
  }

  return (
    <Group title="Contacts app">
      <label>
        Contact
        <input
          placeholder="Part of a name"
          value={typed}
          onChange={event => setTyped(event.target.value)}
        />
      </label>
      <Action
        label="Edit in the system app"
        run={() => onNamed('Changed the job title of', edit)}
      />
      <Action
        label="Delete there"
        run={() =>
          onNamed('Deleted', contact => contacts.remove(recordIds([contact])))
        }
      />
      <Action label="Resync with new ids" run={contacts.changeIds} />
      <Action
        label="Lose half of them"
        run={() =>
          contacts.remove(
            recordIds(everyone().filter((_, index) => index % 2 === 0)),
          )
        }
      />
      <Action label="Load your own .vcf" run={() => chooseFile().then(load)} />
      <Action
        label="Open a .vcf with Tidykin"
        run={() =>
          chooseFile().then(file => file && sharing.openWithTidykin(file))
        }
      />
    </Group>
  );
}

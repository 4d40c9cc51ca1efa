import { useState } from 'react';
import { useStore } from 'zustand';
import type { Files } from '../../src/services/Files';
import type { Running } from '../browser/runPhone';
import type { Handoff } from '../standins/system';
import { Group } from './controls';

const SHOWN = 4;
const SHARE_TARGETS = ['Mail', 'Dropbox', 'Google Drive', 'Files'];
const APPS: Record<string, string> = {
  tel: 'Phone call',
  sms: 'Messages',
  smsto: 'Messages',
  mailto: 'Mail',
  facetime: 'FaceTime',
};

function OpenedLink({ url }: { url: string }) {
  const scheme = url.slice(0, url.indexOf(':'));
  const addressed = url
    .slice(scheme.length + 1)
    .replace(/^(\/\/)?((open)?\?\w+=)?/, '');
  const recipients = scheme === 'tel' ? [addressed] : addressed.split(/[,;]/);
  return (
    <>
      <b>{APPS[scheme] ?? 'Another app'}</b>
      {scheme in APPS && (
        <p>
          {url.includes('?bcc=') ? 'Bcc' : 'To'} ({recipients.length}):{' '}
          {recipients.map(decodeURIComponent).join(', ')}
        </p>
      )}
      <code>{url}</code>
    </>
  );
}

function ShareSheet({
  file,
  subject,
  files,
}: Extract<Handoff, { kind: 'share' }> & { files: Files }) {
  const [target, setTarget] = useState<string>();

  async function download() {
    const bytes = (await files.readBytes(file.path, 0, Infinity)) as BlobPart;
    const href = URL.createObjectURL(new Blob([bytes], { type: 'text/vcard' }));
    Object.assign(document.createElement('a'), {
      href,
      download: file.name,
    }).click();
  }

  const saved =
    target === 'Mail' ? `Mail draft: ${subject}` : `Saved to ${target}`;
  return (
    <>
      <b>{target ? saved : 'Share sheet'}</b>
      <p>
        {!target &&
          SHARE_TARGETS.map(name => (
            <button key={name} onClick={() => setTarget(name)}>
              {name}
            </button>
          ))}
      </p>
      <button className="attachment" onClick={download}>
        Download {file.name}
      </button>
    </>
  );
}

/** Calls, composers and share sheets, newest first. */
export function HandoffList({ phone }: Running) {
  const handoffs = useStore(phone.system, system => system.handoffs);
  const latest = [...handoffs.entries()].slice(-SHOWN).reverse();
  return (
    <Group title="Opened by Tidykin">
      {latest.length === 0 && (
        <p>Calls, messages and shared files appear here.</p>
      )}
      {latest.map(([number, handoff]) => (
        <article key={number}>
          {handoff.kind === 'link' && <OpenedLink url={handoff.url} />}
          {handoff.kind === 'share' && (
            <ShareSheet {...handoff} files={phone.files} />
          )}
          {handoff.kind === 'settings' && (
            <b>System settings: change “Contacts access” in this panel.</b>
          )}
          {handoff.kind === 'systemForm' && (
            <b>The system’s contact form: use “Contacts app” in this panel.</b>
          )}
        </article>
      ))}
    </Group>
  );
}

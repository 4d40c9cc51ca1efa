import { useEffect, useState, type ComponentType } from 'react';
import type { Running } from '../browser/runPhone';
import { HandoffList } from './HandoffList';

const sections = Object.entries(
  import.meta.glob<ComponentType<Running>>('./sections/*.tsx', {
    eager: true,
    import: 'default',
  }),
);

/** Plays the system. In a narrow window it is a drawer, which opens for a handoff. */
export function SystemPanel(running: Running) {
  const { system } = running.phone;
  const [drawer, setDrawer] = useState<'closed' | 'peeking' | 'open'>('closed');
  useEffect(
    () =>
      system.subscribe(
        (now, before) =>
          now.handoffs !== before.handoffs && setDrawer('peeking'),
      ),
    [system],
  );
  return (
    <div className={`drawer ${drawer}`}>
      <button
        className="drawer-handle"
        aria-label={
          drawer === 'closed'
            ? 'Open the system panel'
            : 'Hide the system panel'
        }
        onClick={() => setDrawer(drawer === 'closed' ? 'open' : 'closed')}
      >
        {drawer === 'closed' ? '' : 'Return to Tidykin'}
      </button>
      <HandoffList {...running} />
      <div className="sections">
        {sections.map(([path, Section]) => (
          <Section key={path} {...running} />
        ))}
      </div>
    </div>
  );
}

import { createStore } from 'zustand/vanilla';
import type { Haptic, PhonePlatform } from '../../src/services/Device';
import type { Services } from '../../src/services/Services';
import type { NamedFile } from '../../src/services/Sharing';
import { version } from '../../package.json';

/** Something that the app handed to the system. */
export type Handoff =
  | { kind: 'link'; url: string }
  | { kind: 'share'; file: NamedFile; subject: string }
  | { kind: 'settings' }
  | { kind: 'systemForm' };

export interface SystemState {
  handoffs: Handoff[];
  haptics: Haptic[];
  online: boolean;
  clipboard: string;
  languageTags: string[];
  region: string;
  /** URL schemes that no app on this phone opens. */
  missingApps: string[];
  /** How far the phone's clock is ahead of the real one. */
  clockOffsetMs: number;
  /** How often the app has come back to the front. */
  returns: number;
  backgroundAllowed: boolean;
  backgroundTask?: () => Promise<void>;
  rtl: boolean;
  /** As on a real phone, where a change of direction waits for a restart. */
  directionIsFixed: boolean;
  restarts: number;
}

export type System = ReturnType<typeof createSystem>;

/** The phone's settings and surroundings, which the panel and the tests change. */
export function createSystem(initial?: Partial<SystemState>) {
  const store = createStore<SystemState>(() => ({
    handoffs: [],
    haptics: [],
    online: true,
    clipboard: '',
    languageTags: ['en-US'],
    region: 'US',
    missingApps: [],
    clockOffsetMs: 0,
    returns: 0,
    backgroundAllowed: true,
    rtl: false,
    directionIsFixed: false,
    restarts: 0,
    ...initial,
  }));
  return {
    ...store,
    handOff: (handoff: Handoff) =>
      store.setState(({ handoffs }) => ({ handoffs: [...handoffs, handoff] })),
    returnToApp: () =>
      store.setState(({ returns }) => ({ returns: returns + 1 })),
  };
}

/** The services that only read or write the system's state. */
export function systemServices(system: System, platform: PhonePlatform) {
  const { getState, setState, subscribe, handOff } = system;

  async function canOpen(url: string) {
    const [scheme] = url.split(':');
    if (scheme.startsWith('facetime') && platform !== 'ios') return false;
    return !getState().missingApps.includes(scheme);
  }

  return {
    background: {
      async start(backgroundTask) {
        setState({ backgroundTask });
        return getState().backgroundAllowed ? 'available' : 'denied';
      },
      stop: async () => setState({ backgroundTask: undefined }),
    },
    clipboard: {
      read: async () => getState().clipboard,
      write: clipboard => setState({ clipboard }),
    },
    clock: { now: () => new Date(Date.now() + getState().clockOffsetMs) },
    device: {
      platform,
      appVersion: version,
      supportsFaceTime: () => canOpen('facetime:'),
      languageTags: () => getState().languageTags,
      region: () => getState().region,
      openSettings: async () => handOff({ kind: 'settings' }),
      onForeground: listener =>
        subscribe((now, before) => now.returns > before.returns && listener()),
    },
    direction: {
      isRtl: () => getState().rtl,
      request: rtl => setState(getState().directionIsFixed ? {} : { rtl }),
      restartApp: () => setState({ restarts: getState().restarts + 1 }),
    },
    haptics: {
      play: haptic => setState({ haptics: [...getState().haptics, haptic] }),
    },
    links: {
      canOpen,
      async open(url) {
        if (!(await canOpen(url))) throw new Error('No app opens this link');
        handOff({ kind: 'link', url });
      },
    },
    network: {
      watch(listener) {
        listener(getState().online);
        return subscribe(
          (now, before) => now.online !== before.online && listener(now.online),
        );
      },
    },
  } satisfies Partial<Services>;
}

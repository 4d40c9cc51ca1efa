import { useEffect } from 'react';
import { createRoot } from 'react-dom/client';
import { useColorScheme, View } from 'react-native';
import { useStore } from 'zustand';
import App from '../../App';
import { createApp, type TidykinApp } from '../../src/sync/createApp';
import { SystemPanel } from '../panel/SystemPanel';
import { loadFonts } from './fonts';
import { openPhone, type BrowserPhone, type PhoneSetup } from './openPhone';

export interface Running {
  phone: BrowserPhone;
  app: TidykinApp;
}

declare global {
  interface Window {
    phoneSetup?: PhoneSetup;
    /** For the tests and the browser's console. */
    tidykin: Running;
  }
}

/** Does for the page what a phone does for its app: direction, language, status bar. */
function Phone({ app }: Running) {
  const locale = useStore(app.language.active);
  const { theme } = useStore(app.core.settings);
  const scheme = useColorScheme();
  const dark = (theme === 'system' ? scheme : theme) === 'dark';
  const dir = locale?.rtl ? 'rtl' : 'ltr';
  useEffect(() => {
    Object.assign(document.documentElement, {
      dir,
      lang: locale?.language ?? 'en',
    });
    parent.document.body.classList.toggle('dark', dark);
  }, [dark, dir, locale]);
  return (
    <View {...{ dir }} style={{ flex: 1 }}>
      <App app={app} />
    </View>
  );
}

export async function runPhone() {
  const setup = window.phoneSetup ?? {};
  const [phone] = await Promise.all([openPhone(setup), loadFonts()]);
  const running = { phone, app: createApp(phone.services) };
  window.tidykin = parent.tidykin = running;

  performance.mark('app-mount');
  void running.app.start();
  createRoot(document.getElementById('root')!).render(<Phone {...running} />);

  if (setup.hidePanel) return;
  const host = parent.document.createElement('div');
  parent.document.getElementById('panel')!.replaceChildren(host);
  createRoot(host).render(<SystemPanel {...running} />);
}

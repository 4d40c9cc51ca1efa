import { readDir } from '@dr.pogodin/react-native-fs';
import { errorCodes, pick } from '@react-native-documents/picker';
import { subDays } from 'date-fns/subDays';
import { Linking, Platform } from 'react-native';
import Share from 'react-native-share';
import { v4 as uuid } from 'uuid';
import type { NamedFile, Sharing } from '../services/Sharing';
import { fromFileUrl, nameInUrl, safeFileName, toFileUrl } from './fileNames';
import { files } from './files';
import { hasCode } from './hasCode';

/** iOS hands over a copy inside our sandbox, so no URL is security-scoped. */
const IOS = {
  pickerTypes: ['public.vcard', 'public.text'],
  scheme: 'file://',
  take: (url: string, path: string) => files.move(fromFileUrl(url), path),
  // React Native starts before the scene that carries the launch URL, so
  // getInitialURL never has it. The file waits in Inbox until it is taken.
  launchUrls: async () =>
    (await files.list(`${files.documentsDir}/Inbox`)).map(file =>
      toFileUrl(file.path),
    ),
};

const ANDROID = {
  // Providers label a .vcf text/vcard, text/x-vcard, text/directory or not at all.
  pickerTypes: ['text/*', 'application/octet-stream'],
  // With file://, another app could name one of our private files.
  scheme: 'content://',
  take: files.copy,
  async launchUrls() {
    const url = await Linking.getInitialURL();
    return url ? [url] : [];
  },
};

/**
 * A new path in the cache that ends in the name. Copies stay for a day, since
 * the app that a file was shared with reads it after the sheet has closed.
 */
async function newCopyPath(name: string) {
  const root = `${files.cacheDir}/exchange`;
  const dir = `${root}/${uuid()}`;
  await files.makeDir(dir);
  const yesterday = subDays(new Date(), 1);
  for (const { path, mtime } of await readDir(root)) {
    if (mtime && mtime < yesterday) await files.remove(path);
  }
  return `${dir}/${safeFileName(name)}`;
}

export function createSharing(): Sharing {
  const system = Platform.OS === 'ios' ? IOS : ANDROID;

  async function receive(url: string, knownName?: string | null) {
    const name = knownName ?? nameInUrl(url);
    const file: NamedFile = { name, path: await newCopyPath(name) };
    await system.take(url, file.path);
    return file;
  }

  return {
    async shareFile(file, subject) {
      // Recipients see the name on disk, and Android shares only from the cache.
      const copy = await newCopyPath(file.name);
      await files.copy(file.path, copy);
      const { success } = await Share.open({
        url: toFileUrl(copy),
        type: 'text/x-vcard',
        subject,
        failOnCancel: false,
      });
      return success;
    },
    async pickFile() {
      try {
        const [{ uri, name }] = await pick({ type: system.pickerTypes });
        return await receive(uri, name);
      } catch (error) {
        if (hasCode(error, errorCodes.OPERATION_CANCELED)) return undefined;
        throw error;
      }
    },
    onFileOpened(listener) {
      function open(url: string) {
        if (url.startsWith(system.scheme)) listener(receive(url));
      }
      const opened = Linking.addEventListener('url', ({ url }) => open(url));
      void system.launchUrls().then(urls => urls.forEach(open));
      return () => opened.remove();
    },
  };
}

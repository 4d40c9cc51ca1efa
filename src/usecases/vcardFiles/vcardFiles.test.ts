import { createMemoryDisk } from '../../../dev/standins/disk';
import { createStandInFiles } from '../../../dev/standins/files';
import { TINY_JPEG } from '../../../test/support/everyFieldCard';
import { makeCard } from '../../domain/contact/card';
import { MAX_CARD_BYTES, MAX_FILE_BYTES } from '../../domain/vcard/limits';
import { readVCardFile } from './readVCardFile';
import { shareCards } from './shareCards';
import { verifyVCardFile } from './verifyVCardFile';
import { writeVCardFile } from './writeVCardFile';

const PATH = '/documents/book.vcf';
const addressBook = { readPhoto: async () => TINY_JPEG };
const entries = Array.from({ length: 1500 }, (_, i) => ({
  card: makeCard({
    givenName: `Наталья ${i}`,
    note: 'Private',
    photo: { kind: 'stored', recordId: `${i}`, fingerprint: 'a' },
  }),
}));

let files;
beforeEach(() => {
  files = createStandInFiles(createMemoryDisk());
});

const write = (job?, photos = addressBook) =>
  writeVCardFile(files, photos, PATH, entries, job);

async function read(path = PATH, job = {}) {
  const all = [];
  const onEntries = async some => void all.push(...(await some));
  return { ...(await readVCardFile(files, path, { onEntries, ...job })), all };
}

test('a file is written in chunks, verified, and read in order with its photos', async () => {
  const onProgress = jest.fn();
  const written = await write({ onProgress });
  expect(written).toMatchObject({
    count: 1500,
    sizeBytes: await files.size(PATH),
  });
  expect(written.chunks.length).toBeGreaterThan(3);
  expect(onProgress).toHaveBeenLastCalledWith({ done: 1500, total: 1500 });
  await verifyVCardFile(files, PATH, written);

  const photo = { kind: 'inline', base64: TINY_JPEG };
  expect(await read()).toEqual({
    count: 1500,
    cutOff: false,
    all: entries.map(({ card }, position) => ({
      card: { ...card, photo },
      position,
      notices: [],
    })),
  });
});

test.each([
  ['changed', text => text.replace('1499', '1498')],
  ['shorter', text => text.slice(0, -1)],
  ['longer', text => `${text}\n`],
])('a file that is %s fails verification', async (_, damage) => {
  const written = await write();
  await files.writeText(PATH, damage(await files.readText(PATH)));
  await expect(verifyVCardFile(files, PATH, written)).rejects.toThrow(
    'vcardNotAsWritten',
  );
});

test.each([
  ['vcardPhotoUnreadable', async () => undefined],
  ['vcardPhotoUnreadable', () => Promise.reject(new Error('busy'))],
  ['vcardCardTooLarge', async () => 'A'.repeat(MAX_CARD_BYTES)],
])(
  'a bad photo fails the write with %s and leaves no file',
  async (code, readPhoto) => {
    await expect(write({}, { readPhoto })).rejects.toThrow(code);
    expect(await files.size(PATH)).toBeUndefined();
  },
);

test('a full disk leaves no file', async () => {
  files.setFreeBytes(200_000);
  await expect(write()).rejects.toThrow('diskFull');
  expect(await files.size(PATH)).toBeUndefined();
});

test('writing and reading can be cancelled', async () => {
  const cancelledSoon = () => {
    const controller = new AbortController();
    return { signal: controller.signal, onProgress: () => controller.abort() };
  };
  await expect(write(cancelledSoon())).rejects.toThrow('cancelled');
  await write();
  await expect(read(PATH, cancelledSoon())).rejects.toThrow('cancelled');
});

test('a missing or oversized file is refused unread', async () => {
  const readBytes = jest.spyOn(files, 'readBytes');
  await expect(read()).rejects.toThrow('vcardMissing');
  files.size = async () => MAX_FILE_BYTES + 1;
  await expect(read()).rejects.toThrow('vcardTooLarge');
  expect(readBytes).not.toHaveBeenCalled();
});

test('a group is shared as one file, without notes', async () => {
  const sharing = { shareFile: jest.fn(async () => true) };
  await shareCards(
    { services: { files, addressBook, sharing } },
    { title: '../Crew', groupName: 'Crew', contacts: [entries[0].card] },
  );
  const [file, subject] = sharing.shareFile.mock.calls[0];
  expect([file.name, subject]).toEqual(['Crew.vcf', '../Crew']);
  expect(file.path).toMatch(/^\/cache\/[\w-]+\/Crew\.vcf$/);
  const [{ card, marks }] = (await read(file.path)).all;
  expect(card).toEqual(
    makeCard({
      givenName: 'Наталья 0',
      photo: { kind: 'inline', base64: TINY_JPEG },
    }),
  );
  expect(marks).toEqual({ groups: [{ name: 'Crew' }] });
});

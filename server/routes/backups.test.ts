import { randomBytes, randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import {
  backupPageSchema,
  MAX_UPLOAD_BYTES,
  MAX_UPLOAD_CARDS,
} from '../../src/api/schemas';
import { expectDownload, expectRefusal, useBackend } from '../test/backend';
import { makeCard, makeCards } from '../test/cards';
import { signIn, subscribe } from '../test/client';

describe.each(['postgres', 'folder'])(
  'backups in the %s store',
  backupStore => {
    const backend = useBackend(() => ({ backupStore }));
    let user;
    beforeEach(async () => {
      user = await subscribe(backend.url);
    });

    it('lists a backup with the metadata that it came with', async () => {
      const cards = makeCards(3);
      const metadata = {
        id: randomUUID(),
        kind: 'auto',
        partial: true,
        withoutNotes: true,
      };
      const answer = await user.upload(cards, {
        ...metadata,
        createdAt: '2027-01-07T10:00:00+02:00',
      });

      expect(answer.status).toBe(201);
      expect(answer.body).toEqual({
        ...metadata,
        createdAt: '2027-01-07T08:00:00.000Z',
        contactCount: 3,
        sizeBytes: Buffer.concat(cards).length,
      });
      expect(await user.list()).toEqual([answer.body]);
    });

    const twin = makeCard('Twin');
    it.each([
      ['several scripts', [makeCard('山田太郎'), makeCard('שרה 🎈')]],
      ['identical cards', [twin, twin, makeCard(), twin]],
      [
        'a photo of several megabytes',
        [twin, makeCard('Big', 2_500_000), twin],
      ],
      ['many batches', makeCards(300, 8000)],
      ['an empty address book', []],
      [
        'a byte order mark, odd line ends and bytes that are no UTF-8',
        [
          Buffer.from('\ufeff\nbegin:vcard\nFN:a\nend:vcard\n\n'),
          Buffer.from('BEGIN:VCARD\r\nFN:\xff\x00\r\nEND:VCARD', 'latin1'),
        ],
      ],
    ])('returns %s byte for byte', async (_name, cards) => {
      const { body } = await user.upload(cards);
      await expectDownload(user, body.id, cards);
    });

    it('stores a repeated upload once, also when the repeats overlap', async () => {
      const [id, cards] = [randomUUID(), makeCards(50)];
      const answers = await Promise.all(
        [1, 2, 3].map(() => user.upload(cards, { id })),
      );
      expect(answers.map(answer => answer.status).sort()).toEqual([
        200, 200, 201,
      ]);
      expect(await user.list()).toHaveLength(1);
    });

    it('never overwrites a backup', async () => {
      const cards = makeCards(2);
      const { id } = (await user.upload(cards)).body;
      await expectRefusal(user.upload(makeCards(2), { id }), 'backupConflict');
      await expectDownload(user, id, cards);
    });

    it('pages newest first, through equal dates and deletions', async () => {
      for (const day of [3, 1, 2, 2, 2, 5, 4]) {
        await user.upload(makeCards(1), {
          createdAt: `2027-01-0${day}T00:00:00Z`,
        });
      }
      const all = await user.list();
      expect(all.map(backup => backup.createdAt[9]).join('')).toBe('5432221');

      const seen = [];
      for (let query = 'limit=2'; query;) {
        const page = backupPageSchema.parse(
          (await user.get(`/backups?${query}`)).body,
        );
        seen.push(...page.backups);
        await user.delete(`/backups/${seen.at(-1).id}`);
        query = page.nextCursor && `limit=2&cursor=${page.nextCursor}`;
      }
      expect(seen).toEqual(all);
      await expectRefusal(user.get('/backups?cursor=x'), 'invalidRequest');
    });

    it('deletes one backup and leaves a like one whole', async () => {
      const cards = makeCards(5);
      const first = (await user.upload(cards)).body;
      const second = (await user.upload(cards.slice(1))).body;
      expect((await user.delete(`/backups/${first.id}`)).status).toBe(204);
      await expectRefusal(user.get(`/backups/${first.id}`), 'notFound');
      await expectDownload(user, second.id, cards.slice(1));
    });

    it('keeps backups listed, locked and deletable without a subscription', async () => {
      const { id } = (await user.upload(makeCards(1))).body;
      await user.storeAccount.lapse();
      expect((await user.upload(makeCards(1))).status).toBe(201);
      await expectRefusal(user.get(`/backups/${id}`), 'subscriptionRequired');
      expect(await user.list()).toHaveLength(2);
      await user.delete(`/backups/${id}`);
      expect(await user.list()).toHaveLength(1);
    });

    it("treats another user's id exactly like one that nobody has", async () => {
      const cards = makeCards(2);
      const { id } = (await user.upload(cards)).body;

      for (const other of [
        await signIn(backend.url),
        await subscribe(backend.url),
      ]) {
        const probe = async target =>
          [
            await other.get(`/backups/${target}`),
            await other.delete(`/backups/${target}`),
            await other.upload([cards[0]], { id: target }),
            await other.delete('/me/data'),
          ].map(({ status, body }) => [status, body?.message]);
        expect(await other.list()).toEqual([]);
        expect(await probe(id)).toEqual(await probe(randomUUID()));
      }
      await expectDownload(user, id, cards);
    });

    it('deletes all cloud data and keeps the account and its subscription', async () => {
      await user.upload(makeCards(3));
      expect((await user.delete('/me/data')).status).toBe(204);
      expect(await user.list()).toEqual([]);
      expect(await backend.countRows('chunks', user.uid)).toBe(0);
      expect((await user.get('/me')).body.entitlement.active).toBe(true);
    });

    it.each([
      ['notVCard', [randomBytes(5000)]],
      ['notVCard', [twin.subarray(0, -5)]],
      ['notVCard', [gzipSync(twin)]],
      [
        'notVCard',
        [Buffer.from('{}')],
        {},
        { 'Content-Type': 'application/json' },
      ],
      [
        'unsupportedEncoding',
        [gzipSync(twin)],
        {},
        { 'Content-Encoding': 'gzip' },
      ],
      ['countMismatch', [twin, twin], { contactCount: 1 }],
      ['countMismatch', [twin, twin], { contactCount: 3 }],
      ['tooLarge', [twin], { contactCount: MAX_UPLOAD_CARDS + 1 }],
      ['invalidRequest', [twin], { contactCount: -1 }],
      ['invalidRequest', [twin], { createdAt: '0000-01-01T00:00:00Z' }],
      ['invalidRequest', [twin], { id: '..%2F..%2Fname' }],
      ['invalidRequest', [twin], { id: '%E0%A4%A' }],
    ])(
      'answers %s to bad upload %#, and keeps nothing',
      async (code, ...upload) => {
        await expectRefusal(user.upload(...upload), code);
        expect(await user.list()).toEqual([]);
      },
    );

    it.each([
      ['tooLarge', '', { 'Content-Length': MAX_UPLOAD_BYTES + 1 }],
      ['notVCard', '<!doctype html><html>', {}],
      ['countMismatch', Buffer.concat([twin, twin]), {}],
    ])('answers %s before the body has ended', async (code, start, headers) => {
      const upload = user.beginUpload(1, headers);
      upload.body.write(start);
      await expectRefusal(upload.answer, code);
      upload.body.destroy();
    });

    it('needs a session for everything', async () => {
      const path = `/backups/${randomUUID()}`;
      for (const call of [
        'GET /backups',
        `GET ${path}`,
        `PUT ${path}`,
        `DELETE ${path}`,
        'GET /me',
        'POST /me/emails',
        'POST /me/purchases',
        'DELETE /me/data',
        'DELETE /me',
      ]) {
        await expectRefusal(
          backend.guest.send(...call.split(' ')),
          'signedOut',
        );
      }
      await expectRefusal(
        backend.guest.upload(makeCards(10, 500_000)),
        'signedOut',
      );
    });
  },
);

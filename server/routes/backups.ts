import { pipeline } from 'node:stream/promises';
import { Router, type Request } from 'express';
import { z } from 'zod';
import {
  backupIdSchema,
  listQuerySchema,
  uploadQuerySchema,
  type BackupPage,
} from '../../src/api/schemas';
import type { ListPosition } from '../backups/BackupStore';
import { checkUploadSize, receiveUpload } from '../backups/receiveUpload';
import type { Context } from '../context';
import { authenticate } from '../http/caller';
import { parseInput } from '../http/input';
import { Refusal } from '../refusal';

const MEGABYTE = 1024 * 1024;

const toCursor = ({ createdAt, id }: ListPosition) => `${createdAt}_${id}`;

const cursorSchema = z
  .string()
  .transform(cursor => cursor.split('_'))
  .pipe(z.tuple([uploadQuerySchema.shape.createdAt, backupIdSchema]))
  .transform(([createdAt, id]) => ({ createdAt, id }))
  .optional();

export function backupRoutes(context: Context) {
  const { backups, entitlements, spend } = context;
  const routes = Router();

  /** Pays for each megabyte before it reaches the disk: at once for a stated length. */
  async function* meteredBody(
    request: Request,
    uid: string,
    statedBytes: number,
  ) {
    let receivedBytes = 0;
    let paid = 0;
    for await (const bytes of request.iterator({ destroyOnReturn: false })) {
      receivedBytes += bytes.length;
      const due = Math.ceil(Math.max(statedBytes, receivedBytes) / MEGABYTE);
      if (due > paid) await spend('uploadMegabytesPerAccount', uid, due - paid);
      paid = due;
      yield bytes as Buffer;
    }
  }

  routes.get('/backups', async (request, response) => {
    const uid = await authenticate(context, request);
    const { limit, cursor } = parseInput(listQuerySchema, request.query);
    const found = await backups.list(
      uid,
      limit + 1,
      parseInput(cursorSchema, cursor),
    );
    response.json({
      backups: found.slice(0, limit),
      nextCursor: found.length > limit ? toCursor(found[limit - 1]) : undefined,
    } satisfies BackupPage);
  });

  routes.put('/backups/:id', async (request, response) => {
    const uid = await authenticate(context, request);
    const id = parseInput(backupIdSchema, request.params.id);
    const metadata = parseInput(uploadQuerySchema, request.query);
    const statedBytes = Number(request.get('Content-Length') ?? 0);
    checkUploadSize(statedBytes, metadata.contactCount);
    if ((request.get('Content-Encoding') ?? 'identity') !== 'identity') {
      throw new Refusal('unsupportedEncoding', 'Send the file uncompressed.');
    }
    await spend('uploadsPerAccount', uid);

    const body = meteredBody(request, uid, statedBytes);
    await receiveUpload(body, metadata.contactCount, async upload => {
      const backup = {
        id,
        ...metadata,
        createdAt: new Date(metadata.createdAt).toISOString(),
        sizeBytes: upload.sizeBytes,
      };
      const earlier = await backups.add(uid, backup, upload);
      if (earlier && !earlier.sha256.equals(upload.sha256)) {
        throw new Refusal('backupConflict', 'A different file has that id.');
      }
      response.status(earlier ? 200 : 201).json(earlier?.backup ?? backup);
    });
  });

  routes.get('/backups/:id', async (request, response) => {
    const uid = await authenticate(context, request);
    const id = parseInput(backupIdSchema, request.params.id);
    await entitlements.demand(uid);
    await spend('downloadsPerAccount', uid);
    const file = await backups.open(uid, id);
    if (!file) throw new Refusal('notFound', 'There is no such backup.');
    response.set({
      'Content-Type': 'text/vcard; charset=utf-8',
      'Content-Length': String(file.sizeBytes),
    });
    await pipeline(file.body, response);
  });

  routes.delete('/backups/:id', async (request, response) => {
    const uid = await authenticate(context, request);
    await backups.remove(uid, parseInput(backupIdSchema, request.params.id));
    response.status(204).end();
  });

  return routes;
}

import { traceOf } from '../../domain/batches/journal';
import { homeOf, type Located } from '../../domain/batches/locate';
import type { Exception } from '../../domain/batches/plan';
import {
  brokenLinks,
  type PutBack,
  type UndoStep,
} from '../../domain/batches/planUndo';
import type { CardField } from '../../domain/contact/card';
import type { OpenJournal } from '../../repositories/journalFolder';
import { createPacer, type JobOptions } from '../../services/pacing';
import { pagesOf } from '../../services/pagesOf';
import type { Core } from '../../store/core';
import { rereadRecords } from '../book/readBook';
import { returnMarks } from './batchMarks';
import {
  CARDS_PER_WRITE,
  deleteRecords,
  writeCards,
  type CardOperation,
} from './writeCards';

async function operationOf(
  core: Core,
  open: OpenJournal,
  { before, now, joined }: PutBack,
): Promise<CardOperation> {
  const { systemStarred } = before;
  const card = { ...before.card };
  if (now && traceOf(now).photoPrint === traceOf(before).photoPrint) {
    card.photo = now.card.photo;
  } else if (card.photo) {
    card.photo = { kind: 'inline', base64: await open.readPhoto(before.id) };
  }
  if (now) {
    const systemGroups = now.systemGroups?.filter(id => !joined?.includes(id));
    return { type: 'update', record: now, card, systemStarred, systemGroups };
  }
  const { containers } = core.book.getState();
  const containerId = homeOf(before.containerId, containers);
  const systemGroups =
    containerId === before.containerId ? before.systemGroups : [];
  return { type: 'create', containerId, card, systemStarred, systemGroups };
}

/** The first card for an account goes alone, since iOS does not say which one refused. */
function inTurns(restores: PutBack[]) {
  const triedAccounts = new Set<string>();
  const turns: PutBack[][] = [];
  for (const each of restores) {
    const { containerId } = each.before;
    if (triedAccounts.has(containerId)) turns[turns.length - 1].push(each);
    else turns.push([each], []);
    triedAccounts.add(containerId);
  }
  return turns;
}

/** Like a batch, it takes nothing away until what replaces it has been read back. */
export async function writeUndo(
  core: Core,
  open: OpenJournal,
  { found, steps }: { found: Located; steps: UndoStep[] },
  { onProgress }: JobOptions,
) {
  const pace = createPacer();
  let total = steps.reduce(
    (sum, { restores, reverts, removals }) =>
      sum + restores.length + reverts.length + removals.length,
    0,
  );
  let done = 0;
  async function inPages<Item>(items: Item[], job: (page: Item[]) => unknown) {
    for (const page of pagesOf(items, CARDS_PER_WRITE)) {
      onProgress?.({ done, total });
      await pace();
      await job(page);
      done += page.length;
    }
  }

  const written: Located = new Map();
  const dropped = new Map<string, CardField[]>();
  async function putBack(page: PutBack[]) {
    const operations = page.map(each => operationOf(core, open, each));
    const readBack = await writeCards(core, await Promise.all(operations));
    page.forEach((each, index) => {
      written.set(each.before.id, readBack[index].record);
      dropped.set(each.before.id, readBack[index].dropped);
    });
  }

  for (const turn of inTurns(steps.flatMap(step => step.restores))) {
    await inPages(turn, putBack);
  }
  const exceptions: Exception[] = [];
  const droppedFrom = (some: PutBack[]) => [
    ...new Set(some.flatMap(each => dropped.get(each.before.id) ?? [])),
  ];
  const whole: UndoStep[] = [];
  for (const step of steps) {
    const { name, restores, reverts, removals } = step;
    const fields = droppedFrom(restores);
    const reason = reverts.length + removals.length ? 'kept' : 'incomplete';
    if (fields.length > 0) exceptions.push({ name, reason, fields });
    else whole.push(step);
  }
  const reverted = whole.flatMap(step => step.reverts);
  await inPages(reverted, putBack);
  // A card that has moved to an account with no room for it goes back to its own too.
  const cramped = reverted
    .filter(({ before, now }) => now?.containerId !== before.containerId)
    .filter(({ before }) => dropped.get(before.id)?.length)
    .map(({ before }) => ({ before }));
  total += cramped.length;
  await inPages(cramped, putBack);
  for (const { name, reverts } of whole) {
    const fields = droppedFrom(reverts);
    if (fields.length === 0) continue;
    exceptions.push({ name, reason: 'incomplete', fields });
  }

  const located = new Map([...found, ...written]);
  const links = brokenLinks(open.journal, located);
  for (const ids of links) await core.services.addressBook.link(ids);
  const writtenIds = Array.from(written.values(), ({ id }) => id);
  await rereadRecords(core, [...writtenIds, ...links.flat()]);
  // Before the removals, so that a kill cannot leave a star without its card.
  await returnMarks(core, open.journal, found, located);

  const removedIds = whole.flatMap(step => step.removals).map(({ id }) => id);
  await inPages(removedIds, ids => deleteRecords(core, ids));
  await rereadRecords(core, removedIds);
  return exceptions;
}

import { differentPairs, locateDecided } from '../../domain/matching/decisions';
import { isClear, scanContacts } from '../../domain/matching/scanContacts';
import type { ReviewItem, Rule } from '../../domain/matching/types';
import { planMerge, removesACard } from '../../domain/merging/planMerge';
import { isProblem, Problem } from '../../domain/problem';
import { runPaced, type JobOptions } from '../../services/pacing';
import type { BookState } from '../../store/bookStore';
import type { Findings, ScanInput } from '../../store/cleanupState';
import type { Core } from '../../store/core';
import { followDecisions } from './differentPeople';

export const contactsIn = ({ byId }: BookState, ids: readonly string[]) =>
  ids.flatMap(id => byId.get(id) ?? []);

export const isSameInput = (
  { book: a, decisions }: ScanInput,
  { book: b, decisions: others }: ScanInput,
) =>
  decisions === others &&
  a.notesAvailable === b.notesAvailable &&
  a.containers === b.containers &&
  a.contacts === b.contacts;

/** Without notes, a clear item needs a look if its merge could remove no card. */
function* allowForNoNotes(items: readonly ReviewItem[], book: BookState) {
  const checked: ReviewItem[] = [];
  for (const item of items) {
    const isStuck =
      isClear(item) &&
      !removesACard(planMerge(contactsIn(book, item.contactIds), book));
    checked.push(isStuck ? { ...item, doubts: ['needsNote'] } : item);
    yield;
  }
  return checked;
}

function* scanSteps({ book, decisions }: ScanInput) {
  const whereabouts = yield* locateDecided(decisions, book.byId);
  const pairs = differentPairs(decisions, whereabouts);
  const scan = yield* scanContacts(book.contacts, book.containers, pairs);
  const items = book.notesAvailable
    ? scan.items
    : yield* allowForNoNotes(scan.items, book);

  const clear = items.filter(isClear);
  const doubtful = items.filter(item => !isClear(item));
  const meeting = (rule: Rule) =>
    clear.concat(doubtful).filter(item => item.rules.includes(rule));
  return {
    book,
    decisions,
    pairs,
    sets: {
      clear,
      doubtful,
      name: meeting('name'),
      similarName: meeting('similarName'),
      phone: meeting('phone'),
      email: meeting('email'),
    },
    removable: {
      noName: contactsIn(book, scan.noName),
      noPhoneOrEmail: contactsIn(book, scan.noPhoneOrEmail),
    },
  };
}

/**
 * What there is to clean up in the address book as it was last read. While that
 * is unchanged, a finished scan is not repeated and a cancelled one carries on.
 */
export const scanBook = (core: Core, job: JobOptions = {}): Promise<Findings> =>
  core.cleanup.scanLock.runExclusive(async () => {
    const { scan } = core.cleanup;
    const decisions = await followDecisions(core);
    const input = { book: core.book.getState(), decisions };
    if (input.book.status !== 'ready') throw new Problem('shortRead');
    const { findings: last, unfinished } = scan.getState();
    if (last && isSameInput(last, input)) return last;

    const canCarryOn = unfinished && isSameInput(unfinished, input);
    const steps = canCarryOn ? unfinished.steps : scanSteps(input);
    scan.setState({ unfinished: undefined });
    const findings = await runPaced(steps, job).catch(error => {
      if (isProblem(error, 'cancelled')) {
        scan.setState({ unfinished: { ...input, steps } });
      }
      throw error;
    });
    const lastScanAt = core.services.clock.now().toISOString();
    // A phone too full to note the time can still be cleaned up.
    await core.settings.change({ lastScanAt }).catch(() => {});
    scan.setState({ findings });
    return findings;
  });

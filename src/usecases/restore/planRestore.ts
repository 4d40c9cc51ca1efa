import type { Plan, Step, StepStream } from '../../domain/batches/plan';
import type { Photo } from '../../domain/contact/types';
import { Problem } from '../../domain/problem';
import { restoreSteps, type PlacedStep } from '../../domain/restore/steps';
import {
  PHOTO_IN_FILE,
  type Preview,
  type RestoreChoices,
} from '../../domain/restore/types';
import type { Core } from '../../store/core';
import { readVCardFile } from '../vcardFiles/readVCardFile';

/** Steps wait until they hold this much base64, and are then written together. */
const PHOTO_CHARACTERS_HELD = 1_000_000;

const needsPhoto = ({ writes }: Step) =>
  writes.some(({ card }) => card.photo === PHOTO_IN_FILE);

const withPhoto = (step: Step, photo: Photo): Step => ({
  ...step,
  writes: step.writes.map(write =>
    write.card.photo === PHOTO_IN_FILE
      ? { ...write, card: { ...write.card, photo } }
      : write,
  ),
});

function streamed(core: Core, path: string, steps: PlacedStep[]): StepStream {
  return {
    length: steps.length,
    async feed(run) {
      const waiting: Step[] = [];
      let held = 0;
      let next = 0;
      await readVCardFile(core.services.files, path, {
        async onEntries(entries) {
          for (const { card, position } of entries) {
            if (steps[next]?.position !== position) continue;
            const step = steps[next++];
            if (!needsPhoto(step)) {
              waiting.push(step);
            } else if (card.photo?.kind === 'inline') {
              waiting.push(withPhoto(step, card.photo));
              held += card.photo.base64.length;
            } else {
              throw new Problem('restoreFileChanged');
            }
          }
          if (held < PHOTO_CHARACTERS_HELD) return;
          held = 0;
          await run(waiting.splice(0));
        },
      });
      if (next < steps.length) throw new Problem('restoreFileChanged');
      if (waiting.length > 0) await run(waiting);
    },
  };
}

/** The batch that carries out a preview of the file at `path`. */
export function planRestore(
  core: Core,
  path: string,
  preview: Preview,
  choices: RestoreChoices = {},
): Plan {
  const steps = restoreSteps(preview, choices);
  return {
    kind: 'restore',
    steps: steps.some(needsPhoto) ? streamed(core, path, steps) : steps,
  };
}

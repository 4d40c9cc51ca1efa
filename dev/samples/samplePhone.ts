import { ACQUAINTANCES } from './phone/acquaintances';
import { closeCircle } from './phone/closeCircle';
import { CLUTTER } from './phone/clutter';
import { sampleMarks } from './phone/marks';
import { drawPhotos } from './pictures/drawPhotos';

/** The made-up address book that the browser build opens on. It needs a canvas. */
export function samplePhone(today: Date) {
  const circle = closeCircle(today);
  const entries = [...circle, ...ACQUAINTANCES, ...CLUTTER];
  const photos = drawPhotos(entries.map(({ picture }) => picture));
  return entries.map(({ picture, card, ...placement }, i) => ({
    ...placement,
    marks: i < circle.length ? sampleMarks(card) : undefined,
    card: picture ? { ...card, photo: photos[i] } : card,
  }));
}

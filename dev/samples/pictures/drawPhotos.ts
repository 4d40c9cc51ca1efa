import type { Photo } from '../../../src/domain/contact/types';

const PIXELS = 256;

/** Paints SVG paths on a square of 100 by 100. */
interface Brush {
  fill(color: string, path: string): void;
  line(color: string, width: number, path: string): void;
}

export type Picture = (brush: Brush) => void;

export const BACKDROP = 'M0 0H100V100H0Z';

export const oval = (x: number, y: number, rx: number, ry = rx) =>
  `M${x - rx} ${y}a${rx} ${ry} 0 1 0 ${2 * rx} 0a${rx} ${ry} 0 1 0 ${-2 * rx} 0Z`;

/** Two ovals, one on each side of the middle. */
export const pair = (apart: number, y: number, rx: number, ry = rx) =>
  oval(50 - apart, y, rx, ry) + oval(50 + apart, y, rx, ry);

/** Each picture as a JPEG. */
export function drawPhotos(
  pictures: readonly (Picture | undefined)[],
): (Photo | undefined)[] {
  const canvas = document.createElement('canvas');
  canvas.width = canvas.height = PIXELS;
  const context = canvas.getContext('2d', {
    alpha: false,
    willReadFrequently: true,
  });
  if (!context) throw new Error('This browser cannot draw on a canvas.');
  context.scale(PIXELS / 100, PIXELS / 100);
  context.lineCap = context.lineJoin = 'round';
  const brush: Brush = {
    fill(color, path) {
      context.fillStyle = color;
      context.fill(new Path2D(path));
    },
    line(color, width, path) {
      context.strokeStyle = color;
      context.lineWidth = width;
      context.stroke(new Path2D(path));
    },
  };
  return pictures.map(picture => {
    if (!picture) return undefined;
    picture(brush);
    return {
      kind: 'inline',
      base64: canvas.toDataURL('image/jpeg', 0.9).split(',')[1],
    };
  });
}

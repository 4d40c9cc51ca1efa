import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import sharp from 'sharp';

/** The side of the viewBox of assets/icon.svg. */
export const ICON_UNITS = 120;

interface Drawing {
  pixels: number;
  /** The side of the picture in the icon's units. The icon sits in its middle. */
  canvas?: number;
  rounded?: boolean;
  hide?: 'ground' | 'mark';
}

export async function drawIcon(drawing: Drawing) {
  const { pixels, canvas = ICON_UNITS, rounded, hide } = drawing;
  const icon = await readFile('assets/icon.svg', 'utf8');
  const corner = (ICON_UNITS - canvas) / 2;
  const square = `width="${ICON_UNITS}" height="${ICON_UNITS}"`;
  const picture = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}"
        viewBox="${corner} ${corner} ${canvas} ${canvas}">
      ${hide ? `<style>#${hide} { display: none }</style>` : ''}
      <clipPath id="tile"><rect ${square} rx="${rounded ? 27 : 0}"/></clipPath>
      <g clip-path="url(#tile)">${icon.replace('<svg', `<svg ${square}`)}</g>
    </svg>`;
  return sharp(Buffer.from(picture)).png({ compressionLevel: 9 });
}

export async function save(path: string, content: string | Buffer) {
  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, content);
}

export const saveIcon = async (path: string, drawing: Drawing) =>
  save(path, await (await drawIcon(drawing)).toBuffer());

import { darkPalette, lightPalette } from '../../src/theme/palettes';
import { drawIcon, ICON_UNITS, save, saveIcon } from './artwork';

const CATALOG = 'ios/Tidykin/Images.xcassets';
const idiom = 'universal';

function saveContents(set: string, contents: object) {
  const info = { author: 'xcode', version: 1 };
  const json = JSON.stringify({ ...contents, info }, null, 2);
  return save(`${CATALOG}/${set}/Contents.json`, `${json}\n`);
}

async function saveAppIcon() {
  const set = 'AppIcon.appiconset';
  const filename = 'icon.png';
  // The App Store refuses an icon that has an alpha channel.
  const icon = (await drawIcon({ pixels: 1024 })).removeAlpha();
  await save(`${CATALOG}/${set}/${filename}`, await icon.toBuffer());
  await saveContents(set, {
    images: [{ filename, idiom, platform: 'ios', size: '1024x1024' }],
  });
}

async function saveLaunchMark() {
  const set = 'LaunchMark.imageset';
  const images = [];
  for (const scale of [2, 3]) {
    const filename = `mark@${scale}x.png`;
    await saveIcon(`${CATALOG}/${set}/${filename}`, {
      pixels: ICON_UNITS * scale,
      rounded: true,
    });
    images.push({ filename, idiom, scale: `${scale}x` });
  }
  await saveContents(set, { images });
}

function srgb(hex: string) {
  const [red, green, blue] = [1, 3, 5].map(at => `0x${hex.slice(at, at + 2)}`);
  const components = { alpha: '1.000', red, green, blue };
  return { 'color-space': 'srgb', components };
}

const saveColor = (name: string, token: 'accent' | 'background') =>
  saveContents(`${name}.colorset`, {
    colors: [
      { idiom, color: srgb(lightPalette.colors[token]) },
      {
        idiom,
        appearances: [{ appearance: 'luminosity', value: 'dark' }],
        color: srgb(darkPalette.colors[token]),
      },
    ],
  });

export const saveIosArtwork = () =>
  Promise.all([
    saveAppIcon(),
    saveLaunchMark(),
    saveColor('Accent', 'accent'),
    saveColor('Background', 'background'),
  ]);

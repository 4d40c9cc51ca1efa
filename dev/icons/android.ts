import { darkPalette, lightPalette } from '../../src/theme/palettes';
import { ICON_UNITS, save, saveIcon } from './artwork';

const MAIN = 'android/app/src/main';
const RES = `${MAIN}/res`;
const PIXELS_PER_DP = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

/** The plain icon of Android 7. */
const LEGACY_DP = 48;
/** A launcher shows the middle 72 dp of an adaptive icon's 108. */
const ADAPTIVE_DP = 108;
const ADAPTIVE_SHOWN_DP = 72;
/** The splash screen's picture, which Android masks to a circle of 192 dp. */
const SPLASH_DP = 288;

const saveColors = (folder: string, { colors }: typeof lightPalette) =>
  save(
    `${RES}/${folder}/colors.xml`,
    `<!-- Written by \`npm run icons\` from src/theme. -->
<resources>
    <color name="accent">${colors.accent}</color>
    <color name="background">${colors.background}</color>
</resources>
`,
  );

export const saveAndroidArtwork = () =>
  Promise.all([
    ...Object.entries(PIXELS_PER_DP).map(([density, scale]) =>
      saveIcon(`${RES}/mipmap-${density}/ic_launcher.png`, {
        pixels: LEGACY_DP * scale,
        rounded: true,
      }),
    ),
    saveIcon(`${RES}/mipmap-xxxhdpi/ic_launcher_ground.png`, {
      pixels: ADAPTIVE_DP * PIXELS_PER_DP.xxxhdpi,
      hide: 'mark',
    }),
    // Also the monochrome icon.
    saveIcon(`${RES}/mipmap-xxxhdpi/ic_launcher_mark.png`, {
      pixels: ADAPTIVE_DP * PIXELS_PER_DP.xxxhdpi,
      canvas: (ICON_UNITS * ADAPTIVE_DP) / ADAPTIVE_SHOWN_DP,
      hide: 'ground',
    }),
    saveIcon(`${RES}/drawable-xxxhdpi/launch_mark.png`, {
      pixels: SPLASH_DP * PIXELS_PER_DP.xxxhdpi,
      canvas: SPLASH_DP,
      rounded: true,
    }),
    saveIcon(`${MAIN}/ic_launcher-playstore.png`, { pixels: 512 }),
    saveColors('values', lightPalette),
    saveColors('values-night', darkPalette),
  ]);

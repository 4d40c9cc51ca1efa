import { darkPalette, lightPalette } from './palettes';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map(at => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map(part =>
      part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
}

const contrast = ({ ink, ground }) =>
  Math.max(
    luminance(ink) / luminance(ground),
    luminance(ground) / luminance(ink),
  );

test.each([lightPalette, darkPalette])(
  'palette %# keeps text at WCAG AA on every ground',
  ({ colors, tones, avatars }) => {
    const on = (inks, grounds) =>
      inks.flatMap(ink => grounds.map(ground => ({ ink, ground })));
    const { text, secondary, muted, accent, warning, danger, info } = colors;
    const pairs = [
      ...on(
        [text, secondary, muted, accent, warning, danger, info],
        [colors.background, colors.surface, colors.inset],
      ),
      ...on(
        [text, secondary, muted],
        Object.values(tones).map(tone => tone.ground),
      ),
      ...on([colors.inverse], [accent, danger, text]),
      ...on([colors.inverseAccent], [text]),
      ...Object.values(tones),
      ...avatars,
    ];
    expect(pairs.filter(pair => contrast(pair) < 4.5)).toEqual([]);
  },
);

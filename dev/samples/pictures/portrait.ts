import { BACKDROP, oval, pair, type Picture } from './drawPhotos';

const INK = '#2A1E1C';

/** Each tone with its shadow. */
const SKINS = [
  ['#FADCC6', '#EBBBA0'],
  ['#F3C9A5', '#DFA982'],
  ['#E2AC80', '#C98E62'],
  ['#C68A5E', '#AA6F46'],
  ['#A26A45', '#855133'],
  ['#82523A', '#673D29'],
];
const HAIR_COLORS = [
  '#211A1E',
  '#3D2820',
  '#6E4429',
  '#B4532A',
  '#D9A94E',
  '#A9ABB5',
];

/** A background, and clothes that suit it. */
const PALETTES = [
  ['#FBD47F', '#1F7A74'],
  ['#A9D6EE', '#D9593F'],
  ['#F8C3C0', '#35507F'],
  ['#B4E0C8', '#8A3F63'],
  ['#CEC4F0', '#F0B23E'],
  ['#FBBE94', '#2F6B4F'],
  ['#8FD3CE', '#FBF3E4'],
  ['#DDE6A8', '#4867B5'],
];

const NECKLINES = [
  'M41 73Q50 76 59 73L61 76Q50 90 39 76Z',
  'M41 73H59L60 76L50 90L40 76Z',
];

/** Round curls along the top of a circle, from one ear to the other. */
const curls = (radius: number, size: number, sweep: number) =>
  Array.from({ length: 11 }, (_, i) => {
    const angle = (i / 5 - 1) * sweep;
    return oval(
      50 + radius * Math.sin(angle),
      42 - radius * Math.cos(angle),
      size,
    );
  }).join('');

const PARTED =
  'M30 47C27 27 38 20 50 20S73 27 70 47C66 40 57 37 52 29C47 37 35 39 30 47Z';

/** What lies behind the head, and what lies over it. */
const HAIR_STYLES = {
  long: [
    'M26 44C26 10 74 10 74 44C74 58 80 68 76 84H24C20 68 26 58 26 44Z',
    PARTED,
  ],
  bob: [
    'M26 44C26 11 74 11 74 44L75 62Q74 70 64 70H36Q26 70 25 62Z',
    'M29 46C27 15 73 15 71 46L66 37Q50 39 34 37Z',
  ],
  bun: [oval(50, 17, 10, 9) + oval(50, 40, 22, 20), PARTED],
  curls: [curls(22, 9.5, 2.2) + oval(50, 42, 23), curls(17, 6, 1.4)],
  short: [
    '',
    'M31 48C26 36 29 26 36 24C40 15 62 15 67 25C73 29 72 39 69 48L66 36C58 38 46 36 40 32C35 35 33 40 31 48Z',
  ],
  cropped: ['', 'M31 46C27 15 73 15 69 46L66 37Q65 32 59 32H41Q35 32 34 37Z'],
  wavy: [oval(50, 36, 19, 14), curls(17.5, 6, 1.3)],
};

export type HairStyle = keyof typeof HAIR_STYLES;
export type Extra = 'beard' | 'earrings' | 'glasses';

/** The numbers are places in the colour lists above. */
interface Look {
  skin: number;
  hair: number;
  palette: number;
  extra?: Extra;
}

export const portrait =
  (style: HairStyle, look: Look): Picture =>
  ({ fill, line }) => {
    const [skin, shadow] = SKINS[look.skin];
    const [background, clothes] = PALETTES[look.palette];
    const [backHair, frontHair] = HAIR_STYLES[style];
    const hair = HAIR_COLORS[look.hair];

    fill(background, BACKDROP);
    fill('#FFFFFF38', oval(50, 52, 41));
    fill(hair, backHair);
    fill(clothes, 'M14 100C15 83 27 78 41 74H59C73 78 85 83 86 100Z');
    fill(skin, NECKLINES[(look.hair + look.palette) % 2]);
    fill(skin, 'M43 60H57Q57 71 60 75H40Q43 71 43 60Z');
    fill(shadow, 'M43 62H57L57.6 70Q50 76 42.4 70Z');
    fill(shadow, pair(19, 49, 3.4, 4.4));
    fill(skin, 'M31 44C31 19 69 19 69 44C69 60 61 69 50 69S31 60 31 44Z');
    fill('#F0625226', pair(11.5, 54, 3.8, 2.8));
    if (look.extra === 'beard') {
      fill(
        hair,
        'M31 47C34 56 38 57 42 55.5Q50 53 58 55.5C62 57 66 56 69 47C70 65 61 73 50 73S30 65 31 47Z',
      );
      fill(skin, oval(50, 60, 6.8, 3.6));
    }
    fill(hair, frontHair);
    fill(INK, pair(7.5, 47.5, 1.7, 2.1));
    line(hair, 1.3, 'M39.5 42.5Q42.5 40.8 45.3 42M54.7 42Q57.5 40.8 60.5 42.5');
    line(shadow, 1.4, 'M48 53.2Q50 54.8 52 53.2');
    if ((look.skin + look.palette) % 3 === 0 && look.skin < 4) {
      line('#9C4038', 1.4, 'M45.5 59Q50 62.6 54.5 59');
    } else {
      fill('#7A2B2B', 'M44.3 58H55.7C55 64.6 45 64.6 44.3 58Z');
      fill('#FFFFFF', 'M45.2 58.4H54.8C54 61.7 46 61.7 45.2 58.4Z');
    }
    if (look.extra === 'glasses')
      line(
        INK,
        1.1,
        `${pair(8, 47.8, 5.8, 5.2)}M47.8 47Q50 45.8 52.2 47M36.2 47L32 46M63.8 47L68 46`,
      );
    if (look.extra === 'earrings') line('#F2B632', 1.3, pair(19.5, 56.5, 3));
  };

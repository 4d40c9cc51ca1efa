import { BACKDROP, oval, pair, type Picture } from './drawPhotos';

/** Sky, sun, far hills, near hills, ground. */
const DAYLIGHTS = [
  ['#FCD9A8', '#F2784B', '#C9787C', '#7E5478', '#43395F'],
  ['#BFE5F5', '#FFF3B8', '#7FB0C9', '#4E9A7C', '#2D6A55'],
  ['#27356B', '#F6EFD2', '#4A5A9A', '#34427C', '#1B2450'],
  ['#FBE3D6', '#FFFFFF', '#EDA978', '#D27B4E', '#9A4E37'],
];

export const landscape =
  (turn: number): Picture =>
  ({ fill }) => {
    const [sky, sun, far, near, ground] = DAYLIGHTS[turn % DAYLIGHTS.length];
    fill(sky, BACKDROP);
    fill(sun, oval(68 - turn * 5, 30, 11));
    fill(far, 'M0 66L28 36L48 58L66 45L100 72V100H0Z');
    fill(near, 'M0 70Q22 56 50 70T100 64V100H0Z');
    fill(ground, 'M0 88Q35 72 64 82T100 82V100H0Z');
  };

export const cat: Picture = ({ fill, line }) => {
  fill('#A8DAD3', BACKDROP);
  fill('#D9823B', oval(50, 100, 29, 32));
  fill('#EE9B4D', 'M23 48L25 17L46 33H54L75 17L77 48Z');
  fill('#F7C4B4', 'M28 38L29 25L39 33ZM72 38L71 25L61 33Z');
  fill('#EE9B4D', oval(50, 54, 29, 24));
  line('#C9702C', 2.4, 'M50 32V41M43 33L44 39M57 33L56 39');
  fill('#FFF4E4', pair(5.5, 64, 8, 6.5) + oval(50, 97, 12, 15));
  fill('#33261F', pair(12, 51, 2.8, 3.6));
  fill('#D9625F', 'M46 58H54L50 63Z');
  line(
    '#33261F',
    1,
    'M43 65Q48 68 50 63Q52 68 57 65M33 61L17 58M33 65L18 68M67 61L83 58M67 65L82 68',
  );
};

export const dog: Picture = ({ fill, line }) => {
  fill('#F9D77E', BACKDROP);
  fill('#B9814F', oval(50, 100, 27, 34));
  line('#D6453D', 5, 'M33 77Q50 87 67 77');
  fill('#CF9A63', oval(50, 49, 24, 27));
  fill(
    '#6F4528',
    'M36 25C18 22 11 52 19 61C30 66 33 42 36 25ZM64 25C82 22 89 52 81 61C70 66 67 42 64 25Z',
  );
  fill('#FFF6E8', oval(50, 62, 15, 13) + oval(50, 42, 4, 17));
  fill('#EB7480', oval(50, 70, 4.5, 6));
  fill('#2E211B', pair(10, 45, 2.7, 3.1) + oval(50, 56, 5.5, 4));
  line('#2E211B', 1.4, 'M41 64Q47 69 50 62Q53 69 59 64M50 58V62');
};

export type { ColorName, Tone } from './palettes';
export * from './theme';
export * from './tokens';

/** A strong colour for text and icons, and the soft ground it stays readable on. */
interface Tint {
  ink: string;
  ground: string;
}

const tint = (ink: string, ground: string): Tint => ({ ink, ground });

export const lightPalette = {
  colors: {
    background: '#FFFFFF',
    surface: '#F9FAFB',
    inset: '#F3F4F6',
    border: '#E5E7EB',
    outline: '#8A93A1',
    text: '#111827',
    secondary: '#374151',
    muted: '#5B6472',
    accent: '#007A3D',
    warning: '#92400E',
    danger: '#B91C1C',
    info: '#1D4ED8',
    /** On a ground of accent, danger or text colour. */
    inverse: '#FFFFFF',
    inverseAccent: '#4ADE80',
    knob: '#FFFFFF',
    scrim: 'rgba(3, 7, 18, 0.5)',
  },
  tones: {
    neutral: tint('#374151', '#F3F4F6'),
    accent: tint('#007A3D', '#E3F6EB'),
    warning: tint('#92400E', '#FEF3C7'),
    danger: tint('#B91C1C', '#FEE2E2'),
    info: tint('#1D4ED8', '#DBEAFE'),
  },
  /** Bright marks that carry no text, such as a tile's top edge. */
  edges: {
    neutral: '#D1D5DB',
    accent: '#00A950',
    warning: '#F59E0B',
    danger: '#EF4444',
    info: '#3B82F6',
  },
  avatars: [
    tint('#166534', '#DCFCE7'),
    tint('#115E59', '#CCFBF1'),
    tint('#075985', '#E0F2FE'),
    tint('#3730A3', '#E0E7FF'),
    tint('#6B21A8', '#F3E8FF'),
    tint('#9D174D', '#FCE7F3'),
    tint('#9A3412', '#FFEDD5'),
    tint('#854D0E', '#FEF3C7'),
  ],
  shadows: {
    card: '0 2px 6px rgba(17, 24, 39, 0.05)',
    raised: '0 8px 24px rgba(17, 24, 39, 0.18)',
  },
};

export const darkPalette: typeof lightPalette = {
  colors: {
    background: '#111827',
    surface: '#1F2937',
    inset: '#374151',
    border: '#374151',
    outline: '#7D8796',
    text: '#F9FAFB',
    secondary: '#D1D5DB',
    muted: '#AEB5C0',
    accent: '#00C75F',
    warning: '#FBBF24',
    danger: '#FCA5A5',
    info: '#93C5FD',
    inverse: '#111827',
    inverseAccent: '#007A3D',
    knob: '#FFFFFF',
    scrim: 'rgba(0, 0, 0, 0.65)',
  },
  tones: {
    neutral: tint('#D1D5DB', '#374151'),
    accent: tint('#00C75F', '#11382D'),
    warning: tint('#FBBF24', '#3D3018'),
    danger: tint('#FCA5A5', '#47212A'),
    info: tint('#93C5FD', '#1A3258'),
  },
  edges: {
    neutral: '#4B5563',
    accent: '#00C75F',
    warning: '#FBBF24',
    danger: '#F87171',
    info: '#60A5FA',
  },
  avatars: [
    tint('#BBF7D0', '#17503A'),
    tint('#99F6E4', '#154F52'),
    tint('#BAE6FD', '#134868'),
    tint('#C7D2FE', '#35387D'),
    tint('#E9D5FF', '#512F78'),
    tint('#FBCFE8', '#6E2549'),
    tint('#FED7AA', '#6D351F'),
    tint('#FDE68A', '#5E461A'),
  ],
  shadows: {
    card: '0 2px 6px rgba(0, 0, 0, 0.2)',
    raised: '0 8px 24px rgba(0, 0, 0, 0.5)',
  },
};

export type ColorName = keyof typeof lightPalette.colors;
export type Tone = keyof typeof lightPalette.tones;

export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 } as const;

/** Between cards, and between a row's picture and its text. */
export const GUTTER = 12;

export const radius = { sm: 4, md: 8, lg: 12, xl: 16, pill: 999 } as const;

/** The smallest side of anything that can be tapped. */
export const TOUCH = 44;

/** At the usual text size. */
export const CONTACT_ROW_HEIGHT = 64;

// The weight serves the scripts that Inter lacks. From 700 up, Android would
// look for a file named `_bold` and fall back to the system font.
export const fonts = {
  regular: { fontFamily: 'Inter-Regular', fontWeight: '400' },
  medium: { fontFamily: 'Inter-Medium', fontWeight: '500' },
  semibold: { fontFamily: 'Inter-SemiBold', fontWeight: '600' },
} as const;

export const typePresets = {
  display: { ...fonts.semibold, fontSize: 32, lineHeight: 40 },
  title: { ...fonts.semibold, fontSize: 24, lineHeight: 32 },
  heading: { ...fonts.semibold, fontSize: 20, lineHeight: 28 },
  strong: { ...fonts.semibold, fontSize: 16, lineHeight: 22 },
  item: { ...fonts.medium, fontSize: 16, lineHeight: 22 },
  body: { ...fonts.regular, fontSize: 16, lineHeight: 24 },
  label: { ...fonts.semibold, fontSize: 14, lineHeight: 20 },
  detail: { ...fonts.regular, fontSize: 14, lineHeight: 20 },
  caption: { ...fonts.medium, fontSize: 12, lineHeight: 16 },
} as const;

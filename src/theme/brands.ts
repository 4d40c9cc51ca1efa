/** The colours that Apple and Google prescribe for their sign-in buttons. */
export const SIGN_IN_LOOKS = {
  apple: {
    light: { ground: '#000000', edge: '#000000', ink: '#FFFFFF' },
    dark: { ground: '#FFFFFF', edge: '#FFFFFF', ink: '#000000' },
  },
  google: {
    light: { ground: '#FFFFFF', edge: '#747775', ink: '#1F1F1F' },
    dark: { ground: '#131314', edge: '#8E918F', ink: '#E3E3E3' },
  },
};

export const GOOGLE_COLORS = {
  red: '#EA4335',
  yellow: '#FBBC05',
  green: '#34A853',
  blue: '#4285F4',
};

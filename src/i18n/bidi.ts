export const LEFT_TO_RIGHT_START = '\u2066';
const OWN_DIRECTION_START = '\u2068';
export const ISOLATE_END = '\u2069';

/** Keeps a number, an address or a file name in order inside Hebrew or Arabic. */
export const leftToRight = (text: string) =>
  LEFT_TO_RIGHT_START + text + ISOLATE_END;

/** Keeps a name in another script from reordering the sentence around it. */
export const isolate = (text: string) =>
  OWN_DIRECTION_START + text + ISOLATE_END;

import { Problem } from '../problem';

// Writing keeps to these limits too, so that every backup can be read.
const MEGABYTE = 1024 * 1024;
const MAX_FILE_MEGABYTES = 1024;
const MAX_CARD_MEGABYTES = 32;

export const MAX_CARDS = 200_000;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * MEGABYTE;
export const MAX_CARD_BYTES = MAX_CARD_MEGABYTES * MEGABYTE;
/** For the properties of a card, and for the parts of one property. */
export const MAX_CARD_VALUES = 20_000;
/** Lines and parameters, which cost far more than their bytes. A folded photo of the largest size fits. */
export const MAX_CARD_PIECES = 600_000;

export function checkFileLimits(count: number, sizeBytes: number) {
  if (sizeBytes > MAX_FILE_BYTES) {
    throw new Problem('vcardTooLarge', { megabytes: MAX_FILE_MEGABYTES });
  }
  if (count > MAX_CARDS) {
    throw new Problem('vcardTooManyCards', { limit: MAX_CARDS });
  }
}

export const cardTooLarge = () =>
  new Problem('vcardCardTooLarge', {
    megabytes: MAX_CARD_MEGABYTES,
    limit: MAX_CARD_VALUES,
  });

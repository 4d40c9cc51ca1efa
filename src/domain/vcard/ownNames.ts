// What vCard has no words for. Other apps pass over these.
export const OWN_PREFIX = 'X-TIDYKIN-';
export const STAR = `${OWN_PREFIX}STAR`;
export const ACCOUNT = `${OWN_PREFIX}ACCOUNT`;
export const CALENDAR_BIRTHDAY = `${OWN_PREFIX}CALENDAR-BIRTHDAY`;
/** An extra that would be read as something else under its own name. */
export const EXTRA = `${OWN_PREFIX}EXTRA`;

/**
 * A parameter with its property's true value, for a value that vCard cannot hold
 * or that reading would tidy: edge spaces, control characters, a group "starred".
 */
export const EXACT = `${OWN_PREFIX}EXACT`;

/* Both stores want these two pages linked from the Paywall. A release sets them. */

export const TERMS_URL = 'https://tidykin.example/terms';
export const PRIVACY_URL = 'https://tidykin.example/privacy';

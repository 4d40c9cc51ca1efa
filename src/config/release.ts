/* What a release must set. docs/release.md says where each value comes from. */

/** The backend's HTTPS address, without a closing slash. `.example` never resolves. */
export const API_URL = 'https://api.tidykin.example';

/** The OAuth client of type "Web application": the audience of Google's sign-in tokens. */
export const GOOGLE_WEB_CLIENT_ID = '';

/** The yearly subscription's id, the same in App Store Connect and in the Play Console. */
export const YEARLY_PRODUCT_ID = 'com.tidykin.cloud.yearly';

/** Both stores want these two pages linked from the Paywall. */
export const TERMS_URL = 'https://tidykin.example/terms';
export const PRIVACY_URL = 'https://tidykin.example/privacy';

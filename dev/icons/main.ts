// `npm run icons`: both phones' icons and launch screens, from assets/icon.svg.
import { saveAndroidArtwork } from './android';
import { saveIosArtwork } from './ios';

void Promise.all([saveIosArtwork(), saveAndroidArtwork()]);

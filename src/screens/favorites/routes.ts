import type {} from '../../navigation/routes';

// UNBUILT: list each screen here under its route name, and drop the empty import.
export const favoriteScreens = {};

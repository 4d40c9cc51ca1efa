import { AddFavoritesScreen } from './AddFavoritesScreen';

declare module '../../navigation/routes' {
  interface Routes {
    AddFavorites: undefined;
  }
}

export const favoriteScreens = { AddFavorites: AddFavoritesScreen };

import { Screen } from '../../components/ui';

// UNBUILT
export const FavoritesScreen = () => (
  <Screen title="FavoritesScreen">{null}</Screen>
);

import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { PeoplePicker } from '../../components/PeoplePicker';
import { useCore } from '../../hooks/useCore';
import { useStarAll } from '../../hooks/useStar';

export function AddFavoritesScreen() {
  const { t } = useTranslation();
  return (
    <PeoplePicker
      title={t('favorites.add')}
      present={useStore(useCore().favorites)}
      onAdd={useStarAll()}
    />
  );
}

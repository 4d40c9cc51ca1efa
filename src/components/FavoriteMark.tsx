import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../theme';
import { Icon } from './ui';

/** The small star at the end of a favorite's row. */
export function FavoriteMark() {
  const { t } = useTranslation();
  return (
    <View role="img" aria-label={t('contacts.starred')}>
      <Icon name="star" size={16} ink={useTheme().edges.warning} />
    </View>
  );
}

import { View } from 'react-native';
import type { Card } from '../domain/contact/types';
import { makeStyles, radius } from '../theme';
import { Avatar } from './Avatar';

interface AvatarStackProps {
  cards: readonly Card[];
  size?: number;
  most?: number;
}

/** The first few of several people, overlapping, for use on a card. */
export function AvatarStack({ cards, size = 36, most = 3 }: AvatarStackProps) {
  const styles = useStyles();
  return (
    <View style={styles.stack}>
      {cards.slice(0, most).map((card, index) => (
        <View
          key={index}
          style={[styles.ring, index > 0 && { marginStart: -size / 4 }]}
        >
          <Avatar card={card} size={size} />
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  stack: { flexDirection: 'row' },
  ring: {
    padding: 2,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
}));

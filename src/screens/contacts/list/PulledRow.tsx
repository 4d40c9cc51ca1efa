import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { Icon } from '../../../components/ui';
import type { Contact } from '../../../domain/contact/types';
import { useFavorite } from '../../../hooks/useStar';
import { makeStyles, space } from '../../../theme';

interface PulledRowProps {
  contact: Contact;
  top: number;
  height: number;
  offset: SharedValue<number>;
  /** Letting go now would flip the star. */
  isArmed: boolean;
  children: ReactNode;
}

/** Covers a row with a copy that follows the finger, over the star that letting go would leave. */
export function PulledRow({
  contact,
  top,
  height,
  offset,
  isArmed,
  children,
}: PulledRowProps) {
  const styles = useStyles();
  const starred = useFavorite(contact) !== undefined;
  const pulled = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }],
  }));
  const star = (
    <Icon
      name={isArmed === starred ? 'star-outline' : 'star'}
      size={24}
      color={isArmed ? 'inverse' : 'accent'}
    />
  );
  return (
    <View
      aria-hidden
      testID="pulled"
      style={[styles.behind, isArmed && styles.armed, { top, height }]}
    >
      {star}
      {star}
      <Animated.View style={[styles.front, pulled]}>{children}</Animated.View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, tones }) => ({
  behind: {
    position: 'absolute',
    start: 0,
    end: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: space.lg,
    backgroundColor: tones.accent.ground,
  },
  armed: { backgroundColor: colors.accent },
  front: {
    position: 'absolute',
    inset: 0,
    backgroundColor: colors.background,
  },
}));

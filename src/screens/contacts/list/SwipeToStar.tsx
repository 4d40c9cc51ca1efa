import {
  createContext,
  memo,
  useCallback,
  useContext,
  useEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon } from '../../../components/ui';
import { makeStyles, space } from '../../../theme';

/** A finger must move this far sideways, and less than this up or down, to start. */
const SLOP = 12;
const TRIGGER_DISTANCE = 72;
const FARTHEST = 112;

type Phase = 'resting' | 'dragged' | 'armed';

const ContentContext = createContext<ReactNode>(null);

const Content = () => useContext(ContentContext);

interface PullableProps {
  onPhase(phase: Phase): void;
  onSwipe(): void;
}

/**
 * Each render would send the gesture to the native side again. The content comes
 * by context, so that recycling a row does not render this.
 */
const Pullable = memo(function Pullable({ onPhase, onSwipe }: PullableProps) {
  const styles = useStyles();
  const offset = useSharedValue(0);
  const pan = usePanGesture({
    activeOffsetX: [-SLOP, SLOP],
    failOffsetY: [-SLOP, SLOP],
    onUpdate: ({ translationX }) => {
      'worklet';
      offset.set(Math.max(-FARTHEST, Math.min(translationX, FARTHEST)));
      const isFar = Math.abs(translationX) >= TRIGGER_DISTANCE;
      scheduleOnRN(onPhase, isFar ? 'armed' : 'dragged');
    },
    onDeactivate: ({ canceled }) => {
      'worklet';
      if (!canceled && Math.abs(offset.get()) >= TRIGGER_DISTANCE)
        scheduleOnRN(onSwipe);
      offset.set(
        withTiming(0, { duration: 200 }, () =>
          scheduleOnRN(onPhase, 'resting'),
        ),
      );
    },
  });
  const pulled = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }],
  }));
  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <Animated.View style={[styles.front, pulled]}>
        <Content />
      </Animated.View>
    </GestureDetector>
  );
});

interface SwipeToStarProps {
  starred: boolean;
  onSwipe(): void;
  children(isSwiping: boolean): ReactNode;
}

/**
 * Lets a row be pulled either way, and acts when it is let go far enough out.
 * It never stays open, so a recycled row carries nothing over.
 */
export function SwipeToStar({ starred, onSwipe, children }: SwipeToStarProps) {
  const styles = useStyles();
  const [phase, setPhase] = useState<Phase>('resting');

  const latestOnSwipe = useRef(onSwipe);
  useEffect(() => {
    latestOnSwipe.current = onSwipe;
  });
  const swipe = useCallback(() => latestOnSwipe.current(), []);

  // The star shows what letting go would leave.
  const isArmed = phase === 'armed';
  const star = (
    <Icon
      name={isArmed === starred ? 'star-outline' : 'star'}
      size={24}
      color={isArmed ? 'inverse' : 'accent'}
    />
  );
  return (
    <View style={styles.frame}>
      {phase !== 'resting' && (
        <View
          style={[
            StyleSheet.absoluteFill,
            styles.behind,
            isArmed && styles.armed,
          ]}
        >
          {star}
          {star}
        </View>
      )}
      <ContentContext value={children(phase !== 'resting')}>
        <Pullable onPhase={setPhase} onSwipe={swipe} />
      </ContentContext>
    </View>
  );
}

const useStyles = makeStyles(({ colors, tones }) => ({
  frame: { overflow: 'hidden' },
  behind: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: space.lg,
    backgroundColor: tones.accent.ground,
  },
  armed: { backgroundColor: colors.accent },
  front: { backgroundColor: colors.background },
}));

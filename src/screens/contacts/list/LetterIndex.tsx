import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type GestureResponderEvent } from 'react-native';
import { Text } from '../../../components/ui';
import { useCore } from '../../../hooks/useCore';
import { makeStyles, radius, space, TOUCH } from '../../../theme';

export const INDEX_WIDTH = 28;
const LETTER_HEIGHT = 14;
const ROOMY_LETTER_HEIGHT = 20;
const BUBBLE_SIZE = 56;

interface Stop {
  letter: string;
  row: number;
}

interface LetterIndexProps {
  stops: readonly Stop[];
  onPick(stop: Stop): void;
}

/** The letters beside the list. Where not all fit, some are left out but still reached. */
export function LetterIndex({ stops, onPick }: LetterIndexProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { haptics } = useCore().services;
  const [room, setRoom] = useState(0);
  const [picked, setPicked] = useState(0);
  const [isHeld, setHeld] = useState(false);
  const top = useRef(0);

  const step = Math.min(room / stops.length, ROOMY_LETTER_HEIGHT);
  const shownEvery = Math.ceil(LETTER_HEIGHT / step);
  const within = (at: number) => Math.max(0, Math.min(at, stops.length - 1));
  const current = within(picked);

  function pick(at: number) {
    setPicked(at);
    haptics.play('tick');
    onPick(stops[at]);
  }

  const stopUnder = ({ nativeEvent }: GestureResponderEvent) =>
    within(Math.floor((nativeEvent.pageY - top.current) / step));

  return (
    <View
      style={styles.column}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}
    >
      <View
        accessible
        role="slider"
        aria-label={t('contacts.index')}
        aria-valuemin={0}
        aria-valuemax={stops.length - 1}
        aria-valuenow={current}
        aria-valuetext={stops[current].letter}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          pick(
            within(current + (nativeEvent.actionName === 'increment' ? 1 : -1)),
          )
        }
        hitSlop={TOUCH - INDEX_WIDTH}
        style={{ height: step * stops.length }}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={event => {
          top.current = event.nativeEvent.pageY - event.nativeEvent.locationY;
          setHeld(true);
          pick(stopUnder(event));
        }}
        onResponderMove={event => {
          if (stopUnder(event) !== current) pick(stopUnder(event));
        }}
        onResponderRelease={() => setHeld(false)}
        onResponderTerminate={() => setHeld(false)}
      >
        <View aria-hidden style={[styles.letters, isHeld && styles.held]}>
          {stops.map(
            ({ letter }, at) =>
              at % shownEvery === 0 && (
                <Text
                  key={letter}
                  preset="label"
                  color="accent"
                  align="center"
                  allowFontScaling={false}
                  style={styles.letter}
                >
                  {letter}
                </Text>
              ),
          )}
          {isHeld && (
            <View
              style={[
                styles.bubble,
                { top: (current + 0.5) * step - BUBBLE_SIZE / 2 },
              ]}
            >
              <Text preset="title" color="inverse" allowFontScaling={false}>
                {stops[current].letter}
              </Text>
            </View>
          )}
        </View>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  column: {
    position: 'absolute',
    top: space.xs,
    bottom: space.xs,
    end: 0,
    width: INDEX_WIDTH,
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  letters: {
    flex: 1,
    justifyContent: 'space-around',
    borderRadius: radius.pill,
    pointerEvents: 'none',
  },
  held: { backgroundColor: colors.surface },
  letter: { fontSize: 11, lineHeight: LETTER_HEIGHT },
  bubble: {
    position: 'absolute',
    end: INDEX_WIDTH + space.lg,
    width: BUBBLE_SIZE,
    height: BUBBLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
    boxShadow: shadows.raised,
  },
}));

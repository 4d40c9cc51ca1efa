import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { space, useTheme, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';

const ART_SIZE = 148;
const CENTRE = ART_SIZE / 2;
const ORBIT = 64;
/** Small companions around the icon: angle in radians, radius, avatar colour. */
const MOONS = [
  [-0.8, 9, 6],
  [0.7, 5, 3],
  [2.4, 8, 2],
  [3.8, 5, 5],
];

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

/** Fills a screen that is empty, finished or failed. It scrolls where large text outgrows its room. */
export function EmptyState({
  icon,
  tone = 'accent',
  title,
  message,
  children,
}: EmptyStateProps) {
  const { tones, colors, avatars } = useTheme();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.state}
    >
      <View aria-hidden style={styles.art}>
        <Svg width={ART_SIZE} height={ART_SIZE} style={styles.backdrop}>
          <Circle
            cx={CENTRE}
            cy={CENTRE}
            r={ORBIT}
            fill="none"
            stroke={colors.border}
            strokeWidth={1.5}
          />
          <Circle cx={CENTRE} cy={CENTRE} r={46} fill={tones[tone].ground} />
          {MOONS.map(([angle, size, tint]) => (
            <Circle
              key={angle}
              cx={CENTRE + ORBIT * Math.cos(angle)}
              cy={CENTRE + ORBIT * Math.sin(angle)}
              r={size}
              fill={avatars[tint].ground}
              stroke={avatars[tint].ink}
              strokeOpacity={0.25}
            />
          ))}
        </Svg>
        <Icon name={icon} size={44} ink={tones[tone].ink} />
      </View>
      <Text role="heading" preset="heading" align="center">
        {title}
      </Text>
      {message !== undefined && (
        <Text color="muted" align="center">
          {message}
        </Text>
      )}
      {children && <Stack style={styles.actions}>{children}</Stack>}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.lg,
  },
  art: {
    width: ART_SIZE,
    height: ART_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.sm,
  },
  backdrop: { position: 'absolute' },
  actions: { minWidth: 220, maxWidth: '100%', marginTop: space.md },
});

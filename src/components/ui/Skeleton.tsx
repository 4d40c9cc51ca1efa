import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useHasLasted } from '../../hooks/useHasLasted';
import {
  CONTACT_ROW_HEIGHT,
  GUTTER,
  makeStyles,
  radius,
  space,
  TOUCH,
} from '../../theme';
import { Stack } from './Stack';

const WIDTHS = ['55%', '70%', '45%', '62%'] as const;

const PULSE = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.45 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

function GreyRows({ rows }: { rows: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const still = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.list, !still && PULSE]}
    >
      {Array.from({ length: rows }, (_, row) => (
        <Stack key={row} row gap={GUTTER} style={styles.row}>
          <View style={styles.circle} />
          <Stack fill>
            <View
              style={[styles.line, { width: WIDTHS[row % WIDTHS.length] }]}
            />
            <View style={styles.line} />
          </Stack>
        </Stack>
      ))}
    </Animated.View>
  );
}

/** Grey rows that stand in for a list that is slow to load. */
export function Skeleton({ rows = 8 }: { rows?: number }) {
  return useHasLasted() && <GreyRows rows={rows} />;
}

const useStyles = makeStyles(({ colors }) => ({
  list: { flexShrink: 1, overflow: 'hidden' },
  row: { height: CONTACT_ROW_HEIGHT, paddingHorizontal: space.md },
  circle: {
    width: TOUCH,
    height: TOUCH,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  line: {
    width: '30%',
    height: GUTTER,
    borderRadius: radius.sm,
    backgroundColor: colors.border,
  },
}));

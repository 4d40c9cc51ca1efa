import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import {
  GUTTER,
  makeStyles,
  radius,
  space,
  TOUCH,
  useTheme,
  type Tone,
} from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  icon?: IconName;
  trailingIcon?: IconName;
  /** Makes the chip a checkbox, unless `role` says radio. */
  selected?: boolean;
}

export function Chip({
  label,
  icon,
  trailingIcon,
  selected,
  ...props
}: ChipProps) {
  const styles = useStyles();
  const color = selected ? 'inverse' : 'secondary';
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      {...props}
      style={styles.target}
    >
      <View style={[styles.pill, selected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text preset="label" color={color} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
      </View>
    </Touchable>
  );
}

/** Chips in one line that scrolls sideways. */
export function ChipLine({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={useStyles().line}
    >
      {children}
    </ScrollView>
  );
}

interface BadgeProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
}

/** A small status label. */
export function Badge({ label, icon, tone = 'neutral' }: BadgeProps) {
  const styles = useStyles();
  const { ink, ground } = useTheme().tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: ground }]}>
      {icon && <Icon name={icon} size={13} ink={ink} />}
      <Text preset="caption" style={[styles.label, { color: ink }]}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  line: { gap: space.sm, paddingHorizontal: space.md },
  target: { minHeight: TOUCH, maxWidth: '100%', paddingVertical: space.xs },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: GUTTER,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderRadius: radius.pill,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
  label: { flexShrink: 1 },
  badge: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.lg,
  },
}));

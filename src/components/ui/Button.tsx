import { ActivityIndicator } from 'react-native';
import {
  makeStyles,
  radius,
  space,
  TOUCH,
  useTheme,
  type ColorName,
} from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const INKS = {
  primary: 'inverse',
  soft: 'accent',
  secondary: 'text',
  plain: 'accent',
  danger: 'inverse',
} satisfies Record<string, ColorName>;

export type ButtonVariant = keyof typeof INKS;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  variant?: ButtonVariant;
  /** Shows a spinner and takes no taps. */
  busy?: boolean;
  compact?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  busy,
  compact,
  style,
  onPress,
  ...props
}: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const ink = INKS[variant];
  return (
    <Touchable
      aria-busy={busy}
      {...props}
      onPress={busy ? undefined : onPress}
      style={[styles.button, compact && styles.compact, styles[variant], style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} size={compact ? 18 : 20} color={ink} />
      )}
      <Text
        preset={compact ? 'label' : 'strong'}
        color={ink}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  variant?: ButtonVariant;
  color?: ColorName;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  color = INKS[variant],
  style,
  ...props
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      {...props}
      style={[styles.round, styles[variant], style]}
    >
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, tones }) => ({
  button: {
    minHeight: 48,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.lg,
  },
  compact: { minHeight: TOUCH },
  label: { flexShrink: 1 },
  round: {
    width: TOUCH,
    height: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  primary: { backgroundColor: colors.accent },
  soft: { backgroundColor: tones.accent.ground },
  secondary: { backgroundColor: colors.inset },
  plain: {},
  danger: { backgroundColor: colors.danger },
}));

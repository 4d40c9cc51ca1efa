import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { GUTTER, space, useTheme, type Tone } from '../../theme';
import { Icon, IconBadge, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface RowProps extends Omit<TouchableProps, 'children'> {
  title: ReactNode;
  subtitle?: ReactNode;
  icon?: IconName;
  tone?: Tone;
  /** In the icon's place. */
  leading?: ReactNode;
  /** A chevron by default, when the row can be tapped. Null for nothing. */
  trailing?: ReactNode;
  /** A button of its own at the end, outside what the row's tap covers. */
  beside?: ReactNode;
}

/** Icon, label and chevron. */
export function Row({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  beside,
  style,
  ...props
}: RowProps) {
  const chevron = props.onPress && (
    <Icon name="chevron-forward" size={18} color="muted" />
  );
  const content = (
    <>
      {icon ? <IconBadge name={icon} tone={tone} /> : leading}
      <View style={styles.texts}>
        {typeof title === 'string' ? (
          <Text preset="item" color={tone === 'danger' ? 'danger' : 'text'}>
            {title}
          </Text>
        ) : (
          title
        )}
        {typeof subtitle !== 'string'
          ? subtitle
          : subtitle !== '' && (
              <Text preset="detail" color="muted">
                {subtitle}
              </Text>
            )}
      </View>
      {trailing === undefined ? chevron : trailing}
    </>
  );
  const rowStyle = [styles.row, Boolean(beside) && styles.shortened, style];
  const row = props.onPress ? (
    <Touchable {...props} style={rowStyle}>
      {content}
    </Touchable>
  ) : (
    <View style={rowStyle}>{content}</View>
  );
  return beside ? (
    <View style={styles.pair}>
      {row}
      {beside}
    </View>
  ) : (
    row
  );
}

interface CheckMarkProps {
  checked: boolean;
  /** One of many, rather than any of many. */
  radio?: boolean;
}

function CheckMark({ checked, radio }: CheckMarkProps) {
  const on = radio ? 'radio-button-on' : 'checkmark-circle';
  return (
    <Icon
      name={checked ? on : 'ellipse-outline'}
      size={24}
      color={checked ? 'accent' : 'outline'}
    />
  );
}

export function ChoiceRow({
  checked,
  radio,
  ...props
}: RowProps & CheckMarkProps) {
  return (
    <Row
      {...props}
      role={radio ? 'radio' : 'checkbox'}
      aria-checked={checked}
      trailing={<CheckMark checked={checked} radio={radio} />}
    />
  );
}

interface SwitchRowProps extends Omit<RowProps, 'onPress' | 'trailing'> {
  title: string;
  value: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({ value, onChange, ...props }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <Row
      {...props}
      trailing={
        <Switch
          aria-label={props.title}
          value={value}
          onValueChange={onChange}
          hitSlop={space.sm}
          thumbColor={colors.knob}
          trackColor={{ false: colors.outline, true: colors.accent }}
          ios_backgroundColor={colors.outline}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GUTTER,
    paddingHorizontal: space.md,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
  pair: { flexDirection: 'row', alignItems: 'center', paddingEnd: space.sm },
  shortened: { flex: 1, paddingEnd: space.xs },
});

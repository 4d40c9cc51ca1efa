import { useState, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import {
  fonts,
  GUTTER,
  makeStyles,
  radius,
  space,
  TOUCH,
  typePresets,
  useTheme,
} from '../../theme';
import { IconButton } from './Button';
import { Icon, type IconName } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';

type InputProps = Omit<ComponentProps<typeof TextInput>, 'style'> & {
  /** A button inside the field, at its end. */
  trailing?: ReactNode;
  /** For numbers, codes and addresses. */
  ltr?: boolean;
};

function Input({
  icon,
  invalid,
  trailing,
  ltr,
  onFocus,
  onBlur,
  ...props
}: InputProps & { icon?: IconName; invalid?: boolean }) {
  const styles = useStyles();
  const { colors, dark } = useTheme();
  const [focused, setFocused] = useState(false);
  return (
    <View
      style={[
        styles.box,
        !icon && styles.outlined,
        focused && styles.focused,
        invalid && styles.invalid,
      ]}
    >
      {icon && <Icon name={icon} color="muted" />}
      <TextInput
        autoCorrect={false}
        keyboardAppearance={dark ? 'dark' : 'light'}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.muted}
        cursorColor={colors.accent}
        {...props}
        onFocus={event => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, ltr && styles.ltr]}
      />
      {trailing}
    </View>
  );
}

export type TextFieldProps = InputProps & {
  label: string;
  /** For a field that a heading above it already names. */
  hideLabel?: boolean;
  /** '' marks the field without a message. */
  error?: string;
};

export function TextField({
  label,
  hideLabel,
  error,
  ...props
}: TextFieldProps) {
  useAnnouncement(error ?? false);
  return (
    <Stack gap={space.xs}>
      {!hideLabel && (
        <Text aria-hidden preset="label" color="secondary">
          {label}
        </Text>
      )}
      <Input aria-label={label} invalid={error !== undefined} {...props} />
      {Boolean(error) && (
        <Text role="alert" preset="detail" color="danger">
          {error}
        </Text>
      )}
    </Stack>
  );
}

interface SearchFieldProps {
  value: string;
  onChangeText(text: string): void;
}

export function SearchField(props: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <Input
      {...props}
      role="searchbox"
      icon="search-outline"
      aria-label={t('common.search')}
      placeholder={t('common.search')}
      autoCapitalize="none"
      enterKeyHint="search"
      trailing={
        props.value !== '' && (
          <IconButton
            icon="close-circle"
            color="muted"
            label={t('common.clearSearch')}
            onPress={() => props.onChangeText('')}
          />
        )
      }
    />
  );
}

const useStyles = makeStyles(({ colors, rtl }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingStart: GUTTER,
    borderRadius: radius.lg,
    backgroundColor: colors.inset,
  },
  outlined: {
    backgroundColor: colors.background,
    boxShadow: `inset 0 0 0 1px ${colors.outline}`,
  },
  focused: { boxShadow: `inset 0 0 0 2px ${colors.accent}` },
  invalid: { boxShadow: `inset 0 0 0 2px ${colors.danger}` },
  ltr: { writingDirection: 'ltr' },
  input: {
    ...fonts.regular,
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH,
    paddingVertical: space.sm,
    paddingStart: 0,
    paddingEnd: space.sm,
    color: colors.text,
    fontSize: typePresets.body.fontSize,
    // Unlike Text, an input takes its sides literally.
    textAlign: rtl ? 'right' : 'left',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));

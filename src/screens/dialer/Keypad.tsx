import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View, type ViewProps } from 'react-native';
import { Text, Touchable, type TouchableProps } from '../../components/ui';
import { lettersOnKey } from '../../domain/keypad/layouts';
import { useCore } from '../../hooks/useCore';
import { useLocale } from '../../hooks/useLocale';
import { makeStyles, radius, TOUCH } from '../../theme';

const ROWS = ['123', '456', '789', '*0#'];
const KEY_GAP = 6;
const SHORT_PHONE = 720;

/** Keys give way on a short phone, so that matches still show above them. */
export const useKeyHeight = () =>
  useWindowDimensions().height < SHORT_PHONE ? TOUCH + 2 : 56;

/** Three columns that run left to right in every language, as on any phone. */
export function KeyRow(props: Pick<ViewProps, 'children'>) {
  return <View {...props} style={useStyles().row} />;
}

interface PadButtonProps extends TouchableProps {
  onPress(): void;
  /** What holding it does. Screen readers offer it as an action. */
  hold?: { label: string; run(): void };
}

export function PadButton({ onPress, hold, style, ...props }: PadButtonProps) {
  const styles = useStyles();
  const { haptics } = useCore().services;
  return (
    <Touchable
      {...props}
      style={[styles.button, { minHeight: useKeyHeight() }, style]}
      onPressIn={() => haptics.play('tick')}
      onPress={onPress}
      onLongPress={
        hold &&
        (() => {
          haptics.play('lift');
          hold.run();
        })
      }
      accessibilityActions={hold && [{ name: 'hold', label: hold.label }]}
      onAccessibilityAction={hold?.run}
    />
  );
}

interface KeypadProps {
  onKey(key: string): void;
}

function Key({ sign, onKey }: KeypadProps & { sign: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { latin, local } = lettersOnKey(sign, useLocale().language);
  const name = { '*': t('dialer.asterisk'), '#': t('dialer.hash') }[sign];
  const isZero = sign === '0';
  const letters = [isZero ? '+' : latin, local].filter(Boolean).join('  ');
  return (
    <PadButton
      aria-label={name ?? `${sign} ${letters}`.trim()}
      testID={`key-${sign}`}
      style={styles.key}
      onPress={() => onKey(sign)}
      hold={
        isZero ? { label: t('dialer.plus'), run: () => onKey('+') } : undefined
      }
    >
      <Text
        preset="item"
        maxFontSizeMultiplier={1.2}
        style={[styles.sign, sign === '*' && styles.asterisk]}
      >
        {sign}
      </Text>
      {name === undefined && (
        <Text
          preset="caption"
          color="muted"
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
        >
          {letters || '\u00a0'}
        </Text>
      )}
    </PadButton>
  );
}

export const Keypad = memo(function Keypad({ onKey }: KeypadProps) {
  return ROWS.map(signs => (
    <KeyRow key={signs}>
      {Array.from(signs, sign => (
        <Key key={sign} sign={sign} onKey={onKey} />
      ))}
    </KeyRow>
  ));
});

const useStyles = makeStyles(({ colors, shadows, dark, rtl }) => ({
  row: {
    flexDirection: rtl ? 'row-reverse' : 'row',
    gap: KEY_GAP,
    marginBottom: KEY_GAP,
  },
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.xl,
  },
  key: {
    backgroundColor: dark ? colors.inset : colors.background,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: shadows.card,
  },
  sign: { fontSize: 24, lineHeight: 28 },
  // The glyph hangs from the top of the line.
  asterisk: { transform: [{ scale: 1.4 }, { translateY: 3 }] },
}));

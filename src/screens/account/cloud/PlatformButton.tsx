import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { Icon, Text, Touchable } from '../../../components/ui';
import { useCore } from '../../../hooks/useCore';
import { radius, space, useTheme } from '../../../theme';
import { GOOGLE_COLORS, SIGN_IN_LOOKS } from '../../../theme/brands';

function GoogleMark() {
  const { red, yellow, green, blue } = GOOGLE_COLORS;
  return (
    <Svg aria-hidden width={20} height={20} viewBox="0 0 48 48">
      <G fill="none" strokeWidth={9.4}>
        <Path stroke={red} d="M36.6 9.5A19.2 19.2 0 0 0 6.7 15.7" />
        <Path stroke={yellow} d="M6.7 15.7A19.2 19.2 0 0 0 6.7 32.3" />
        <Path stroke={green} d="M6.7 32.3A19.2 19.2 0 0 0 36.2 38.8" />
        <Path stroke={blue} d="M36.2 38.8A19.2 19.2 0 0 0 42.9 20.7" />
        <Path stroke={blue} d="M24 24.6H46" />
      </G>
    </Svg>
  );
}

interface PlatformButtonProps {
  busy: boolean;
  onPress(): void;
}

/** "Sign in with Apple" or "Sign in with Google", in its owner's colours and words. */
export function PlatformButton({ busy, onPress }: PlatformButtonProps) {
  const { t } = useTranslation();
  const { provider } = useCore().services.signIn;
  const { dark } = useTheme();
  const { ground, edge, ink } =
    SIGN_IN_LOOKS[provider][dark ? 'dark' : 'light'];
  const mark =
    provider === 'apple' ? (
      <Icon name="logo-apple" ink={ink} />
    ) : (
      <GoogleMark />
    );
  return (
    <Touchable
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      style={[styles.button, { backgroundColor: ground, borderColor: edge }]}
    >
      {busy ? <ActivityIndicator aria-hidden color={ink} /> : mark}
      <Text preset="item" align="center" style={[styles.label, { color: ink }]}>
        {t(`signIn.${provider}`)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    gap: 10,
    padding: space.sm,
    borderWidth: 1,
    borderRadius: radius.lg,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { flexShrink: 1 },
});

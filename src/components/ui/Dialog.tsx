import type { ReactNode } from 'react';
import { Platform, ScrollView, useWindowDimensions, View } from 'react-native';
import NativeDialog from 'react-native-dialog';
import { GUTTER, makeStyles, radius, space, type Tone } from '../../theme';
import { IconBadge, type IconName } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';

const WIDEST = 360;
const KEYBOARD_SHARE = 0.4;

interface DialogProps {
  visible: boolean;
  onClose(): void;
  /** It has finished fading away. */
  onHide?(): void;
  /** Keeps it in the part of the screen that a keyboard leaves. */
  hasField?: boolean;
  icon?: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  children?: ReactNode;
  buttons: ReactNode;
}

/** A question in the middle of the screen. `useAsk` serves those without a field. */
export function Dialog({
  visible,
  onClose,
  onHide,
  hasField,
  icon,
  tone,
  title,
  message,
  children,
  buttons,
}: DialogProps) {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const keyboard = hasField ? height * KEYBOARD_SHARE : 0;
  const size = {
    width: Math.min(WIDEST, width - space.xl),
    maxHeight: height - keyboard - 2 * space.xxl,
    // The library avoids the keyboard only on iOS.
    marginBottom: Platform.OS === 'android' ? keyboard : 0,
  };
  return (
    <NativeDialog.Container
      visible={visible}
      aria-label={title}
      onBackdropPress={onClose}
      onRequestClose={onClose}
      // Container hands this on to its modal, though its types leave it out.
      {...{ onHide }}
      blurComponentIOS={<View />}
      headerStyle={styles.noHeader}
      contentStyle={{ ...styles.box, ...size }}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {icon && <IconBadge name={icon} tone={tone} size={48} />}
        <Text role="heading" preset="heading">
          {title}
        </Text>
        {message !== undefined && <Text color="secondary">{message}</Text>}
        {children}
        <Stack style={styles.buttons}>{buttons}</Stack>
      </ScrollView>
    </NativeDialog.Container>
  );
}

const useStyles = makeStyles(({ colors, shadows, dark }) => ({
  box: {
    minWidth: 0,
    margin: 0,
    padding: 0,
    borderWidth: 1,
    borderRadius: radius.xl,
    // The library's backdrop is too faint to set a dark box apart.
    borderColor: dark ? colors.outline : colors.border,
    backgroundColor: colors.background,
    boxShadow: shadows.raised,
  },
  noHeader: { margin: 0 },
  content: { gap: GUTTER, padding: 20 },
  buttons: { marginTop: space.xs },
}));

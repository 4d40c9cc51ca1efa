import {
  Ionicons,
  type IoniconsIconName,
} from '@react-native-vector-icons/ionicons/static';
import { StyleSheet, View } from 'react-native';
import { useTheme, type ColorName, type Tone } from '../../theme';

export type IconName = IoniconsIconName;

const POINTS_ALONG_TEXT =
  /^(chevron|arrow)-(back|forward|undo|redo)|^log-(in|out)/;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A colour from the theme that has no name, such as an avatar's. */
  ink?: string;
}

/** Decoration only: the control around it carries the label. */
export function Icon({ name, size = 20, color = 'secondary', ink }: IconProps) {
  const { colors, rtl } = useTheme();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={ink ?? colors[color]}
      style={rtl && POINTS_ALONG_TEXT.test(name) && styles.mirrored}
    />
  );
}

interface IconBadgeProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

/** An icon on a soft rounded square. */
export function IconBadge({
  name,
  tone = 'accent',
  size = 36,
}: IconBadgeProps) {
  const { ink, ground } = useTheme().tones[tone];
  const shape = {
    width: size,
    height: size,
    borderRadius: size * 0.3,
    backgroundColor: ground,
  };
  return (
    <View style={[styles.badge, shape]}>
      <Icon name={name} size={Math.round(size * 0.54)} ink={ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
  badge: { alignItems: 'center', justifyContent: 'center' },
});

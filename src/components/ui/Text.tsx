import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import { makeStyles, typePresets, type ColorName } from '../../theme';

export interface TextProps extends NativeTextProps {
  preset?: keyof typeof typePresets;
  color?: ColorName;
  align?: 'start' | 'center' | 'end';
}

/** All text. It aligns with the layout, whichever script it is in. */
export function Text({
  preset = 'body',
  color = 'text',
  align = 'start',
  style,
  ...props
}: TextProps) {
  const inks = useInks();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...props}
      style={[styles[preset], styles[align], inks[color], style]}
    />
  );
}

const styles = StyleSheet.create({
  ...typePresets,
  start: { textAlign: 'start', maxWidth: '100%' },
  center: { textAlign: 'center', maxWidth: '100%' },
  end: { textAlign: 'end', maxWidth: '100%' },
});

const useInks = makeStyles(({ colors }) =>
  Object.fromEntries(
    Object.entries(colors).map(([name, color]) => [name, { color }]),
  ),
);

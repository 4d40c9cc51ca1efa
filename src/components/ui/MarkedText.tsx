import { Fragment } from 'react';
import { Text as NativeText } from 'react-native';
import { ISOLATE_END, LEFT_TO_RIGHT_START } from '../../i18n/bidi';
import { fonts, useTheme, type Tone } from '../../theme';
import { Text, type TextProps } from './Text';

export interface MarkedTextProps extends Omit<TextProps, 'children'> {
  text: string;
  /** In order, and not overlapping. */
  ranges?: readonly { start: number; end: number }[];
  tone?: Tone;
  /** For numbers and addresses. */
  ltr?: boolean;
}

/** Text with its matching or differing parts highlighted. */
export function MarkedText({
  text,
  ranges = [],
  tone = 'accent',
  ltr,
  ...props
}: MarkedTextProps) {
  const { tones, rtl } = useTheme();
  const mark = {
    ...fonts.semibold,
    color: tones[tone].ink,
    backgroundColor: tones[tone].ground,
  };
  return (
    <Text {...props}>
      {ltr && rtl && LEFT_TO_RIGHT_START}
      {ranges.map(({ start, end }, index) => (
        <Fragment key={start}>
          {text.slice(ranges[index - 1]?.end ?? 0, start)}
          <NativeText style={mark} testID="mark">
            {text.slice(start, end)}
          </NativeText>
        </Fragment>
      ))}
      {text.slice(ranges.at(-1)?.end ?? 0)}
      {ltr && rtl && ISOLATE_END}
    </Text>
  );
}

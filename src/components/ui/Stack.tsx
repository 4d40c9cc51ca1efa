import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../../theme';

interface StackProps extends ViewProps {
  /** Side by side and centred, instead of one below the other. */
  row?: boolean;
  wrap?: boolean;
  /** Takes the room that is left. */
  fill?: boolean;
  gap?: number;
}

export function Stack({
  row,
  wrap,
  fill,
  gap = space.sm,
  style,
  ...props
}: StackProps) {
  return (
    <View
      {...props}
      style={[
        row && styles.row,
        wrap && styles.wrap,
        fill && styles.fill,
        { rowGap: gap, columnGap: gap },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1 },
});

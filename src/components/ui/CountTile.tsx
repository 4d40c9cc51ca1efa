import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useFormats } from '../../hooks/useLocale';
import { GUTTER, makeStyles, space, useTheme, type Tone } from '../../theme';
import { IconBadge, type IconName } from './Icon';
import { panelLook } from './Panel';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LARGEST_SCALE_FOR_TWO_COLUMNS = 1.4;

interface CountTileProps {
  icon: IconName;
  tone: Tone;
  label: string;
  /** Undefined while it is being counted. */
  count?: number;
  onPress?(): void;
}

export function CountTile({
  icon,
  tone,
  label,
  count,
  onPress,
}: CountTileProps) {
  const styles = useStyles();
  const { edges } = useTheme();
  const format = useFormats();
  const { fontScale } = useWindowDimensions();
  const style = [
    styles.tile,
    fontScale > LARGEST_SCALE_FOR_TWO_COLUMNS && styles.wide,
  ];
  const content = (
    <>
      <View style={[styles.edge, { backgroundColor: edges[tone] }]} />
      <Stack row style={styles.top}>
        <Text preset="title" color={count ? 'text' : 'muted'}>
          {count === undefined ? '–' : format.number(count)}
        </Text>
        <IconBadge name={icon} tone={tone} size={32} />
      </Stack>
      <Text preset="detail" color="secondary">
        {label}
      </Text>
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={style}>
      {content}
    </View>
  );
}

/** Lays count tiles out two abreast. */
export function TileGrid({ children }: { children: ReactNode }) {
  return <View style={useStyles().grid}>{children}</View>;
}

const useStyles = makeStyles(theme => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GUTTER },
  tile: {
    ...panelLook(theme),
    flexGrow: 1,
    flexBasis: '40%',
    gap: space.xs,
    padding: GUTTER,
    paddingTop: space.md,
    overflow: 'hidden',
  },
  wide: { flexBasis: '100%' },
  edge: { position: 'absolute', top: 0, start: 0, end: 0, height: space.xs },
  top: { justifyContent: 'space-between' },
}));

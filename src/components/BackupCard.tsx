import type { ReactNode } from 'react';
import { GUTTER, makeStyles, space, type Tone } from '../theme';
import {
  IconBadge,
  panelLook,
  Stack,
  Text,
  Touchable,
  type IconName,
} from './ui';

interface BackupCardProps {
  icon: IconName;
  tone: Tone;
  title: string;
  /** Opposite the title. */
  aside?: string;
  contents: string;
  /** Badges and progress. */
  children: ReactNode;
  onPress(): void;
}

/** A backup in a list, on the phone or in the cloud. */
export function BackupCard({
  icon,
  tone,
  title,
  aside,
  contents,
  children,
  onPress,
}: BackupCardProps) {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.card}>
      <IconBadge name={icon} tone={tone} />
      <Stack fill>
        <Stack gap={0}>
          <Stack row wrap gap={0} style={styles.title}>
            <Text preset="item">{title}</Text>
            {aside !== undefined && (
              <Text preset="detail" color="muted">
                {aside}
              </Text>
            )}
          </Stack>
          <Text preset="detail" color="muted">
            {contents}
          </Text>
        </Stack>
        {children}
      </Stack>
    </Touchable>
  );
}

const useStyles = makeStyles(theme => ({
  card: {
    ...panelLook(theme),
    flexDirection: 'row',
    gap: GUTTER,
    marginHorizontal: space.md,
    marginBottom: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: GUTTER,
  },
  title: { justifyContent: 'space-between', columnGap: space.sm },
}));

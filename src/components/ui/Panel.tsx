import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { GUTTER, makeStyles, radius, space, type Theme } from '../../theme';
import { Stack } from './Stack';
import { Text } from './Text';

/** The look of every card. */
export const panelLook = ({ colors, shadows }: Theme) => ({
  backgroundColor: colors.surface,
  borderColor: colors.border,
  borderWidth: 1,
  borderRadius: radius.lg,
  boxShadow: shadows.card,
});

/** A bordered card. The name `Card` belongs to a person's details. */
export function Panel({ style, ...props }: ViewProps) {
  const styles = useStyles();
  return <View {...props} style={[styles.panel, styles.padded, style]} />;
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

/** Rows in one card, with a line between them. */
export function RowGroup({ children, style, ...props }: ViewProps) {
  const styles = useStyles();
  return (
    <View {...props} style={[styles.panel, style]}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

interface SectionProps {
  title: string;
  /** A note or a small button opposite the title. */
  aside?: ReactNode;
  /** Small print below the content. */
  hint?: string | false;
  children?: ReactNode;
}

export function Section({ title, aside, hint, children }: SectionProps) {
  const styles = useStyles();
  return (
    <Stack>
      <Stack row wrap style={styles.sectionHead}>
        <Text
          role="heading"
          preset="label"
          color="muted"
          style={styles.sectionTitle}
        >
          {title}
        </Text>
        {aside}
      </Stack>
      {children}
      {hint && (
        <Text preset="detail" color="muted" style={styles.hint}>
          {hint}
        </Text>
      )}
    </Stack>
  );
}

const useStyles = makeStyles(theme => ({
  panel: panelLook(theme),
  padded: { padding: space.md, gap: GUTTER },
  divider: { height: 1, backgroundColor: theme.colors.border },
  sectionHead: {
    paddingHorizontal: space.xs,
    paddingTop: space.xs,
  },
  sectionTitle: { flexGrow: 1, flexBasis: '40%' },
  hint: { paddingHorizontal: space.xs },
}));

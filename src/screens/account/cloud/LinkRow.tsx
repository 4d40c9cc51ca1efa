import { StyleSheet } from 'react-native';
import { Button, Stack, type ButtonProps } from '../../../components/ui';
import { space } from '../../../theme';

/** Small text buttons, side by side where they fit. */
export function LinkRow({ links }: { links: ButtonProps[] }) {
  return (
    <Stack row wrap gap={0} style={styles.row}>
      {links.map(link => (
        <Button
          key={link.label}
          compact
          variant="plain"
          style={styles.link}
          {...link}
        />
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-evenly' },
  link: { paddingHorizontal: space.sm },
});

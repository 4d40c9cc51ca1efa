import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Stack, Text } from '../../../components/ui';
import { GUTTER, space } from '../../../theme';

interface HeroProps {
  picture: ReactNode;
  title: string;
  message: string;
}

export function Hero({ picture, title, message }: HeroProps) {
  return (
    <Stack gap={GUTTER} style={styles.hero}>
      {picture}
      <Stack gap={space.xs} style={styles.texts}>
        <Text role="heading" preset="title" align="center">
          {title}
        </Text>
        <Text color="muted" align="center">
          {message}
        </Text>
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', paddingHorizontal: space.sm },
  texts: { alignSelf: 'stretch' },
});

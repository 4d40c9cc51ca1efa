import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/ui';
import { formatDialled } from '../../domain/keypad/formatDialled';
import { useCore } from '../../hooks/useCore';
import { useFormats } from '../../hooks/useLocale';
import { useKeyHeight } from './Keypad';

/** The largest type in which so many characters fit the narrowest phone. */
function presetFor({ length }: string) {
  if (length <= 14) return 'display';
  return length <= 19 ? 'title' : 'strong';
}

export function NumberLine({ dialled }: { dialled: string }) {
  const format = useFormats();
  const number = formatDialled(dialled, useCore().services.device.region());
  return (
    <View style={[styles.line, { minHeight: useKeyHeight() }]}>
      <Text
        testID="dialled"
        aria-live="polite"
        preset={presetFor(number)}
        align="center"
        maxFontSizeMultiplier={1.2}
      >
        {number && format.ltr(number)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ line: { justifyContent: 'center' } });

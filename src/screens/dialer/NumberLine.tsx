import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Text } from '../../components/ui';
import { formatDialled } from '../../domain/keypad/formatDialled';
import { useCore } from '../../hooks/useCore';
import { useFormats } from '../../hooks/useLocale';
import { useKeyHeight } from './Keypad';

/** The largest type in which so many characters fit the narrowest phone. */
function presetFor({ length }: string) {
  if (length <= 14) return 'display';
  return length <= 19 ? 'title' : 'strong';
}

interface NumberLineProps {
  dialled: string;
  onPaste(): void;
}

/** The number so far. While there is none, it offers to paste one. */
export function NumberLine({ dialled, onPaste }: NumberLineProps) {
  const { t } = useTranslation();
  const format = useFormats();
  const number = formatDialled(dialled, useCore().services.device.region());
  return (
    <View style={[styles.line, { minHeight: useKeyHeight() }]}>
      {number === '' ? (
        <Button
          compact
          variant="plain"
          icon="clipboard-outline"
          label={t('dialer.paste')}
          onPress={onPaste}
        />
      ) : (
        <Text
          testID="dialled"
          aria-live="polite"
          preset={presetFor(number)}
          align="center"
          maxFontSizeMultiplier={1.2}
        >
          {format.ltr(number)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'center', justifyContent: 'center' },
});

import { Image, StyleSheet, Text, View } from 'react-native';
import { hashText } from '../domain/contact/fingerprint';
import { displayName, initials } from '../domain/contact/names';
import type { Card } from '../domain/contact/types';
import { usePhotoUri } from '../hooks/usePhotoUri';
import { fonts, radius, TOUCH, useTheme } from '../theme';
import { Icon } from './ui';

const LARGEST_THUMBNAIL = 72;

/** The colour that a name always has. */
export function useNameTint(name: string) {
  const { avatars } = useTheme();
  return avatars[parseInt(hashText(name).slice(0, 6), 36) % avatars.length];
}

function Picture({ card, size }: { card: Card; size: number }) {
  const uri = usePhotoUri(card, size > LARGEST_THUMBNAIL);
  return uri === undefined ? null : (
    <Image key={uri} source={{ uri }} alt="" style={StyleSheet.absoluteFill} />
  );
}

/** The photo, over initials that show until it has loaded. */
export function Avatar({ card, size = TOUCH }: { card: Card; size?: number }) {
  const { ink, ground } = useNameTint(displayName(card));
  const letters = initials(card);
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: ground },
      ]}
    >
      {letters === '' ? (
        <Icon name="person" size={size * 0.46} ink={ink} />
      ) : (
        <Text
          allowFontScaling={false}
          style={[styles.letters, { color: ink, fontSize: size * 0.37 }]}
        >
          {letters}
        </Text>
      )}
      {card.photo && <Picture card={card} size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
  letters: fonts.semibold,
});

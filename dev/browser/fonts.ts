import ionicons from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf';
import medium from '../../assets/fonts/Inter-Medium.ttf';
import regular from '../../assets/fonts/Inter-Regular.ttf';
import semibold from '../../assets/fonts/Inter-SemiBold.ttf';

// For the scripts that Inter lacks a phone takes its sans-serif, and a browser a serif.
const SYSTEM_FONTS = {
  'U+0590-05FF': ['Noto Sans Hebrew', 'Arial'],
  'U+0600-06FF': ['Noto Sans Arabic', 'Arial'],
  'U+3000-9FFF, U+AC00-D7AF, U+FF00-FFEF': [
    'Noto Sans CJK JP',
    'Microsoft YaHei',
  ],
};

function interFaces(family: string, url: string, weight: string) {
  const styles = weight === '600' ? [' Bold'] : [' Regular', ''];
  const fallbacks = Object.entries(SYSTEM_FONTS).map(
    ([unicodeRange, names]) => {
      const sources = names.flatMap(name =>
        styles.map(style => `local("${name}${style}")`),
      );
      return new FontFace(family, sources.join(), { weight, unicodeRange });
    },
  );
  return [new FontFace(family, `url(${url})`, { weight }), ...fallbacks];
}

/** Registers the fonts that the phone projects link as assets. */
export async function loadFonts() {
  const faces = [
    new FontFace('Ionicons', `url(${ionicons})`),
    ...interFaces('Inter-Regular', regular, '400'),
    ...interFaces('Inter-Medium', medium, '500'),
    ...interFaces('Inter-SemiBold', semibold, '600'),
  ];
  for (const face of faces) document.fonts.add(face);
  await Promise.allSettled(faces.map(face => face.load()));
}

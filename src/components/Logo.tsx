import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';
import { lightPalette } from '../theme/palettes';

const { colors, edges } = lightPalette;

/** The mark of assets/icon.svg, the same in both themes. */
export function Logo({ size = 72 }: { size?: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 120 120">
      <Defs>
        <LinearGradient id="logo" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={edges.accent} />
          <Stop offset="1" stopColor={colors.accent} />
        </LinearGradient>
      </Defs>
      <Rect width={120} height={120} rx={28} fill="url(#logo)" />
      <Circle cx={53} cy={40} r={13} fill={colors.inverse} />
      <Path
        d="M28 62L53 87L93 43"
        fill="none"
        stroke={colors.inverse}
        strokeWidth={15}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../../theme';

/** The avatar colours of the people on each phone. */
const PEOPLE = [6, 2, 5, 3];

const MARKS = {
  done: 'M114 54l8 8l15-16',
  upload: 'M125 65V42M115 51l10-10l10 10',
};

function Phone({ transform }: { transform: string }) {
  const { avatars, colors } = useTheme();
  return (
    <G transform={transform}>
      <Rect
        width={46}
        height={78}
        rx={10}
        fill={colors.background}
        stroke={colors.outline}
        strokeWidth={1.5}
      />
      {PEOPLE.map((tint, row) => (
        <G key={tint} transform={`translate(0 ${16 + row * 15.5})`}>
          <Circle cx={12} r={5} fill={avatars[tint].ink} opacity={0.7} />
          <Rect
            x={21}
            y={-2}
            width={row % 2 ? 13 : 18}
            height={4}
            rx={2}
            fill={colors.border}
          />
        </G>
      ))}
    </G>
  );
}

/** The same people on two phones, with the cloud between them. */
export function CloudPicture({ mark = 'done' }: { mark?: keyof typeof MARKS }) {
  const { colors, edges, tones } = useTheme();
  return (
    <Svg aria-hidden width={250} height={108} viewBox="0 0 250 108">
      <Circle cx={125} cy={54} r={52} fill={tones.accent.ground} />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path
          d="M60 62Q70 54 82 55M190 62Q180 54 168 55"
          stroke={edges.accent}
          strokeWidth={2.5}
          strokeDasharray="0.1 6"
        />
        <Path
          d="M106 76a16 16 0 0 1-2-31.9a22 22 0 0 1 42.5-2.9a17.5 17.5 0 0 1-2.5 34.8z"
          fill={colors.accent}
        />
        <Path d={MARKS[mark]} stroke={colors.inverse} strokeWidth={5} />
      </G>
      <Phone transform="translate(3 28) rotate(-7)" />
      <Phone transform="translate(201.5 22.5) rotate(7)" />
    </Svg>
  );
}

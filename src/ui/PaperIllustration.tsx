import { View } from 'react-native';
import Svg, { Circle, G, Rect } from 'react-native-svg';

import { illustrationColors, lightColors } from './tokens';

const VIEW_BOX = { width: 300, height: 240 };
const ROW_HEIGHT = 44;
const ROWS = [
  { headingWidth: 95, textWidth: 57 },
  { headingWidth: 73, textWidth: 48 },
  { headingWidth: 101, textWidth: 61 },
  { headingWidth: 64, textWidth: 39 },
];

/** A stack of pages with a timeline on the top one. */
export function PaperIllustration({ width = 230 }: { width?: number }) {
  const { page, backPage, heading, text, connector, markers } = illustrationColors;

  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={(width * VIEW_BOX.height) / VIEW_BOX.width}
        viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}
      >
        <G fill={backPage}>
          <Rect
            x={20}
            y={16}
            width={160}
            height={204}
            rx={20}
            opacity={0.35}
            transform="rotate(-9 100 118)"
          />
          <Rect
            x={126}
            y={14}
            width={160}
            height={204}
            rx={20}
            opacity={0.6}
            transform="rotate(7 206 116)"
          />
        </G>
        <Rect
          x={57}
          y={9}
          width={198}
          height={226}
          rx={23}
          fill={lightColors.shadow}
          opacity={0.35}
        />
        <Rect x={59} y={4} width={194} height={225} rx={20} fill={page} />
        {ROWS.map(({ headingWidth, textWidth }, index) => (
          <G key={index} transform={`translate(89 ${52 + index * ROW_HEIGHT})`}>
            {index > 0 && <Rect x={-1} y={-33} width={2} height={22} fill={connector} />}
            <Circle r={8} fill={markers[index]} />
            <Rect x={21} y={-10} width={headingWidth} height={8} rx={4} fill={heading} />
            <Rect x={21} y={4} width={textWidth} height={6} rx={3} fill={text} />
          </G>
        ))}
      </Svg>
    </View>
  );
}

import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { colors } from '../../theme/tokens.js';

const ROWS = [38, 52, 66, 80];

/** A spreadsheet turning into a ticked list. */
export function SheetPicture() {
  return (
    <Svg aria-hidden width={232} height={112} viewBox="0 0 232 112">
      <Rect
        x={16}
        y={4}
        width={84}
        height={88}
        rx={8}
        fill={colors.accentPale}
      />
      <Rect x={6} y={14} width={84} height={88} rx={8} fill={colors.field} />
      <Path
        d="M6 30v-8a8 8 0 0 1 8-8h68a8 8 0 0 1 8 8v8z"
        fill={colors.slate}
      />
      {ROWS.map(y => (
        <G key={y} fill={colors.outline}>
          <Rect x={13} y={y} width={28} height={9} rx={2} />
          <Rect x={45} y={y} width={20} height={9} rx={2} />
          <Rect
            x={69}
            y={y}
            width={14}
            height={9}
            rx={2}
            fill={colors.accentSoft}
          />
        </G>
      ))}
      <Path
        d="M110 56h26m-9-9 9 9-9 9"
        stroke={colors.accent}
        strokeWidth={4}
        strokeLinecap="round"
        strokeLinejoin="round"
        fill="none"
      />
      <Rect x={148} y={12} width={76} height={90} rx={9} fill={colors.brand} />
      <Rect x={155} y={21} width={62} height={74} rx={4} fill={colors.card} />
      <Rect x={171} y={5} width={30} height={15} rx={5} fill={colors.accent} />
      {[39, 58, 77].map(y => (
        <G key={y}>
          <Circle cx={168} cy={y} r={6.5} fill={colors.accent} />
          <Path
            d={`M165 ${y}l2.2 2.4 3.8-4.6`}
            stroke={colors.card}
            strokeWidth={1.8}
            strokeLinecap="round"
            strokeLinejoin="round"
            fill="none"
          />
          <Rect
            x={180}
            y={y - 2.5}
            width={29}
            height={5}
            rx={2.5}
            fill={colors.outline}
          />
        </G>
      ))}
    </Svg>
  );
}

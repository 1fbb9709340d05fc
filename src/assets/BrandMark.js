import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { colors } from '../theme/tokens.js';

/** A 달구지, the two-wheeled cart, with two boxes on it. Drawn for a navy ground. */
export function BrandMark({ size = 34 }) {
  return (
    <Svg width={size} height={size * 0.75} viewBox="0 0 56 42" aria-hidden>
      <Rect x="8" y="1" width="16" height="15" rx="2.5" fill={colors.accent} />
      <Rect
        x="26"
        y="6"
        width="13"
        height="10"
        rx="2.5"
        fill={colors.accentSoft}
      />
      <Path
        d="M2 20h40l12-7"
        fill="none"
        stroke={colors.onBrand}
        strokeWidth="3.5"
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle
        cx="22"
        cy="29.5"
        r="10"
        fill={colors.brand}
        stroke={colors.onBrand}
        strokeWidth="3.5"
      />
      <Circle cx="22" cy="29.5" r="2.8" fill={colors.onBrand} />
    </Svg>
  );
}

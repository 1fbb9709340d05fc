// The pictures on Home's tiles, each drawn on a 56 × 48 grid.
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { colors } from '../theme/tokens.js';

const pen = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' };

function Picture({ width = 56, children }) {
  return (
    <Svg
      width={width}
      height={(width * 48) / 56}
      viewBox="0 0 56 48"
      aria-hidden
    >
      {children}
    </Svg>
  );
}

export function ClipboardPicture({ width }) {
  return (
    <Picture width={width}>
      <Rect x="14" y="6" width="32" height="41" rx="4.5" fill={colors.brand} />
      <Rect
        x="17.5"
        y="10"
        width="25"
        height="33.5"
        rx="2"
        fill={colors.card}
      />
      <Rect x="23" y="2" width="14" height="9" rx="3" fill={colors.accent} />
      <Path
        d="M21 19l2 2 4-4.5M21 27.5l2 2 4-4.5"
        stroke={colors.accent}
        strokeWidth="2"
        {...pen}
      />
      <Path
        d="M31 19.5h8M31 28h8M21.5 37H39"
        stroke={colors.outline}
        strokeWidth="2.4"
        {...pen}
      />
    </Picture>
  );
}

export function TruckPicture({ width }) {
  return (
    <Picture width={width}>
      <Rect
        x="1"
        y="10"
        width="34"
        height="27"
        rx="3.5"
        fill={colors.accentSoft}
      />
      <Rect x="13.5" y="10" width="9" height="9" fill={colors.accentPale} />
      <Path d="M37 19h9.5l8.5 9.5V37H37z" fill={colors.brand} />
      <Path d="M40 22h5.2l5.3 6H40z" fill={colors.card} />
      {[13, 44].map(x => (
        <G key={x}>
          <Circle cx={x} cy="39" r="5.8" fill={colors.brand} />
          <Circle cx={x} cy="39" r="2.2" fill={colors.card} />
        </G>
      ))}
    </Picture>
  );
}

export function ReceiptPicture({ width }) {
  return (
    <Picture width={width}>
      <Path
        d="M14 5h28v40l-4.7-3.5-4.6 3.5-4.7-3.5-4.7 3.5-4.6-3.5L14 45z"
        fill={colors.brand}
      />
      <Path
        d="M21 15h14M21 22h14M21 29h7"
        stroke={colors.card}
        strokeWidth="2.4"
        {...pen}
      />
      <Circle cx="43.5" cy="35" r="10.5" fill={colors.accent} />
      <Path
        d="M43.5 30v10M38.5 35h10"
        stroke={colors.card}
        strokeWidth="2.6"
        {...pen}
      />
    </Picture>
  );
}

/** The pale hill that a tile's picture stands on. It stretches to any width. */
export function Hill({ height = 28 }) {
  return (
    <Svg
      width="100%"
      height={height}
      viewBox="0 0 100 28"
      preserveAspectRatio="none"
      aria-hidden
    >
      <Path d="M0 7Q22-4 50 5t50-3v26H0z" fill={colors.field} />
    </Svg>
  );
}

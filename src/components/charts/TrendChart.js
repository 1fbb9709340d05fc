import { Circle, Polygon, Polyline } from 'react-native-svg';
import { colors } from '../../theme/tokens.js';
import { ChartFrame } from './ChartFrame.js';

export function TrendChart({ points, ...frame }) {
  function draw({ x, y, chosen }) {
    const line = points
      .map(({ value }, index) => `${x(index)},${y(value)}`)
      .join(' ');
    const area = `${x(0)},${y(0)} ${line} ${x(points.length - 1)},${y(0)}`;
    return (
      <>
        <Polygon points={area} fill={colors.accentPale} opacity={0.6} />
        <Polyline
          points={line}
          fill="none"
          stroke={colors.accent}
          strokeWidth={2.5}
          strokeLinejoin="round"
          strokeLinecap="round"
        />
        <Circle
          cx={x(chosen)}
          cy={y(points[chosen].value)}
          r={4}
          fill={colors.card}
          stroke={colors.brand}
          strokeWidth={2.5}
        />
      </>
    );
  }
  return <ChartFrame points={points} draw={draw} {...frame} />;
}

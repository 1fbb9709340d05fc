import { Rect } from 'react-native-svg';
import { colors } from '../../theme/tokens.js';
import { ChartFrame } from './ChartFrame.js';

const WIDEST_BAR = 28;

export function BarChart({ bars, ...frame }) {
  function draw({ x, y, step, chosen }) {
    const width = Math.min(step * 0.68, WIDEST_BAR);
    return bars.map(({ value }, index) => (
      <Rect
        key={index}
        x={x(index) - width / 2}
        y={Math.min(y(value), y(0))}
        width={width}
        height={Math.abs(y(value) - y(0))}
        rx={Math.min(3, width / 2)}
        fill={index === chosen ? colors.accent : colors.slate}
      />
    ));
  }
  return <ChartFrame points={bars} draw={draw} {...frame} />;
}

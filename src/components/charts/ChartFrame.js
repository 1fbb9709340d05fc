import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { colors } from '../../theme/tokens.js';
import { Touchable } from '../buttons/Touchable.js';
import { Row } from '../layout/Row.js';
import { Stack } from '../layout/Stack.js';
import { AppText } from '../text/AppText.js';

const MARGIN = 6;

/** Where the nth point and any value lie. Zero is always in view. */
function scalesOf(points, width, height) {
  const values = points.map(point => point.value);
  const low = Math.min(0, ...values);
  const high = Math.max(low + 1, 0, ...values);
  const step = width / points.length;
  return {
    step,
    x: index => step * (index + 0.5),
    y: value =>
      MARGIN + ((high - value) / (high - low)) * (height - 2 * MARGIN),
  };
}

/**
 * What bar and trend charts share: the figure of the point that was tapped (the
 * last at first), the zero line, and the first and last labels. `draw` gets the
 * scales and that point's index, and returns the SVG marks.
 */
export function ChartFrame({
  points,
  formatValue = String,
  label,
  height = 110,
  draw,
}) {
  const [width, setWidth] = useState(0);
  const [tapped, setTapped] = useState(Infinity);
  if (points.length === 0) {
    return null;
  }
  const chosen = Math.min(tapped, points.length - 1);
  const scales = scalesOf(points, width, height);

  return (
    <Stack gap="xxs" role="group" aria-label={label}>
      <Row spread>
        <AppText variant="secondary">{points[chosen].label}</AppText>
        <AppText variant="strong">{formatValue(points[chosen].value)}</AppText>
      </Row>
      <View
        style={{ height }}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
      >
        <Svg width="100%" height={height} aria-hidden>
          <Line
            x1={0}
            x2={width}
            y1={scales.y(0)}
            y2={scales.y(0)}
            stroke={colors.outline}
          />
          {draw({ ...scales, chosen })}
        </Svg>
        <Row gap="none" align="stretch" style={StyleSheet.absoluteFill}>
          {points.map((point, index) => (
            <Touchable
              key={index}
              label={`${point.label} ${formatValue(point.value)}`}
              onPress={() => setTapped(index)}
              style={styles.column}
            />
          ))}
        </Row>
      </View>
      <Row spread aria-hidden>
        <AppText variant="caption">{points[0].label}</AppText>
        <AppText variant="caption">{points.at(-1).label}</AppText>
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
});

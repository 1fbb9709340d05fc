import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { colors, space } from '../../theme/tokens.js';
import { IconButton } from '../buttons/IconButton.js';
import { Row } from '../layout/Row.js';
import { Stack } from '../layout/Stack.js';
import { AppText } from '../text/AppText.js';

const MARGIN = 6;
const WIDEST_BAR = 28;

/** Where the nth bar and any value lie. Zero is always in view. */
function scalesOf(bars, width, height) {
  const values = bars.map(bar => bar.value);
  const low = Math.min(0, ...values);
  const high = Math.max(low + 1, 0, ...values);
  const step = width / bars.length;
  const barWidth = Math.min(step * 0.68, WIDEST_BAR);
  return {
    barWidth,
    indexAt: left => Math.max(0, Math.floor(left / step)),
    x: index => step * (index + 0.5) - barWidth / 2,
    y: value =>
      MARGIN + ((high - value) / (high - low)) * (height - 2 * MARGIN),
  };
}

/** The chosen bar's figure. A bar can be thinner than a finger, so arrows step between them. */
function Readout({ bars, chosen, onChoose, formatValue }) {
  const { t } = useTranslation();
  return (
    <Row gap="none" style={styles.readout}>
      <IconButton
        icon={ChevronLeft}
        label={t('common.previous')}
        disabled={chosen === 0}
        onPress={() => onChoose(chosen - 1)}
      />
      <Row grow wrap justify="center" accessible aria-live="polite">
        <AppText variant="secondary">{bars[chosen].label}</AppText>
        <AppText variant="strong">{formatValue(bars[chosen].value)}</AppText>
      </Row>
      <IconButton
        icon={ChevronRight}
        label={t('common.next')}
        disabled={chosen === bars.length - 1}
        onPress={() => onChoose(chosen + 1)}
      />
    </Row>
  );
}

/** Bars under the figure of the one that was touched, which at first is the last. */
export function BarChart({ bars, formatValue = String, label, height = 110 }) {
  const [width, setWidth] = useState(0);
  const [tapped, setTapped] = useState(Infinity);
  if (bars.length === 0) {
    return null;
  }
  const chosen = Math.min(tapped, bars.length - 1);
  const { x, y, barWidth, indexAt } = scalesOf(bars, width, height);
  const follow = ({ nativeEvent }) => setTapped(indexAt(nativeEvent.locationX));

  return (
    <Stack gap="xxs" role="group" aria-label={label}>
      <Readout
        bars={bars}
        chosen={chosen}
        onChoose={setTapped}
        formatValue={formatValue}
      />
      <View
        style={[styles.plot, { height }]}
        onStartShouldSetResponder={() => true}
        onResponderStart={follow}
        onResponderMove={follow}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
      >
        <Svg width="100%" height={height} aria-hidden>
          <Line x1={0} x2={width} y1={y(0)} y2={y(0)} stroke={colors.outline} />
          {bars.map(({ value }, index) => (
            <Rect
              key={index}
              x={x(index)}
              y={Math.min(y(value), y(0))}
              width={barWidth}
              height={Math.abs(y(value) - y(0))}
              rx={Math.min(3, barWidth / 2)}
              fill={index === chosen ? colors.accent : colors.slate}
            />
          ))}
        </Svg>
      </View>
      <Row spread aria-hidden>
        <AppText variant="caption">{bars[0].label}</AppText>
        <AppText variant="caption">{bars.at(-1).label}</AppText>
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  readout: { marginHorizontal: -space.sm, marginTop: -space.sm },
  // The plot takes every touch itself, so that its place is measured from the plot's edge.
  plot: { pointerEvents: 'box-only' },
});

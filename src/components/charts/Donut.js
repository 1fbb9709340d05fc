import { sumOf } from '@dalguji/core/amounts.js';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { colors, tones } from '../../theme/tokens.js';
import { AppText } from '../text/AppText.js';

const SIZE = 112;
const THICKNESS = 15;
const GAP = 1.5;
const CENTRE = SIZE / 2;
const RADIUS = (SIZE - THICKNESS) / 2;
const AROUND = 2 * Math.PI * RADIUS;

const ring = {
  cx: CENTRE,
  cy: CENTRE,
  r: RADIUS,
  fill: 'none',
  strokeWidth: THICKNESS,
};

/** Each segment as the angle it starts at, clockwise from the top, and its length. */
function arcsOf(segments) {
  const parts = segments.filter(segment => segment.value > 0);
  const total = sumOf(parts, 'value');
  const gap = parts.length > 1 ? GAP : 0;
  return parts.map((part, index) => ({
    ...part,
    angle: (360 * sumOf(parts.slice(0, index), 'value')) / total - 90,
    length: Math.max((AROUND * part.value) / total - gap, GAP),
  }));
}

export function Donut({ segments, title, caption }) {
  return (
    <View style={styles.donut}>
      <Svg width={SIZE} height={SIZE} aria-hidden>
        <Circle {...ring} stroke={colors.field} />
        {arcsOf(segments).map(({ label, tone, angle, length }) => (
          <Circle
            key={label}
            {...ring}
            stroke={tones[tone].fill}
            strokeDasharray={`${length} ${AROUND}`}
            transform={`rotate(${angle} ${CENTRE} ${CENTRE})`}
          />
        ))}
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.hole]}>
        <AppText
          variant={String(title).length > 5 ? 'strong' : 'title'}
          allowFontScaling={false}
        >
          {title}
        </AppText>
        <AppText variant="caption" allowFontScaling={false}>
          {caption}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  donut: { width: SIZE, height: SIZE },
  hole: { alignItems: 'center', justifyContent: 'center' },
});

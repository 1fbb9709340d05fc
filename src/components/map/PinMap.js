import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';
import { colors } from '../../theme/tokens.js';
import { MapPage } from './MapPage.js';

const PIN = 'M22 54C15 44 4 35 4 21a18 18 0 0 1 36 0c0 14-11 23-18 33z';

/** A map that moves under a pin, whose tip stays on its centre. */
export function PinMap({ view, onMove }) {
  return (
    <View style={styles.map}>
      <MapPage view={view} onMove={onMove} />
      <View style={[StyleSheet.absoluteFill, styles.overlay]}>
        <Svg width={44} height={108}>
          <Ellipse cx={22} cy={54} rx={8} ry={3.5} fill={colors.backdrop} />
          <Path
            d={PIN}
            fill={colors.accent}
            stroke={colors.card}
            strokeWidth={2.5}
            strokeLinejoin="round"
          />
          <Circle cx={22} cy={21} r={6.5} fill={colors.card} />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
  overlay: {
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});

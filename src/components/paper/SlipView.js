import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { usePrinterOptions } from '../../hooks/usePrinterOptions.js';
import {
  colors,
  MAX_TEXT_SCALE,
  shadows,
  space,
  typeScale,
} from '../../theme/tokens.js';
import { SlipBlocks } from './SlipBlocks.js';

const DIGIT_EMS = 0.61;

/** A slip as it will come out of the printer, as wide as the chosen paper. */
export function SlipView({ slip }) {
  const [{ columns }] = usePrinterOptions();
  const { fontScale } = useWindowDimensions();
  if (!slip) {
    return null;
  }
  const size = typeScale.secondary.size * Math.min(fontScale, MAX_TEXT_SCALE);
  const column = size * DIGIT_EMS;
  return (
    <View style={[styles.paper, { maxWidth: columns * column + space.lg * 2 }]}>
      <SlipBlocks
        blocks={slip}
        metrics={{ textSize: size, figureSize: size, column, gap: column }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    alignSelf: 'center',
    width: '100%',
    padding: space.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
});

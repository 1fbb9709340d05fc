import { memo } from 'react';
import { View } from 'react-native';
import { colors, sizes, tones } from '../../theme/tokens.js';

/** A lucide icon in the theme's colours. It is decoration: label what holds it. */
export const Icon = memo(
  ({ icon: Glyph, tone, onBrand, size = sizes.icon }) => {
    const toneColor = tone ? tones[tone].fill : colors.slate;
    return (
      <View aria-hidden>
        <Glyph size={size} color={onBrand ? colors.onBrand : toneColor} />
      </View>
    );
  },
);

import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '../../theme/tokens.js';
import { AppText } from '../text/AppText.js';
import { IconBadge } from '../text/IconBadge.js';
import { Touchable } from './Touchable.js';

// Narrower than this, as on a small phone with large text, four labels would break mid-word.
const WIDTH_FOR_FOUR = 315;

/** Icons with a word under each, four to a row. A tile is {label, icon, onPress}. */
export function TileGrid({ tiles }) {
  const { width, fontScale } = useWindowDimensions();
  const fitting = width / fontScale < WIDTH_FOR_FOUR ? 3 : 4;
  const share = {
    width: `${Math.floor(100 / Math.min(fitting, tiles.length))}%`,
  };
  return (
    <View style={styles.grid}>
      {tiles.map(({ label, icon, onPress }) => (
        <Touchable
          key={label}
          label={label}
          onPress={onPress}
          style={[styles.tile, share]}
        >
          <IconBadge icon={icon} />
          <AppText variant="tile" align="center">
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: space.md,
    marginHorizontal: -space.sm,
  },
  tile: { alignItems: 'center', gap: space.xs },
});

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
  const isTight = width / fontScale < WIDTH_FOR_FOUR;
  return (
    <View style={styles.grid}>
      {tiles.map(({ label, icon, onPress }) => (
        <Touchable
          key={label}
          label={label}
          onPress={onPress}
          style={[styles.tile, isTight && styles.third]}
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
  tile: { width: '25%', alignItems: 'center', gap: space.xs },
  third: { width: '33.3%' },
});

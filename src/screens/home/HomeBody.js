import { StyleSheet, View } from 'react-native';
import { Stack } from '../../components/index.js';
import { colors, radius, space } from '../../theme/tokens.js';

// iOS lets the page be pulled away from the header; the navy goes on above to fill the gap.
const OVERSCROLL = 600;

/** Home's cards, the first of which lies over the edge of the navy header. */
export function HomeBody({ children }) {
  return (
    <View>
      <View style={styles.edge} />
      <Stack style={styles.cards}>{children}</Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  edge: {
    position: 'absolute',
    width: '100%',
    top: -OVERSCROLL,
    height: OVERSCROLL + 44,
    borderBottomLeftRadius: radius.tile,
    borderBottomRightRadius: radius.tile,
    backgroundColor: colors.brand,
  },
  cards: { paddingHorizontal: space.lg },
});

import { StyleSheet, View } from 'react-native';
import { Stack } from '../../components/index.js';
import { colors, radius, space } from '../../theme/tokens.js';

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
    height: 44,
    borderBottomLeftRadius: radius.tile,
    borderBottomRightRadius: radius.tile,
    backgroundColor: colors.brand,
  },
  cards: { paddingHorizontal: space.lg },
});

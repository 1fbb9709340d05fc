import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../theme/tokens.js';
import { ListsMap } from './ListsMap.js';

/** A framed map that fills what is left of a screen. */
export function MapCard(props) {
  return <ListsMap style={styles.card} {...props} />;
}

const styles = StyleSheet.create({
  card: {
    marginBottom: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
});

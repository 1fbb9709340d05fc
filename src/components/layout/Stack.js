import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/tokens.js';

export function Stack({ gap = 'md', align, grow, style, ...viewProps }) {
  const layout = { gap: space[gap], alignItems: align };
  return <View style={[layout, grow && styles.grow, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
});

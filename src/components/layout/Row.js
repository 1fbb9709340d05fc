import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/tokens.js';

export function Row({
  gap = 'sm',
  align = 'center',
  justify,
  spread,
  wrap,
  grow,
  style,
  ...viewProps
}) {
  const layout = {
    columnGap: space[gap],
    rowGap: Math.min(space[gap], space.xs),
    alignItems: align,
    justifyContent: spread ? 'space-between' : justify,
  };
  return (
    <View
      style={[
        styles.row,
        layout,
        wrap && styles.wrap,
        grow && styles.grow,
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1 },
});

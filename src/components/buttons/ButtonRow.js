import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/tokens.js';

/** Buttons that share the width, and stack when their words do not fit. */
export function ButtonRow({ children }) {
  const buttons = Children.toArray(children);
  const minWidth = `${Math.floor(70 / buttons.length)}%`;
  return (
    <View style={styles.row}>
      {buttons.map(button => (
        <View key={button.key} style={[styles.cell, { minWidth }]}>
          {button}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  cell: { flexGrow: 1, maxWidth: '100%' },
});

import { StyleSheet, View } from 'react-native';
import { BrandMark } from '../../assets/BrandMark.js';
import { colors } from '../../theme/tokens.js';

/** Carries the launch screen on for the moment that the database takes to open. */
export function Splash() {
  return (
    <View style={styles.splash}>
      <BrandMark size={120} />
    </View>
  );
}

const styles = StyleSheet.create({
  splash: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.brand,
  },
});

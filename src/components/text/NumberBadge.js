import { StyleSheet, View } from 'react-native';
import { radius, space, tones } from '../../theme/tokens.js';
import { AppText } from './AppText.js';

export function NumberBadge({ number, tone = 'brand' }) {
  return (
    <View style={[styles.badge, { backgroundColor: tones[tone].ink }]}>
      <AppText variant="label" onBrand>
        {number}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 28,
    minHeight: 28,
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

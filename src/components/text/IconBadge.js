import { StyleSheet, View } from 'react-native';
import { radius, sizes, tones } from '../../theme/tokens.js';
import { Icon } from './Icon.js';

export function IconBadge({ icon, tone = 'accent', size = sizes.touch }) {
  const look = { width: size, height: size, backgroundColor: tones[tone].tint };
  return (
    <View style={[styles.badge, look]}>
      <Icon icon={icon} tone={tone} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
  },
});

import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/index.js';
import { radius, tones } from '../../theme/tokens.js';

export const ROLE_TONES = { owner: 'accent', office: 'active', driver: 'done' };

/** A person's initial, in the colour of their role. */
export function Avatar({
  person: { displayName, role, active = true },
  size = 40,
}) {
  const tone = active ? ROLE_TONES[role] : 'neutral';
  const [initial] = displayName;
  const look = { width: size, height: size, backgroundColor: tones[tone].tint };
  return (
    <View aria-hidden style={[styles.avatar, look]}>
      <AppText variant="heading" tone={tone} allowFontScaling={false}>
        {initial}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});

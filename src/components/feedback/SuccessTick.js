import Check from 'lucide-react-native/icons/check';
import { Animated, StyleSheet, View } from 'react-native';
import { useEntrance } from '../../hooks/useEntrance.js';
import { radius, tones } from '../../theme/tokens.js';
import { Row } from '../layout/Row.js';
import { Stack } from '../layout/Stack.js';
import { AppText } from '../text/AppText.js';
import { Icon } from '../text/Icon.js';

/** The green tick that says a job is done. */
export function SuccessTick({ title, message }) {
  const scale = useEntrance({ from: 0.4, to: 1 });
  return (
    <Row gap="md" justify="center" aria-live="polite">
      <Animated.View style={[styles.tick, { transform: [{ scale }] }]}>
        <View style={[StyleSheet.absoluteFill, styles.halo]} />
        <View style={styles.disc}>
          <Icon icon={Check} onBrand size={26} />
        </View>
      </Animated.View>
      <Stack gap="none" style={styles.words}>
        <AppText variant="title">{title}</AppText>
        {message ? <AppText variant="secondary">{message}</AppText> : null}
      </Stack>
    </Row>
  );
}

const round = { borderRadius: radius.pill, backgroundColor: tones.done.fill };

const styles = StyleSheet.create({
  tick: { padding: 6 },
  halo: { ...round, opacity: 0.18 },
  disc: { ...round, padding: 8 },
  words: { flexShrink: 1 },
});

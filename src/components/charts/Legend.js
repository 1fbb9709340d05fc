import { StyleSheet, View } from 'react-native';
import { radius, sizes, space, tones } from '../../theme/tokens.js';
import { Touchable } from '../buttons/Touchable.js';
import { Row } from '../layout/Row.js';
import { Stack } from '../layout/Stack.js';
import { AppText } from '../text/AppText.js';

function Dot({ tone }) {
  return <View style={[styles.dot, { backgroundColor: tones[tone].fill }]} />;
}

function Line({ label, value, text = value, tone }) {
  return (
    <Row>
      <Dot tone={tone} />
      <AppText grow>{label}</AppText>
      <AppText variant="strong">{text}</AppText>
    </Row>
  );
}

function Column({ label, value, text = value, tone }) {
  return (
    <View>
      <Row gap="xs">
        <Dot tone={tone} />
        <AppText variant="caption">{label}</AppText>
      </Row>
      <AppText variant="strong">{text}</AppText>
    </View>
  );
}

/** A chart's key, one under another or, with `columns`, side by side. */
export function Legend({ segments, columns }) {
  const Entry = columns ? Column : Line;
  const entries = segments.map(segment =>
    segment.onPress ? (
      <Touchable
        key={segment.label}
        onPress={segment.onPress}
        style={styles.target}
      >
        <Entry {...segment} />
      </Touchable>
    ) : (
      <Entry key={segment.label} {...segment} />
    ),
  );
  return columns ? (
    <Row spread wrap>
      {entries}
    </Row>
  ) : (
    <Stack gap="xs" style={styles.lines}>
      {entries}
    </Stack>
  );
}

const styles = StyleSheet.create({
  dot: {
    width: space.sm + space.xxs,
    aspectRatio: 1,
    borderRadius: radius.pill,
  },
  lines: { flexGrow: 1, flexShrink: 1 },
  target: { minHeight: sizes.touch, justifyContent: 'center' },
});

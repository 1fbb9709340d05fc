import { ScrollView, StyleSheet, View } from 'react-native';
import {
  AppText,
  Card,
  Row,
  StatusChip,
  Touchable,
} from '../../components/index.js';
import { routeColor } from '../../components/map/routeColor.js';
import { radius, sizes, space } from '../../theme/tokens.js';
import { MapCard } from './MapCard.js';
import { routeChip, routeSummary } from './stopWords.js';

/** Every list of a plan on one map, under a key that opens each of them. */
export function PlanOverview({ drafts, nameOf, onOpen, onStopPress }) {
  return (
    <>
      <Card style={styles.key}>
        <ScrollView style={styles.entries}>
          {drafts.map(({ driverId, stops, route }, index) => (
            <Touchable
              key={driverId}
              onPress={() => onOpen(driverId)}
              style={styles.entry}
            >
              <Row wrap>
                <View
                  style={[
                    styles.swatch,
                    { backgroundColor: routeColor(index) },
                  ]}
                />
                <AppText variant="strong">{nameOf(driverId)}</AppText>
                <AppText variant="secondary">
                  {routeSummary(stops.length, route)}
                </AppText>
                {route?.approximate && <StatusChip {...routeChip(route)} />}
              </Row>
            </Touchable>
          ))}
        </ScrollView>
      </Card>
      <MapCard lists={drafts} onStopPress={onStopPress} />
    </>
  );
}

const styles = StyleSheet.create({
  key: { maxHeight: '30%', paddingVertical: 0 },
  // Half an entry shows that there are more.
  entries: { maxHeight: 3.5 * sizes.touch },
  entry: { minHeight: sizes.touch, justifyContent: 'center' },
  swatch: { width: space.md, height: space.md, borderRadius: radius.pill },
});

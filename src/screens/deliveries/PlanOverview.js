import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText, Card, Row, StatusChip } from '../../components/index.js';
import { routeColor } from '../../components/map/routeColor.js';
import { radius, space } from '../../theme/tokens.js';
import { MapCard } from './MapCard.js';
import { drivingTime, routeChip } from './stopWords.js';

function KeyCard({ name, color, route, onPress }) {
  return (
    <Card gap="none" onPress={onPress} style={styles.card}>
      <Row>
        <View style={[styles.swatch, { backgroundColor: color }]} />
        <AppText variant="strong">{name}</AppText>
        {route?.approximate && <StatusChip {...routeChip(route)} />}
      </Row>
      <AppText variant="secondary">{drivingTime(route) ?? '–'}</AppText>
    </Card>
  );
}

/** Every list of a plan on one map, under a key that opens each of them. */
export function PlanOverview({ drafts, nameOf, onOpen, onStopPress }) {
  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.key}
        contentContainerStyle={styles.cards}
      >
        {drafts.map((draft, index) => (
          <KeyCard
            key={draft.driverId}
            name={nameOf(draft.driverId)}
            color={routeColor(index)}
            route={draft.route}
            onPress={() => onOpen(draft.driverId)}
          />
        ))}
      </ScrollView>
      <MapCard lists={drafts} onStopPress={onStopPress} />
    </>
  );
}

const styles = StyleSheet.create({
  key: { flexGrow: 0, marginHorizontal: -space.lg },
  cards: { flexGrow: 1, gap: space.sm, paddingHorizontal: space.lg },
  card: { flexGrow: 1, padding: space.sm },
  swatch: { width: space.md, height: space.md, borderRadius: radius.pill },
});

import { useNavigation } from '@react-navigation/native';
import List from 'lucide-react-native/icons/list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Icon, Row, Stack } from '../../components/index.js';
import { takenOffClients } from '../../db/queries/round.js';
import { useQuery } from '../../hooks/useQuery.js';
import { space } from '../../theme/tokens.js';
import { ListProgress } from '../deliveries/ListCard.js';

/**
 * How far the round has come, and where no longer to go. It lies over the map,
 * and tells `onCover` how much of its top it hides.
 */
export function RoundProgress({ list, onCover }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { data: takenOff = [] } = useQuery(takenOffClients, {
    listId: list.id,
  });
  const names = takenOff.map(client => client.name).join(', ');
  return (
    <View
      style={styles.card}
      onLayout={({ nativeEvent: { layout } }) =>
        onCover(space.md + layout.height)
      }
    >
      <Card
        label={t('round.stops.title')}
        onPress={() => navigate('RoundStops', { listId: list.id })}
      >
        <Row gap="md">
          <AppText variant="strong">
            {t('deliveries.progress', {
              done: list.doneCount,
              all: list.stopCount,
            })}
          </AppText>
          <Stack grow>
            <ListProgress list={list} />
          </Stack>
          <Icon icon={List} tone="brand" />
        </Row>
        {takenOff.length > 0 && (
          <AppText variant="label" tone="warning" numberOfLines={2}>
            {t('round.takenOff', { names })}
          </AppText>
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    top: space.md,
    left: space.lg,
    right: space.lg,
  },
});

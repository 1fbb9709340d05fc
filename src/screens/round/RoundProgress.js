import { useNavigation } from '@react-navigation/native';
import List from 'lucide-react-native/icons/list';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Card, Icon, Row, Stack } from '../../components/index.js';
import { takenOffClients } from '../../db/queries/round.js';
import { useQuery } from '../../hooks/useQuery.js';
import { space } from '../../theme/tokens.js';
import { ListProgress } from '../deliveries/ListCard.js';

/** The card over the map: how far the round has come, and where no longer to go. */
export function RoundProgress({ list }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { data: takenOff = [] } = useQuery(takenOffClients, {
    listId: list.id,
  });
  const names = takenOff.map(client => client.name).join(', ');
  return (
    <Card
      label={t('round.stops.title')}
      style={styles.card}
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

import { useNavigation } from '@react-navigation/native';
import List from 'lucide-react-native/icons/list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Icon, Row, Stack } from '../../components/index.js';
import { addedClients, takenOffClients } from '../../db/queries/round.js';
import { useQuery } from '../../hooks/useQuery.js';
import { space } from '../../theme/tokens.js';
import { ListProgress } from '../deliveries/ListCard.js';
import { lateNote, namingClients } from '../deliveries/stopWords.js';

/** What the driver should know beyond his next stop. */
function useNotes(list) {
  const listId = list.id;
  const { data: takenOff = [] } = useQuery(takenOffClients, { listId });
  const { data: added = [] } = useQuery(addedClients, { listId });
  return [
    { tone: 'warning', text: namingClients('round.takenOff', takenOff) },
    { tone: 'active', text: namingClients('round.added', added) },
    { tone: 'error', text: lateNote(list) },
  ].filter(note => note.text);
}

/**
 * How far the round has come, and what has changed. It lies over the map,
 * and tells `onCover` how much of its top it hides.
 */
export function RoundProgress({ list, chosenStopId, onCover }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const notes = useNotes(list);
  return (
    <View
      style={styles.card}
      onLayout={({ nativeEvent: { layout } }) =>
        onCover(space.md + layout.height)
      }
    >
      <Card
        label={t('round.stops.title')}
        onPress={() =>
          navigate('RoundStops', { listId: list.id, stopId: chosenStopId })
        }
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
        {notes.map(({ tone, text }) => (
          <AppText
            key={tone}
            variant="label"
            tone={tone}
            numberOfLines={notes.length > 1 ? 1 : 2}
          >
            {text}
          </AppText>
        ))}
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

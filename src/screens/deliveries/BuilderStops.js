import { useNavigation } from '@react-navigation/native';
import Route from 'lucide-react-native/icons/route';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/index.js';
import { DepartureFold } from './DepartureFold.js';
import { DraggableStops } from './DraggableStops.js';
import { RouteCard } from './RouteCard.js';
import { needsPin } from './stopWords.js';

/** The chosen orders as stops, in the order that they will be made. */
export function BuilderStops({ builder, notice }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { draft, departure, choose, setTab } = builder;

  if (draft.stops.length === 0) {
    return (
      <EmptyState
        icon={Route}
        title={t('deliveries.noStops.title')}
        action={{
          label: t('deliveries.noStops.action'),
          onPress: () => setTab('orders'),
        }}
      />
    );
  }
  return (
    <DraggableStops
      stops={draft.stops}
      onReorder={stops => choose(stops.map(stop => stop.orderId))}
      header={
        <>
          {notice}
          <RouteCard draft={draft} />
        </>
      }
      footer={<DepartureFold departure={departure} />}
      rowProps={stop =>
        needsPin(stop) && {
          subtitle: t('deliveries.stop.placeIt'),
          onPress: () =>
            navigation.navigate('ClientPin', { clientId: stop.clientId }),
        }
      }
    />
  );
}

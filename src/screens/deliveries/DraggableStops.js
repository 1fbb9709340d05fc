import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ReorderableList, {
  reorderItems,
  useReorderableDrag,
} from 'react-native-reorderable-list';
import { IconButton, Stack } from '../../components/index.js';
import { sizes, space } from '../../theme/tokens.js';
import { StopRow } from './StopRow.js';

const STEPS = { earlier: -1, later: 1 };

// A screen reader cannot drag, so the handle also offers one step either way.
function Handle({ name, onStep }) {
  const { t } = useTranslation();
  const drag = useReorderableDrag();
  return (
    <View style={styles.handle}>
      <IconButton
        icon={GripVertical}
        tone="neutral"
        label={t('deliveries.drag.handle', { name })}
        onPressIn={drag}
        accessibilityActions={Object.keys(STEPS).map(step => ({
          name: step,
          label: t(`deliveries.drag.${step}`),
        }))}
        onAccessibilityAction={({ nativeEvent }) =>
          onStep(STEPS[nativeEvent.actionName])
        }
      />
    </View>
  );
}

/** Stops that are put in order by dragging. `rowProps(stop)` adds to a stop's row. */
export function DraggableStops({ stops, rowProps, onReorder, header, footer }) {
  function move({ from, to }) {
    if (to >= 0 && to < stops.length) {
      onReorder(reorderItems(stops, from, to));
    }
  }

  const renderStop = ({ item: stop, index }) => (
    <View style={styles.cell}>
      <StopRow
        stop={stop}
        number={index + 1}
        style={styles.row}
        {...rowProps(stop)}
      />
      <Handle
        name={stop.name}
        onStep={step => move({ from: index, to: index + step })}
      />
    </View>
  );

  return (
    <ReorderableList
      data={stops}
      keyExtractor={stop => stop.orderId}
      renderItem={renderStop}
      onReorder={move}
      ListHeaderComponent={
        header ? <Stack style={styles.cell}>{header}</Stack> : null
      }
      ListFooterComponent={
        footer ? <Stack style={styles.cell}>{footer}</Stack> : null
      }
      style={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, marginHorizontal: -space.lg },
  cell: { paddingHorizontal: space.lg, paddingBottom: space.md },
  row: { paddingRight: sizes.touch },
  handle: {
    position: 'absolute',
    top: 0,
    right: space.lg,
    bottom: space.md,
    justifyContent: 'center',
  },
});

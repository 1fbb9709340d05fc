import { useTranslation } from 'react-i18next';
import {
  AppText,
  CheckMark,
  ListRow,
  Row,
  Stack,
  StatusChip,
} from '../../../components/index.js';
import { formatAgo, joinParts } from '../../../i18n/format.js';
import { i18n } from '../../../i18n/index.js';
import { orderChip } from '../../orders/wording.js';

const sourceOf = order => order.fileName ?? i18n.t('imports.revised.byHand');

const chipOf = order =>
  order.createdAt
    ? orderChip(order)
    : { label: i18n.t('imports.revised.unsaved'), tone: 'neutral' };

/** Where the client's orders for the day came from. Of several, the user ticks those revised. */
export function EarlierOrders({ order: { earlier, revision }, onAnswer }) {
  const { t } = useTranslation();
  if (earlier.length === 1 || !revision) {
    return earlier.map(order => (
      <Row key={order.id}>
        <AppText variant="secondary" numberOfLines={2} grow>
          {joinParts(t('imports.revised.earlier'), sourceOf(order))}
        </AppText>
        <StatusChip {...chipOf(order)} />
      </Row>
    ));
  }

  const ticked = revision.replaced.map(order => order.id);
  const toggle = id =>
    onAnswer({
      replacedIds: ticked.includes(id)
        ? ticked.filter(other => other !== id)
        : [...ticked, id],
    });
  return (
    <Stack gap="none">
      <AppText variant="secondary">{t('imports.revised.whichEarlier')}</AppText>
      {earlier.map(order => (
        <ListRow
          key={order.id}
          flat
          role="checkbox"
          aria-checked={ticked.includes(order.id)}
          leading={<CheckMark checked={ticked.includes(order.id)} />}
          title={sourceOf(order)}
          subtitle={joinParts(
            t('common.items', { count: order.lines.length }),
            order.createdAt && formatAgo(order.createdAt),
          )}
          trailing={<StatusChip {...chipOf(order)} />}
          onPress={() => toggle(order.id)}
        />
      ))}
    </Stack>
  );
}

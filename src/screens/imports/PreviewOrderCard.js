import { nameWithSize } from '@dalguji/core/nameWithSize.js';
import { useRecyclingState } from '@shopify/flash-list';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Card,
  Divider,
  Icon,
  KeyValue,
  LinkButton,
  ListRow,
  Row,
  StatusChip,
} from '../../components/index.js';
import { useToday } from '../../hooks/useToday.js';
import { formatDay, formatQuantity } from '../../i18n/format.js';

const FIRST_ROWS = 4;
const MORE_ROWS = 50;

/** A product found by the client's own name for it says so, and can be changed. */
function SheetRow({ row: { fileIndex, value }, onAsk }) {
  const { t } = useTranslation();
  const { product, qty, ownName } = value;
  const quantity = formatQuantity(qty, product.unit);
  return ownName ? (
    <ListRow
      flat
      title={nameWithSize(product)}
      subtitle={t('imports.preview.ownName', { text: ownName.text })}
      value={quantity}
      leading={<Icon icon={Pencil} tone="active" size={16} />}
      onPress={() => onAsk({ type: 'product', key: ownName.key, fileIndex })}
    />
  ) : (
    <KeyValue label={nameWithSize(product)} value={quantity} />
  );
}

/** An order that the import would create, with the rows that make it. */
export function PreviewOrderCard({ order, onAsk }) {
  const { t } = useTranslation();
  const today = useToday();
  const [shownCount, setShownCount] = useRecyclingState(FIRST_ROWS, [
    order.key,
  ]);
  const moreCount = Math.min(order.rows.length - shownCount, MORE_ROWS);
  return (
    <Card>
      <Row align="baseline">
        <Row wrap grow>
          <AppText variant="strong">{order.client.name}</AppText>
          {order.isIncomplete && (
            <StatusChip tone="error" label={t('imports.preview.incomplete')} />
          )}
          {order.isSecond && (
            <StatusChip tone="warning" label={t('imports.preview.second')} />
          )}
          {order.date < today && (
            <StatusChip tone="warning" label={t('imports.preview.past')} />
          )}
        </Row>
        <AppText variant="secondary">{formatDay(order.date)}</AppText>
      </Row>
      <Divider />
      {order.rows.slice(0, shownCount).map((row, index) => (
        <SheetRow key={index} row={row} onAsk={onAsk} />
      ))}
      {moreCount > 0 && (
        <LinkButton
          label={t('imports.preview.moreLines', { count: moreCount })}
          onPress={() => setShownCount(shownCount + moreCount)}
        />
      )}
      {order.note ? (
        <AppText variant="label" tone="warning" numberOfLines={2}>
          {order.note}
        </AppText>
      ) : null}
    </Card>
  );
}

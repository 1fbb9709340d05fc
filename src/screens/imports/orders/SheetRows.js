import { nameWithSize } from '@dalguji/core/nameWithSize.js';
import { useRecyclingState } from '@shopify/flash-list';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import {
  Icon,
  KeyValue,
  LinkButton,
  ListRow,
} from '../../../components/index.js';
import { formatQuantity } from '../../../i18n/format.js';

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

/** The rows that make an order: `firstCount` of them, and more on a tap. */
export function SheetRows({ order: { key, rows }, firstCount, onAsk }) {
  const { t } = useTranslation();
  const [shownCount, setShownCount] = useRecyclingState(firstCount, [key]);
  const moreCount = Math.min(rows.length - shownCount, MORE_ROWS);
  return (
    <>
      {rows.slice(0, shownCount).map((row, index) => (
        <SheetRow key={index} row={row} onAsk={onAsk} />
      ))}
      {moreCount > 0 && (
        <LinkButton
          label={
            shownCount === 0
              ? t('imports.preview.sheetRows')
              : t('imports.preview.moreLines', { count: moreCount })
          }
          onPress={() => setShownCount(shownCount + moreCount)}
        />
      )}
    </>
  );
}

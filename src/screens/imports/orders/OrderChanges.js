import { nameWithSize } from '@dalguji/core/nameWithSize.js';
import { linesMissingFrom } from '@dalguji/core/orders/lines.js';
import { useTranslation } from 'react-i18next';
import { AppText, KeyValue } from '../../../components/index.js';
import { formatQuantity } from '../../../i18n/format.js';

function Change({ change: { from, to }, product }) {
  const { t } = useTranslation();
  const label = product
    ? nameWithSize(product)
    : t('imports.revised.otherProduct');
  const [before, after] = [from, to].map(qty =>
    formatQuantity(qty, product?.unit),
  );
  if (from === 0) {
    const added = t('imports.revised.added', { qty: after });
    return <KeyValue label={label} value={added} tone="done" />;
  }
  if (to === 0) {
    const removed = t('imports.revised.removed', { qty: before });
    return <KeyValue label={label} value={removed} tone="error" />;
  }
  return (
    <KeyValue label={label} value={`${before} → ${after}`} tone="active" />
  );
}

/** The lines in which a sheet differs from the order that it would replace. */
export function OrderChanges({ order: { lines, revision }, products }) {
  const { t } = useTranslation();
  const sameCount = linesMissingFrom(revision.changes, lines).length;
  return (
    <>
      {revision.changes.map(change => (
        <Change
          key={change.productId}
          change={change}
          product={products.get(change.productId)}
        />
      ))}
      {sameCount > 0 && (
        <AppText variant="secondary">
          {t('imports.revised.unchanged', { count: sameCount })}
        </AppText>
      )}
    </>
  );
}

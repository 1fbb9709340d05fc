import { KeyValue } from '../../components/index.js';
import { formatQuantity } from '../../i18n/format.js';

/** Products with their quantities, a row each. */
export function Goods({ lines }) {
  return lines.map(({ productId, name, qty, unit }) => (
    <KeyValue key={productId} label={name} value={formatQuantity(qty, unit)} />
  ));
}

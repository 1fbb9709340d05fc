import { Card, Divider } from '../../../components/index.js';
import { OrderHeading, OrderNote } from './OrderHeading.js';
import { SheetRows } from './SheetRows.js';

/** An order that the import would create, with the rows that make it. */
export function NewOrderCard({ order, onAsk }) {
  return (
    <Card>
      <OrderHeading order={order} />
      <Divider />
      <SheetRows order={order} firstCount={4} onAsk={onAsk} />
      <OrderNote order={order} />
    </Card>
  );
}

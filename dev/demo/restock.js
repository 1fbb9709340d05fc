import { fromQty, sumOf, toQty } from '@dalguji/core/amounts.js';
import { demoId } from './demoId.js';
import { dealsIn } from './habits.js';

const about = (price, chance) =>
  Math.round((price * chance.between(96, 105)) / 5000) * 50;

/**
 * The morning's purchases. A supplier is called when one of its products would run
 * out today, and then brings whatever else of its own is low. On the demo's last day
 * the rest is left low, for the owner to order.
 */
export async function restock(shop, date) {
  const { store, products, suppliers, chance } = shop;
  const lots = await store.find('lots', { qtyLeft: { gt: 0 } });
  const orders = await store.find('orders', { state: 'confirmed' });
  const ordered = orders.flatMap(order => order.lines);

  function leftTonight({ id }) {
    const isIt = row => row.productId === id;
    return (
      sumOf(lots.filter(isIt), 'qtyLeft') - sumOf(ordered.filter(isIt), 'qty')
    );
  }

  function lineFor(product) {
    const wanted = fromQty(product.reorderLevel * 5 - leftTonight(product));
    return {
      productId: product.id,
      qty: toQty(Math.ceil(wanted / 10) * 10),
      unitPrice: about(product.buyPrice, chance),
      taxType: product.taxType,
    };
  }

  return suppliers.flatMap(supplier => {
    const low = products.filter(
      product =>
        dealsIn(supplier, product) &&
        leftTonight(product) < product.reorderLevel,
    );
    if (low.every(product => leftTonight(product) >= 0)) {
      return [];
    }
    const lines = low
      .map(lineFor)
      .filter((_, index) => date < shop.today || leftTonight(low[index]) < 0);
    const payload = { id: demoId(), clientId: supplier.id, date, lines };
    return [{ as: 'clerk', op: 'postPurchase', payload }];
  });
}

import { demoId } from './demoId.js';
import { isDue, isRegular, usualLines } from './habits.js';

const NOTES = ['오전 중으로 부탁드립니다', '지난번과 같은 걸로', '단체 예약분'];

const orderOf = ({ chance }, customer, deliveryDate) => ({
  id: demoId(),
  clientId: customer.id,
  deliveryDate,
  note: chance.oneIn(10) ? chance.oneOf(NOTES) : null,
  lines: usualLines(customer, chance).map(({ product, qty }) => ({
    productId: product.id,
    qty,
  })),
});

/** The sheet of the customers whose turn it is on `day`. */
export function importDueOrders(shop, day) {
  const orders = shop.customers
    .filter(customer => isDue(customer, day, shop.today))
    .map(customer => orderOf(shop, customer, day));
  const fileName = `발주서_${day.slice(5).replace('-', '')}.xlsx`;
  const payload = { id: demoId(), fileName, orders };
  return [{ as: 'clerk', op: 'importOrders', payload }];
}

/** Orders by phone from customers whose turn it is not. The last is unconfirmed. */
export function takePhoneOrders(shop, day, count) {
  const others = shop.customers.filter(
    customer => isRegular(customer) && !isDue(customer, day, shop.today),
  );
  return shop.chance.someOf(others, count).map((customer, index) => ({
    as: 'clerk',
    op: 'addOrder',
    payload: {
      ...orderOf(shop, customer, day),
      state: index === count - 1 ? 'new' : 'confirmed',
    },
  }));
}

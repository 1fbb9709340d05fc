import { ONE } from '@dalguji/core/amounts.js';
import { addDays } from '@dalguji/core/days.js';
import { aWorld } from './aWorld.js';
import { aClient, anId, aProduct } from './builders.js';
import { aWorkbook } from './sheets.js';

const CLIENT_NAMES = ['솔밭식당', '별빛분식', '한들마트', '고향집', '바른카페'];

/** A business with five customers, rice and milk, and a clerk who takes their orders. */
export async function anOrderDesk() {
  const world = await aWorld();
  const rice = aProduct({ code: 'RICE-20', name: '쌀 20kg' });
  const milk = aProduct({
    code: 'MILK-1',
    name: '우유 1L',
    barcode: '8800000000015',
  });
  const clients = CLIENT_NAMES.map(name =>
    aClient({ name, phone: '010-0000-0001' }),
  );
  await world.perform('saveProducts', { products: [rice, milk] });
  await world.perform('saveClients', { clients });
  const day = offset => addDays(world.today, offset);

  async function addOrder(fields) {
    const order = {
      id: anId(),
      clientId: clients[0].id,
      deliveryDate: world.today,
      lines: [{ productId: rice.id, qty: 3 * ONE }],
      ...fields,
    };
    await world.perform('addOrder', order);
    return order;
  }

  async function open(screen, params) {
    const phone = await world.openPhone({ as: 'clerk', language: 'en' });
    await phone.navigate(screen, params);
    return phone;
  }

  return { world, rice, milk, clients, day, addOrder, open };
}

/** Picks sheets, each rows or bytes, on the Import screen. */
export async function chooseSheets(phone, ...sheets) {
  await phone.offerFiles(
    sheets.map((sheet, index) => ({
      name: `발주서 ${index + 1}.xlsx`,
      bytes: Array.isArray(sheet) ? aWorkbook(sheet) : sheet,
    })),
  );
  await phone.tap('Choose files');
}

/** Every live order line on a phone, as '솔밭식당 RICE-20 3'. */
export async function orderedLines(phone) {
  const rows = await phone.query(
    `SELECT c.name, p.code, line.value ->> 'qty' AS qty
     FROM orders o, json_each(o.lines) line
     JOIN clients c ON c.id = o.clientId
     JOIN products p ON p.id = line.value ->> 'productId'
     WHERE o.deleted = 0 ORDER BY o.id, line.key`,
  );
  return rows.map(({ name, code, qty }) => `${name} ${code} ${qty / ONE}`);
}

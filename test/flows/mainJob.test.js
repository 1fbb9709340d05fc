import { printedRows } from '../../dev/printer/readEscPos.js';
import { createBusiness, proveEmail } from '../../dev/world/signUp.js';
import { aWorld } from '../aWorld.js';
import * as step from '../mainJobSteps.js';
import { aWorkbook, ORDER_HEADER } from '../sheets.js';

const RICE = {
  name: '쌀 20kg',
  code: 'RICE',
  unit: '포',
  buyPrice: 48_000,
  sellPrice: 55_000,
  tax: 'Exempt',
};
const OIL = {
  name: '콩기름 18L',
  code: 'OIL',
  unit: '통',
  buyPrice: 35_000,
  sellPrice: 42_000,
  tax: 'Taxable',
};

async function anOwnerSetsUpShop(world) {
  const owner = await world.openPhone({ as: null });
  await proveEmail(owner, world, 'sunja@example.com');
  await createBusiness(owner);
  await step.addProducts(owner, [RICE, OIL]);
  await step.addClients(owner, [
    { name: '솔밭식당', address: world.places[0].address },
    { name: '별빛분식', address: world.places[1].address },
    { name: '가람농산', type: 'Supplier' },
  ]);
  await step.recordPurchase(owner, '가람농산', {
    [RICE.name]: 10,
    [OIL.name]: 10,
  });
  return owner;
}

async function aDriverJoins(world, owner) {
  const invitation = await step.inviteDriver(owner);
  const driver = await world.openPhone({ as: null });
  await proveEmail(driver, world, 'taesik@example.com');
  await step.joinBusiness(driver, invitation, '오태식');
  await step.setUpPrinter(driver);
  await owner.sync();
  return driver;
}

// Each shop orders the same: 2 × 55,000 exempt and 42,000 + VAT, so 156,200.
async function theOrdersBecomeAList(owner, day) {
  const rows = ['솔밭식당', '별빛분식'].flatMap(shop => [
    [shop, RICE.code, 2, day],
    [shop, OIL.code, 1, day],
  ]);
  await step.importOrders(owner, aWorkbook([ORDER_HEADER, ...rows]));
  await step.buildListByRoad(owner, '오태식');
  await owner.sync();
}

async function theDriverSeesHisStops(driver) {
  await driver.sync();
  await step.startRound(driver);
  const map = driver.page.frameLocator('iframe');
  await map.getByTitle('솔밭식당').waitFor();
  await map.getByTitle('별빛분식').waitFor();
}

async function heDeliversOffline(driver) {
  await driver.setOnline(false);
  await step.deliver(driver, 'On credit');
  await driver.tap('Next stop');
  await step.deliver(driver, 'Cash');
  return printedRows(await step.printReceipt(driver)).join('\n');
}

test('an Excel sheet of orders ends as a receipt at the door and a sale on the owner’s Home', async () => {
  const world = await aWorld();
  const owner = await anOwnerSetsUpShop(world);
  const driver = await aDriverJoins(world, owner);
  await theOrdersBecomeAList(owner, world.today);
  await theDriverSeesHisStops(driver);

  const receipt = await heDeliversOffline(driver);
  expect(receipt).toMatch(/영수증 P.*합계 +156,200원/s);

  await driver.setOnline(true);
  await driver.see('20270108-003');

  await owner.sync();
  await step.openFromMenu(owner, 'Home');
  await owner.see(/Today's sales\s*₩312,400\s*Receivables\s*₩156,200/);
  await owner.tap('Products');
  await owner.see(/쌀 20kg.*\D6 포/);
});

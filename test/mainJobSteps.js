// The steps of the main job, each done by taps alone on a phone set to English.
import { SERIAL_PRINTER } from './fakePrinter.js';

export async function openFromMenu(phone, screen) {
  await phone.tap('Menu');
  await phone.tap(screen);
  await phone.settle();
}

async function fillAndSave(phone, fields) {
  for (const [label, value] of Object.entries(fields)) {
    await phone.fill(label, value);
  }
  await phone.tap('Save');
  await phone.seeNo(/^Save$/);
}

export async function addProducts(owner, products) {
  await openFromMenu(owner, 'Products');
  for (const { name, code, unit, buyPrice, sellPrice, tax } of products) {
    await owner.tap('Add product');
    await owner.tap(tax);
    await fillAndSave(owner, {
      'Product name': name,
      Code: code,
      Unit: unit,
      'Buy price': buyPrice,
      'Sell price': sellPrice,
    });
  }
}

export async function addClients(owner, clients) {
  await openFromMenu(owner, 'Clients');
  for (const { name, type = 'Customer', address = '' } of clients) {
    await owner.tap('Add client');
    await owner.see('Client name');
    await owner.tap(type);
    await fillAndSave(owner, { 'Client name': name, Address: address });
  }
}

export async function recordPurchase(owner, supplier, quantities) {
  await openFromMenu(owner, 'Purchases');
  await owner.tap('New purchase');
  await owner.tap(supplier);
  for (const [product, quantity] of Object.entries(quantities)) {
    await owner.tap('Add product');
    await owner.tap(product);
    await owner.fill(product, quantity);
  }
  await owner.tap('Save purchase');
  await owner.see('Purchase saved');
}

export async function importOrders(owner, bytes) {
  await openFromMenu(owner, 'Orders');
  await owner.tap('From Excel');
  await owner.offerFiles([{ name: '발주서.xlsx', bytes }]);
  await owner.tap('Choose files');
  await owner.tap(/^Create \d+ orders$/);
  await owner.see('Import more');
}

/** Gives the message that the owner sends to the driver. */
export async function inviteDriver(owner) {
  await openFromMenu(owner, 'Employees');
  await owner.tap('Invite an employee');
  await owner.tap('Make invite code');
  await owner.tap('Send code');
  await owner.tap('Close');
  return (await owner.shared()).at(-1).message;
}

export async function joinBusiness(driver, invitation, name) {
  await driver.tap('Join with a code');
  await driver.fill('Invite code', invitation);
  await driver.fill('Your name', name);
  await driver.tap('Join');
  await driver.see('No deliveries for you yet');
}

export async function setUpPrinter(driver) {
  await openFromMenu(driver, 'Printer');
  await driver.tap(await driver.t('printing.search.start'));
  await driver.tap(new RegExp(SERIAL_PRINTER.name));
  await driver.see(await driver.t('printing.test.print'));
}

export async function buildListByRoad(owner, driverName) {
  await openFromMenu(owner, 'Deliveries');
  await owner.tap('New list');
  await owner.see(driverName);
  await owner.tap('Choose all');
  await owner.tap('Optimise route');
  await owner.see('By road');
  await owner.tap('Save list');
  await owner.see('Deliveries saved');
}

export async function startRound(driver) {
  await openFromMenu(driver, 'Home');
  await driver.tap('Load and start');
  await driver.tap('Start round');
  await driver.see("Today's route");
}

export async function deliver(driver, wayOfPaying) {
  await driver.tap('Arrive');
  await driver.tap(wayOfPaying);
  await driver.tap('Complete');
}

/** Gives the bytes that the printer received. */
export async function printReceipt(driver) {
  await driver.tap('Print receipt');
  await driver.see('Sent to the printer');
  return (await driver.printed()).at(-1);
}

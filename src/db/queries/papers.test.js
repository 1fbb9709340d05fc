import { anId, TODAY } from '../../../test/builders.js';
import { anInvoicingBusiness } from '../../../test/invoicing.js';
import { aPhoneBusiness } from '../../../test/phone.js';
import { documentPaper } from './papers.js';

let shop;
let mistake;
beforeEach(async () => {
  shop = await anInvoicingBusiness(aPhoneBusiness);
  mistake = await shop.sell(3);
});

async function paperOfCorrectionFor(client) {
  const id = anId();
  await shop.perform('correctDocument', {
    id,
    correctsId: mistake,
    kind: 'sale',
    clientId: client.id,
    date: TODAY,
    lines: [shop.lineOf(2)],
  });
  return documentPaper(shop.db, { id });
}

test('a corrected receipt names the one that it replaces', async () => {
  const paper = await paperOfCorrectionFor(shop.buyer);

  expect(paper.marks).toEqual(['20270108-001 정정']);
});

test('a sale moved to another client is a first receipt to that client', async () => {
  const paper = await paperOfCorrectionFor(await shop.add('clients'));

  expect(paper.marks).toEqual([]);
});

import { anId, TODAY } from '../../../test/builders.js';
import { BUYER } from '../../../test/papers.js';
import { backupsOf } from '../../../test/server/backups.js';
import { aSharedServer } from '../../../test/server/sharedServer.js';
import {
  aTradingBusiness,
  perform,
  rowsOf,
} from '../../../test/server/trade.js';

const server = aSharedServer();

async function aBusinessWithBackups() {
  const business = await aTradingBusiness(server);
  const { owner, client } = business;
  const api = () => server.as(owner);

  function takePayment({ at }) {
    const payload = {
      id: anId(),
      clientId: client.id,
      direction: 'receivable',
      date: TODAY,
      method: 'cash',
      amount: 1000,
    };
    const rows = [{ id: anId(), op: 'recordPayment', payload, at }];
    return api().post('/sync/push').send({ rows });
  }

  return {
    ...business,
    takePayment,
    backUp: backupsOf(server, owner).make,
    lossesOf: async ({ fileRef }) =>
      (await api().get(`${fileRef}/losses`).expect(200)).body,
  };
}

test('a restore would lose only what was entered since its backup', async () => {
  const { backUp, sell, lossesOf } = await aBusinessWithBackups();
  const backup = await backUp();

  await sell();

  expect(await lossesOf(backup)).toEqual({
    documents: 1,
    payments: 0,
    orders: 0,
    taxInvoices: 0,
    filings: 0,
  });
});

test('a backed-up payment is not lost, though its phone’s clock ran fast', async () => {
  const { backUp, takePayment, lossesOf } = await aBusinessWithBackups();
  await takePayment({ at: '2027-01-09T00:00:00.000Z' });

  const backup = await backUp();

  expect(await lossesOf(backup)).toMatchObject({ payments: 0 });
});

test('a payment taken before the backup but sent after it would be lost', async () => {
  const { backUp, takePayment, lossesOf } = await aBusinessWithBackups();
  const backup = await backUp();

  await takePayment({ at: '2027-01-07T00:00:00.000Z' });

  expect(await lossesOf(backup)).toMatchObject({ payments: 1 });
});

test('a restore would forget the filing of an invoice that its backup holds', async () => {
  const { owner, client, backUp, lossesOf } = await aBusinessWithBackups();
  const act = (op, payload) => perform(server, owner, op, payload);
  const documents = await rowsOf(server, owner, 'documents');
  const sale = documents.find(({ kind }) => kind === 'sale');
  const id = anId();
  await act('saveClients', { clients: [{ ...client, regNo: BUYER.regNo }] });
  await act('issueTaxInvoice', { id, docId: sale.id });
  const backup = await backUp();

  await act('markTaxInvoicesFiled', { ids: [id] });

  expect(await lossesOf(backup)).toMatchObject({ taxInvoices: 0, filings: 1 });
});
